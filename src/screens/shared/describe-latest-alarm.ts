import { MAX_NIGHT_MS } from '../../domain/sessions/session-alarm';
import { preventLineBreaks } from '../../domain/time/prevent-line-breaks';
import { HOUR_MS, type Instant } from '../../domain/time/units';

/** The promise that both setup screens and Active Session make about the alarm. */
export function describeLatestAlarm(
  latestAlarmAt: Instant | null,
  formatTime: (instant: Instant) => string,
): string {
  return latestAlarmAt === null
    ? `No alarm · ends by itself after ${preventLineBreaks(`${MAX_NIGHT_MS / HOUR_MS} h`)}`
    : `Rings by ${preventLineBreaks(formatTime(latestAlarmAt))} at the latest`;
}
