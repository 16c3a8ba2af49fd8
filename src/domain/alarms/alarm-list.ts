import type { Instant } from '../time/units';
import type { Alarm } from './alarm';

/** By time of day. Alarms at the same time are ordered by id, so that no edit reorders them. */
export function sortAlarms(alarms: readonly Alarm[]): Alarm[] {
  return [...alarms].sort(
    (left, right) =>
      left.hour - right.hour || left.minute - right.minute || left.id.localeCompare(right.id),
  );
}

/** Null when every alarm is off. */
export function getNextAlarmAt(alarms: readonly Alarm[]): Instant | null {
  const occurrences = alarms.flatMap(({ nextOccurrenceAt }) => nextOccurrenceAt ?? []);
  return occurrences.length > 0 ? Math.min(...occurrences) : null;
}
