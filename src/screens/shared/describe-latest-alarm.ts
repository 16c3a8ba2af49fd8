import { MAX_NIGHT_MS } from '../../domain/sessions/session-alarm';
import { HOUR_MS, type Instant } from '../../domain/time/units';

/** The promise that both setup screens and Active Session make about the alarm. */
export function describeLatestAlarm(
  latestAlarmAt: Instant | null,
  formatTime: (instant: Instant) => string,
): string {
  return latestAlarmAt === null
    ? `No alarm · ends by itself after ${MAX_NIGHT_MS / HOUR_MS} h`
    : `Rings by ${formatTime(latestAlarmAt)} at the latest`;
}
