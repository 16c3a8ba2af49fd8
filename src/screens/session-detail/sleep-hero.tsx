import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Numeral } from '../../components/numeral';
import { Text } from '../../components/text';
import { describeSleep } from '../../domain/history/describe-session';
import { getInBedMin, getSleepOutcome } from '../../domain/history/history';
import type { CompletedSession } from '../../domain/sessions/session';
import { formatDuration } from '../../domain/time/format-duration';
import { spacing } from '../../theme';

const NUMERAL_SIZE = 68;
const UNIT_SIZE = 20;

const EXPLANATIONS = {
  noSleepDetected: "You weren't still for 5 minutes in a row.",
  notMeasured: 'The phone sensed less than half of it, too little for an estimate.',
};

/** The session's dominant figure, or the reason why it has none. */
export function SleepHero({ session }: { session: CompletedSession }): ReactElement {
  const outcome = getSleepOutcome(session);
  const sleep = describeSleep(session);
  if (outcome === 'slept' || outcome === 'untracked') {
    const text = outcome === 'slept' ? `${sleep} asleep, estimated` : sleep;
    return <Numeral text={text} size={NUMERAL_SIZE} unitSize={UNIT_SIZE} />;
  }
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title">
        {sleep}
      </Text>
      <Text color="secondary">
        {formatDuration(getInBedMin(session))} in bed. {EXPLANATIONS[outcome]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, paddingVertical: spacing.sm } });
