// What the user expects of the regular alarms. It shares no scheduling code with the app.
import type { Alarm, AlarmDraft } from '../../src/domain/alarms/alarm';
import { getLocalDate } from '../../src/domain/time/local-time';
import { DAY_MS, type Instant, MINUTE_MS } from '../../src/domain/time/units';

export const RING_MS = 15 * MINUTE_MS;

export interface ExpectedAlarm {
  id: string;
  /** Its label is unique to this version of the alarm. */
  draft: AlarmDraft;
  isEnabled: boolean;
  /** The date of a one-off alarm, also when the draft has none. */
  ringDate: string | null;
  skippedDate: string | null;
  /** Occurrences up to this instant were stopped, or precede the alarm. They must not ring. */
  allowedAfter: Instant;
  /** Later occurrences must ring. `Infinity` until the app has had a chance to schedule them. */
  requiredAfter: Instant;
  /** Whether its ring or skip had passed when the zone changed, so either may have been dropped. */
  isAmbiguous: boolean;
  /** A ring at the previous zone's time that had begun when the app saw the new zone. */
  lateRingAt: Instant | null;
}

function getInstantOn(date: string, { hour, minute }: AlarmDraft): Instant {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, hour, minute).getTime();
}

/** The occurrences in (`fromAt`, `toAt`], found by trying every calendar day. */
export function listExpectedOccurrences(
  alarm: ExpectedAlarm,
  fromAt: Instant,
  toAt: Instant,
): Instant[] {
  const occurrences: Instant[] = [];
  if (!alarm.isEnabled || fromAt >= toAt) return occurrences;
  const noon = new Date(new Date(fromAt).setHours(12));
  for (; noon.getTime() < toAt + DAY_MS; noon.setDate(noon.getDate() + 1)) {
    const date = getLocalDate(noon.getTime());
    const { repeatDays } = alarm.draft;
    const isMatch = alarm.ringDate
      ? date === alarm.ringDate
      : repeatDays.length === 0 || repeatDays.includes(noon.getDay());
    const instant = getInstantOn(date, alarm.draft);
    if (isMatch && date !== alarm.skippedDate && instant > fromAt && instant <= toAt)
      occurrences.push(instant);
  }
  return occurrences;
}

function findNextDate(alarm: ExpectedAlarm, now: Instant): string {
  return getLocalDate(listExpectedOccurrences(alarm, now, now + 15 * DAY_MS)[0]);
}

export function expectEnabled(id: string, draft: AlarmDraft, now: Instant): ExpectedAlarm {
  const alarm = {
    id,
    draft,
    isEnabled: true,
    ringDate: draft.date,
    skippedDate: null,
    allowedAfter: now,
    requiredAfter: now,
    isAmbiguous: false,
    lateRingAt: null,
  };
  if (draft.date) return { ...alarm, isEnabled: getInstantOn(draft.date, draft) > now };
  return draft.repeatDays.length > 0 ? alarm : { ...alarm, ringDate: findNextDate(alarm, now) };
}

export function expectSkipped(alarm: ExpectedAlarm, now: Instant): ExpectedAlarm {
  return { ...alarm, skippedDate: findNextDate(alarm, now), allowedAfter: now };
}

/** Whether `alarm` may ring at `now`. */
export function isRinging(alarm: ExpectedAlarm, now: Instant): boolean {
  const fromAt = Math.max(alarm.allowedAfter, now - RING_MS);
  const isRingingLate = alarm.isEnabled && alarm.lateRingAt !== null && alarm.lateRingAt > fromAt;
  return isRingingLate || listExpectedOccurrences(alarm, fromAt, now).length > 0;
}

/** Whether `alarm` must ring at `now`. */
export function isRingRequired(alarm: ExpectedAlarm, now: Instant): boolean {
  const fromAt = Math.max(alarm.allowedAfter, alarm.requiredAfter, now - RING_MS);
  return listExpectedOccurrences(alarm, fromAt, now).length > 0;
}

export function expectStopped(alarm: ExpectedAlarm, now: Instant): ExpectedAlarm {
  return isRinging(alarm, now)
    ? { ...alarm, allowedAfter: now, isEnabled: alarm.ringDate === null }
    : alarm;
}

/** Call it just before the zone changes. */
export function expectZoneUndetected(alarm: ExpectedAlarm, now: Instant): ExpectedAlarm {
  const date = alarm.ringDate ?? alarm.skippedDate;
  const isAmbiguous = date !== null && getInstantOn(date, alarm.draft) <= now;
  return { ...alarm, isAmbiguous, requiredAfter: Infinity };
}

/** `listed` is the alarm as the app lists it, which settles only an ambiguous alarm or a late ring. */
export function expectZoneDetected(
  alarm: ExpectedAlarm,
  listed: Alarm | undefined,
  now: Instant,
): ExpectedAlarm {
  const listedAt = listed?.nextOccurrenceAt ?? Infinity;
  const lateRingAt = listedAt <= now ? listedAt : null;
  const updatedAlarm = { ...alarm, isAmbiguous: false, allowedAfter: now - RING_MS, lateRingAt };
  if (alarm.isAmbiguous && listed)
    Object.assign(updatedAlarm, { isEnabled: listed.isEnabled, skippedDate: listed.skippedDate });
  const isUndated = updatedAlarm.isEnabled && alarm.ringDate !== null && alarm.draft.date === null;
  if (!isUndated || getInstantOn(alarm.ringDate!, alarm.draft) <= now) return updatedAlarm;
  return { ...updatedAlarm, ringDate: findNextDate({ ...updatedAlarm, ringDate: null }, now) };
}
