import { getNextTimeOfDay } from '../alarms/next-occurrence';
import { getDayNumber } from '../time/session-zone';
import { HOUR_MS, type Instant } from '../time/units';
import type { InsightSession } from './insight-session';
import {
  convertToTimeOfDay,
  findTypicalMinuteOfDay,
  getMinuteOfDay,
  roundMinuteOfDay,
} from './minute-of-day';

/** The hint is shown while there are fewer rated naps than this. */
export const HINT_RATED_NAP_LIMIT = 5;

const DEFAULT_START_MINUTE_OF_DAY = 13 * 60;
const WAKE_TO_WINDOW_MIN = 6 * 60;
const WINDOW_MS = 2 * HOUR_MS;

export type NightWakeTime = Pick<InsightSession, 'wokeAt' | 'utcOffsetMin'>;

export interface CircadianHint {
  /** `latestWakeTime` applies when the recent wake times are scattered, as on rotating shifts. */
  basis: 'default' | 'typicalWakeTime' | 'latestWakeTime';
  startMinuteOfDay: number;
}

export interface NapWindow {
  timing: 'now' | 'today' | 'tomorrow';
  startAt: Instant;
  endAt: Instant;
}

/** `recentNights` are the last 7 nights, newest first. Null when the hint is not due. */
export function getCircadianHint(
  ratedNapCount: number,
  recentNights: readonly NightWakeTime[],
): CircadianHint | null {
  if (ratedNapCount >= HINT_RATED_NAP_LIMIT) return null;
  const wakeTimes = recentNights.map((night) => getMinuteOfDay(night.wokeAt, night.utcOffsetMin));
  const [latestWakeTime] = wakeTimes;
  if (latestWakeTime === undefined) {
    return { basis: 'default', startMinuteOfDay: DEFAULT_START_MINUTE_OF_DAY };
  }
  const typicalWakeTime = findTypicalMinuteOfDay(wakeTimes);
  return {
    basis: typicalWakeTime === null ? 'latestWakeTime' : 'typicalWakeTime',
    startMinuteOfDay: roundMinuteOfDay((typicalWakeTime ?? latestWakeTime) + WAKE_TO_WINDOW_MIN),
  };
}

/** The first daily occurrence of the hint's window that ends after `now`, in the local zone. */
export function getNextNapWindow({ startMinuteOfDay }: CircadianHint, now: Instant): NapWindow {
  const startAt = getNextTimeOfDay(convertToTimeOfDay(startMinuteOfDay), now - WINDOW_MS);
  const endAt = startAt + WINDOW_MS;
  if (startAt <= now) return { timing: 'now', startAt, endAt };
  const isToday = getDayNumber(startAt, 'device') === getDayNumber(now, 'device');
  return { timing: isToday ? 'today' : 'tomorrow', startAt, endAt };
}
