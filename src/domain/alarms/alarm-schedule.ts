import { getLocalDate } from '../time/local-time';
import { HOUR_MS, type Instant } from '../time/units';
import type { Alarm, AlarmDraft } from './alarm';
import { getNextOccurrence } from './next-occurrence';
import { hasRingExpired, MAX_RING_MS } from './ring';

/**
 * Returns the alarm for `draft`, switched on from `now`, with no skipped occurrence. It is off if
 * its date has passed.
 */
export function armAlarm(draft: AlarmDraft & Pick<Alarm, 'id'>, now: Instant): Alarm {
  const nextOccurrenceAt = getNextOccurrence(draft, now);
  return { ...draft, isEnabled: nextOccurrenceAt !== null, nextOccurrenceAt, skippedDate: null };
}

export function disarmAlarm(alarm: Alarm): Alarm {
  return { ...alarm, isEnabled: false, nextOccurrenceAt: null, skippedDate: null };
}

/** Skips the next occurrence of an enabled repeating alarm that is not already skipping one. */
export function skipNextOccurrence(alarm: Alarm): Alarm {
  const { nextOccurrenceAt } = alarm;
  if (nextOccurrenceAt === null || !isRepeating(alarm) || alarm.skippedDate !== null) return alarm;
  return {
    ...alarm,
    nextOccurrenceAt: getNextOccurrence(alarm, nextOccurrenceAt),
    skippedDate: getLocalDate(nextOccurrenceAt),
  };
}

/** Ends the occurrence that is ringing at `now`, if there is one. */
export function stopOccurrence(alarm: Alarm, now: Instant): Alarm {
  if (alarm.nextOccurrenceAt === null || alarm.nextOccurrenceAt > now) return alarm;
  return isRepeating(alarm) ? armAlarm(alarm, now) : disarmAlarm(alarm);
}

/**
 * Brings `alarm` up to `now` and the current zone: drops missed occurrences and keeps one that is
 * ringing. Returns the same object when nothing changes.
 */
export function advanceAlarm(alarm: Alarm, now: Instant): Alarm {
  if (alarm.nextOccurrenceAt === null) return alarm;
  const nextOccurrenceAt = findPendingOccurrence(
    alarm,
    moveToCurrentZone(alarm, alarm.nextOccurrenceAt, now),
    now,
  );
  if (nextOccurrenceAt === null) return disarmAlarm(alarm);

  const isSkipPending =
    alarm.skippedDate !== null &&
    getNextOccurrence({ ...alarm, date: alarm.skippedDate }, now) !== null;
  const skippedDate = isSkipPending ? alarm.skippedDate : null;
  if (nextOccurrenceAt === alarm.nextOccurrenceAt && skippedDate === alarm.skippedDate)
    return alarm;
  return { ...alarm, nextOccurrenceAt, skippedDate };
}

/** Up to `maxCount` occurrences, starting with `nextOccurrenceAt`. */
export function listOccurrences(alarm: Alarm, maxCount: number): Instant[] {
  const occurrences: Instant[] = [];
  let occurrenceAt = alarm.nextOccurrenceAt;
  while (occurrenceAt !== null && occurrences.length < maxCount) {
    occurrences.push(occurrenceAt);
    occurrenceAt = isRepeating(alarm) ? findUnskippedOccurrence(alarm, occurrenceAt) : null;
  }
  return occurrences;
}

export function isRepeating(alarm: Pick<Alarm, 'repeatDays'>): boolean {
  return alarm.repeatDays.length > 0;
}

/** The occurrence nearest to `storedAt`, which is `storedAt` itself unless the zone has changed. */
function moveToCurrentZone(alarm: Alarm, storedAt: Instant, now: Instant): Instant {
  const movedAt = findUnskippedOccurrence(alarm, storedAt - 12 * HOUR_MS) ?? storedAt;
  // After travel to the east, Android rings at `storedAt`. A late ring is better than none.
  const isRingingLate = movedAt < storedAt && storedAt <= now && !hasRingExpired(storedAt, now);
  return isRingingLate ? storedAt : movedAt;
}

function findPendingOccurrence(alarm: Alarm, storedAt: Instant, now: Instant): Instant | null {
  // Travel to the west, or a clock set back, can put another occurrence before the stored one.
  if (storedAt > now) return findUnskippedOccurrence(alarm, now) ?? storedAt;
  if (!hasRingExpired(storedAt, now)) return storedAt;
  return isRepeating(alarm) ? findUnskippedOccurrence(alarm, now - MAX_RING_MS) : null;
}

function findUnskippedOccurrence(alarm: Alarm, afterMs: Instant): Instant | null {
  const occurrenceAt = getNextOccurrence(alarm, afterMs);
  if (occurrenceAt === null || alarm.skippedDate === null) return occurrenceAt;
  return getLocalDate(occurrenceAt) === alarm.skippedDate
    ? getNextOccurrence(alarm, occurrenceAt)
    : occurrenceAt;
}
