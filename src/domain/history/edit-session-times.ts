import type { SessionType } from '../sessions/session';
import type { LocalDate, TimeOfDay } from '../time/local-time';
import {
  convertToInstant,
  convertToWallClock,
  getDayNumber,
  type SessionZone,
} from '../time/session-zone';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '../time/units';
import type { SessionTimes } from './session-times';

const SUGGESTED_NAP_MS = 30 * MINUTE_MS;
const SUGGESTED_NIGHT_MS = 8 * HOUR_MS;
const SUGGESTED_LATENCY_MS = 10 * MINUTE_MS;
const SUGGESTED_WAKE_TIME_MS = 7 * HOUR_MS;

/** The initial times of a session added by hand: a nap just ended, or the night to the last 07:00. */
export function suggestSessionTimes(type: SessionType, now: Instant): SessionTimes {
  if (type === 'nap') {
    const endedAt = floorTo(now, 5 * MINUTE_MS);
    return { startedAt: endedAt - SUGGESTED_NAP_MS, onsetAt: null, endedAt };
  }
  const midnightMs = floorTo(convertToWallClock(now, 'device') - SUGGESTED_WAKE_TIME_MS, DAY_MS);
  const endedAt = convertToInstant(midnightMs + SUGGESTED_WAKE_TIME_MS, 'device', now);
  return { startedAt: endedAt - SUGGESTED_NIGHT_MS, onsetAt: null, endedAt };
}

export function suggestOnset({ startedAt, endedAt }: SessionTimes): Instant {
  const onsetAt = startedAt + SUGGESTED_LATENCY_MS;
  return onsetAt < endedAt ? onsetAt : startedAt;
}

/** Sets `field` to the occurrence of the time of day that is nearest the session's midpoint. */
export function setTimeOfDay(
  times: SessionTimes,
  field: keyof SessionTimes,
  { hour, minute }: TimeOfDay,
  zone: SessionZone,
): SessionTimes {
  const midpointAt = (times.startedAt + times.endedAt) / 2;
  const timeOfDayMs = hour * HOUR_MS + minute * MINUTE_MS;
  const dayIndex = Math.round((convertToWallClock(midpointAt, zone) - timeOfDayMs) / DAY_MS);
  const pickedAt = convertToInstant(dayIndex * DAY_MS + timeOfDayMs, zone, midpointAt);
  // Recorded times have seconds that the picker lacks. Times that read the same stay equal.
  const sameMinuteAt = [times[field], times.startedAt].find(
    (instant) => instant !== null && floorTo(instant, MINUTE_MS) === pickedAt,
  );
  return { ...times, [field]: sameMinuteAt ?? pickedAt };
}

/** Moves the whole session so that it starts on `date`, keeping each time of day. */
export function setStartDate(
  { startedAt, onsetAt, endedAt }: SessionTimes,
  date: LocalDate,
  zone: SessionZone,
): SessionTimes {
  const dayCount = countDaysUntil(startedAt, date, zone);
  return {
    startedAt: addDays(startedAt, dayCount, zone),
    onsetAt: onsetAt === null ? null : addDays(onsetAt, dayCount, zone),
    endedAt: addDays(endedAt, dayCount, zone),
  };
}

/** Moves only the end to `date`, keeping its time of day. */
export function setEndDate(times: SessionTimes, date: LocalDate, zone: SessionZone): SessionTimes {
  const dayCount = countDaysUntil(times.endedAt, date, zone);
  return { ...times, endedAt: addDays(times.endedAt, dayCount, zone) };
}

function countDaysUntil(instant: Instant, date: LocalDate, zone: SessionZone): number {
  return Date.parse(date) / DAY_MS - getDayNumber(instant, zone);
}

function addDays(instant: Instant, dayCount: number, zone: SessionZone): Instant {
  return convertToInstant(convertToWallClock(instant, zone) + dayCount * DAY_MS, zone, instant);
}

function floorTo(valueMs: number, stepMs: number): number {
  return Math.floor(valueMs / stepMs) * stepMs;
}
