import { getNextTimeOfDay } from '../alarms/next-occurrence';
import { getTimeOfDay, type TimeOfDay } from '../time/local-time';
import { type Instant, MINUTE_MS } from '../time/units';

/** Time to fall asleep that a suggested deadline allows for. */
const SUGGESTED_LATENCY_MIN = 25;
const SUGGESTION_STEP_MS = 5 * MINUTE_MS;

/** "Wake me by": a picked time, the default cutoff in minutes after Start, or null when off. */
export type DeadlineChoice = TimeOfDay | number | null;

/** The deadline of a nap that starts at `now`. */
export function getDeadlineAt(choice: DeadlineChoice, now: Instant): Instant | null {
  if (choice === null) return null;
  return typeof choice === 'number' ? now + choice * MINUTE_MS : getNextTimeOfDay(choice, now);
}

/** A round time that leaves room to fall asleep and then sleep for `plannedSleepMin`. */
export function suggestDeadline(plannedSleepMin: number, now: Instant): TimeOfDay {
  const earliestAt = now + (plannedSleepMin + SUGGESTED_LATENCY_MIN) * MINUTE_MS;
  return getTimeOfDay(Math.ceil(earliestAt / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS);
}

/** The whole minutes that `deadlineAt` leaves, if fewer than `plannedSleepMin`; otherwise null. */
export function getShortenedSleepMin(
  plannedSleepMin: number,
  deadlineAt: Instant | null,
  now: Instant,
): number | null {
  if (deadlineAt === null) return null;
  const availableMin = Math.ceil((deadlineAt - now) / MINUTE_MS);
  return availableMin < plannedSleepMin ? availableMin : null;
}
