import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { isMonitoring } from '../../domain/sessions/running-session';
import type { Session } from '../../domain/sessions/session';
import { getSessionPhase } from '../../domain/sessions/session-phase';
import { SECOND_MS } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useTimeFormat } from '../../hooks/use-time-format';
import { spacing } from '../../theme';
import { describeLatestAlarm } from '../shared/describe-latest-alarm';
import { describePhase, getSessionLatestAlarmAt, PHASE_LABELS } from './describe-session';
import { MovementIndicator } from './movement-indicator';
import { SessionDial } from './session-dial';

/** The dial's diameter, as a fraction of the screen's height. */
const DIAL_HEIGHT_RATIO = 0.345;

export function SessionStatus({ session }: { session: Session }): ReactElement {
  const now = useNow(SECOND_MS, session.startedAt);
  const { formatTime } = useTimeFormat();
  const { height } = useWindowDimensions();
  const latestAlarmAt = getSessionLatestAlarmAt(session);

  return (
    <View style={styles.status}>
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle" color="sessionPrimary" align="center">
          {PHASE_LABELS[getSessionPhase(session)]}
        </Text>
        <Text color="sessionSecondary" align="center">
          {describePhase(session, now, formatTime)}
        </Text>
      </View>
      <SessionDial session={session} now={now} size={Math.round(height * DIAL_HEIGHT_RATIO)} />
      {isMonitoring(session) && <MovementIndicator />}
      <View style={styles.latestAlarm}>
        <Icon
          name={latestAlarmAt === null ? 'alarm-clock-off' : 'alarm-clock-check'}
          size={18}
          color="sessionSecondary"
        />
        <Text color="sessionSecondary" style={styles.latestAlarmText}>
          {describeLatestAlarm(latestAlarmAt, formatTime)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 0.6,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { gap: spacing.xs },
  latestAlarm: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  latestAlarmText: { flexShrink: 1 },
});
