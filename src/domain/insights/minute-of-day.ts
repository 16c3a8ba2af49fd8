import type { TimeOfDay } from '../time/local-time';
import { convertToWallClock, type SessionZone } from '../time/session-zone';
import { DAY_MS, type Instant, MINUTE_MS } from '../time/units';
import { computeMean } from './statistics';

const DAY_MIN = DAY_MS / MINUTE_MS;
const RADIANS_PER_MINUTE = (2 * Math.PI) / DAY_MIN;
const ROUNDING_STEP_MIN = 5;

/** The mean resultant length at a circular standard deviation of about 2.2 h. */
const MIN_CONCENTRATION = 0.85;

/** Whole minutes from midnight to `instant` in `zone`. */
export function getMinuteOfDay(instant: Instant, zone: SessionZone): number {
  return wrapMinuteOfDay(Math.floor(convertToWallClock(instant, zone) / MINUTE_MS));
}

/** Maps any number of minutes to the range from 0 up to 1440. */
export function wrapMinuteOfDay(minutes: number): number {
  return ((minutes % DAY_MIN) + DAY_MIN) % DAY_MIN;
}

/** Wraps `minutes` and rounds it to 5 min, the precision of an estimated time. */
export function roundMinuteOfDay(minutes: number): number {
  return wrapMinuteOfDay(Math.round(minutes / ROUNDING_STEP_MIN) * ROUNDING_STEP_MIN);
}

export function convertToTimeOfDay(minutes: number): TimeOfDay {
  const minuteOfDay = wrapMinuteOfDay(Math.floor(minutes));
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

/**
 * The rounded circular mean of `minutesOfDay`, which must not be empty, or null if the times are too
 * scattered for one time to represent them.
 */
export function findTypicalMinuteOfDay(minutesOfDay: readonly number[]): number | null {
  const angles = minutesOfDay.map((minuteOfDay) => minuteOfDay * RADIANS_PER_MINUTE);
  const meanSine = computeMean(angles.map(Math.sin));
  const meanCosine = computeMean(angles.map(Math.cos));
  if (Math.hypot(meanSine, meanCosine) < MIN_CONCENTRATION) return null;
  return roundMinuteOfDay(Math.atan2(meanSine, meanCosine) / RADIANS_PER_MINUTE);
}
