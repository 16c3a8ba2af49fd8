import { parseISO } from 'date-fns/parseISO';

import type { TimeOfDay } from '../time/local-time';
import type { Instant } from '../time/units';
import type { AlarmRule } from './alarm';

/**
 * The first occurrence of `rule` strictly after `afterMs` in the local zone, or null when its date
 * has passed. The `Date` constructor supplies the daylight saving rules: a skipped time moves
 * forward by the gap, and a repeated time resolves to its first instant.
 */
export function getNextOccurrence(rule: AlarmRule, afterMs: Instant): Instant | null {
  if (!rule.date) return getNextWeeklyOccurrence(rule, rule.repeatDays, afterMs);
  const occurrenceAt = parseISO(rule.date).setHours(rule.hour, rule.minute);
  return occurrenceAt > afterMs ? occurrenceAt : null;
}

/** The first instant strictly after `afterMs` at which the local time is `time`. */
export function getNextTimeOfDay(time: TimeOfDay, afterMs: Instant): Instant {
  return getNextWeeklyOccurrence(time, [], afterMs);
}

/** An empty `weekdays` matches every day. */
function getNextWeeklyOccurrence(
  { hour, minute }: TimeOfDay,
  weekdays: readonly number[],
  afterMs: Instant,
): Instant {
  const after = new Date(afterMs);
  // Starts a day early, since a skipped time late in the evening moves past midnight.
  for (let dayOffset = -1; dayOffset <= 7; dayOffset += 1) {
    const weekday = (after.getDay() + dayOffset + 7) % 7;
    if (weekdays.length > 0 && !weekdays.includes(weekday)) continue;
    const occurrence = new Date(
      after.getFullYear(),
      after.getMonth(),
      after.getDate() + dayOffset,
      hour,
      minute,
    );
    if (occurrence.getTime() > afterMs) return occurrence.getTime();
  }
  throw new RangeError(`No occurrence for hour ${hour}, minute ${minute}, weekdays [${weekdays}].`);
}
