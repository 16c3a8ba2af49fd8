import type { ReactElement } from 'react';

import { Text } from '../../components/text';
import { getNextAlarmAt } from '../../domain/alarms/alarm-list';
import { MAX_NIGHT_MS } from '../../domain/sessions/session-alarm';
import type { Instant } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import { useRuntimeState } from '../../hooks/use-runtime-state';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { useTimeFormat } from '../../hooks/use-time-format';
import { COMPACT_FONT_SCALE } from '../../theme';
import { describeLatestAlarm } from './describe-latest-alarm';

export const NOTE_PROPS = {
  variant: 'secondary',
  color: 'secondary',
  align: 'center',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

/** What will ring during a session that starts now. `latestAlarmAt` is null without an alarm. */
export function AlarmSummary({ latestAlarmAt }: { latestAlarmAt: Instant | null }): ReactElement {
  const { platform } = useServices();
  const { isQuietWakeEnabled } = useSettings();
  const { formatTime } = useTimeFormat();
  const now = useNow();
  const regularAlarmAt = useRuntimeState((state) => getNextAlarmAt(state.alarms));
  const latestEndAt = latestAlarmAt ?? now + MAX_NIGHT_MS;
  const hasAlarm = latestAlarmAt !== null;

  return (
    <>
      <Text {...NOTE_PROPS}>
        {describeLatestAlarm(latestAlarmAt, formatTime)}
        {hasAlarm && isQuietWakeEnabled && ' · Quiet wake'}
      </Text>
      {regularAlarmAt !== null && regularAlarmAt < latestEndAt && (
        <Text {...NOTE_PROPS}>Your {formatTime(regularAlarmAt)} alarm will still ring</Text>
      )}
      {/* An iPhone rings at its media volume. Locked, it obeys silent mode and stops sensing. */}
      {platform === 'ios' && (
        <Text {...NOTE_PROPS} variant="caption" color="tertiary">
          {hasAlarm
            ? 'Turn the volume up. To ring on silent, keep the app open.'
            : 'Keep the app open to track your sleep.'}
        </Text>
      )}
    </>
  );
}
