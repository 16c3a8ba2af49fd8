import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import type { Session } from '../../domain/sessions/session';
import { getLatestAlarmAt } from '../../domain/sessions/session-alarm';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { describeLatestAlarm } from '../shared/describe-latest-alarm';

export function LatestAlarmLine({ session }: { session: Session }): ReactElement {
  const { formatTime } = useTimeFormat();
  const latestAlarmAt = session.state === 'snoozed' ? session.alarmAt : getLatestAlarmAt(session);
  return (
    <View style={styles.line}>
      <Icon
        name={latestAlarmAt === null ? 'alarm-clock-off' : 'alarm-clock-check'}
        size={18}
        color="sessionSecondary"
      />
      <Text color="sessionSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {describeLatestAlarm(latestAlarmAt, formatTime)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  text: { flexShrink: 1 },
});
