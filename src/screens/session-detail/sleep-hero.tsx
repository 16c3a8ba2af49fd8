import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DurationHero } from '../../components/duration-hero';
import { Text } from '../../components/text';
import { describeSleep } from '../../domain/history/describe-session';
import { getSleepOutcome } from '../../domain/history/history';
import { type CompletedSession, getInBedMin } from '../../domain/sessions/session';
import { formatDuration } from '../../domain/time/format-duration';
import { spacing } from '../../theme';

const EXPLANATIONS = {
  noSleepDetected: "The phone didn't feel you settle into sleep.",
  notMeasured: 'The phone sensed less than half of it, too little for an estimate.',
};

/** The session's dominant figure, or the reason why it has none. */
export function SleepHero({ session }: { session: CompletedSession }): ReactElement {
  const outcome = getSleepOutcome(session);

  if (outcome === 'slept')
    return <DurationHero durationMin={session.asleepMin} caption="asleep, estimated" />;
  if (outcome === 'untracked')
    return <DurationHero durationMin={getInBedMin(session)} caption="in bed" />;
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title">
        {describeSleep(session)}
      </Text>
      <Text color="secondary">
        {formatDuration(getInBedMin(session))} in bed. {EXPLANATIONS[outcome]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, paddingVertical: spacing.sm } });
