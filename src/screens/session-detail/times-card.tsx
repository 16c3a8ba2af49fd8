import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { explainAlarm, explainZone, joinSentences } from '../../domain/history/describe-session';
import { getSleepOutcome } from '../../domain/history/history';
import { type CompletedSession, getInBedMin } from '../../domain/sessions/session';
import { formatDuration } from '../../domain/time/format-duration';
import { getSessionZone } from '../../domain/time/session-zone';
import { useSessionClock } from '../../hooks/use-session-clock';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { CardHeader } from './card-header';

const NARROW_WINDOW_WIDTH = 375;
/** The largest at which "12:30 AM" fits half of the narrowest card. */
const MAX_TIME_FONT_SCALE = 1.6;

interface TimesCardProps {
  session: CompletedSession;
  onCorrect: () => void;
}

export function TimesCard({ session, onCorrect }: TimesCardProps): ReactElement {
  const { formatTime } = useSessionClock(getSessionZone(session));
  const { uses24HourClock } = useTimeFormat();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns =
    fontScale > COMPACT_FONT_SCALE || (!uses24HourClock && width < NARROW_WINDOW_WIDTH);
  const times = [
    { label: 'Started', instant: session.startedAt },
    { label: 'Asleep', instant: session.onsetAt },
    { label: 'Woke', instant: session.wokeAt },
    { label: 'Ended', instant: session.endedAt },
  ];
  // Without a figure for sleep, the top of the screen already states the time in bed.
  const title =
    getSleepOutcome(session) === 'slept'
      ? `${formatDuration(getInBedMin(session))} in bed`
      : 'Times';
  const footnote = joinSentences([explainAlarm(session), explainZone(session)]);

  return (
    <Card>
      <CardHeader
        title={title}
        accent={session.type}
        action={{ label: 'Edit', accessibilityLabel: 'Edit times', onPress: onCorrect }}
      />
      <View style={styles.row}>
        {times.map(({ label, instant }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${instant === null ? 'not known' : formatTime(instant)}`}
            style={hasTwoColumns && styles.halfWidth}
          >
            <Text variant="caption" color="tertiary">
              {label}
            </Text>
            <Text variant="label" isTabular maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
              {instant === null ? '–' : formatTime(instant)}
            </Text>
          </View>
        ))}
      </View>
      {footnote !== '' && (
        <Text variant="secondary" color="secondary">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  halfWidth: { width: '50%' },
});
