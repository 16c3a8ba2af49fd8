import { ValidationError } from 'yup';

import type { LocalDate, TimeOfDay } from '../time/local-time';
import { type AlarmDraft, alarmDraftSchema } from './alarm';

export function createAlarmDraft({ hour, minute }: TimeOfDay): AlarmDraft {
  return { hour, minute, date: null, repeatDays: [], label: null, soundId: null };
}

/** A date replaces the repeat days. */
export function setDraftDate(draft: AlarmDraft, date: LocalDate): AlarmDraft {
  return { ...draft, date, repeatDays: [] };
}

/** A repeat day replaces the date. */
export function toggleRepeatDay(draft: AlarmDraft, weekday: number): AlarmDraft {
  const repeatDays = draft.repeatDays.includes(weekday)
    ? draft.repeatDays.filter((repeatDay) => repeatDay !== weekday)
    : [...draft.repeatDays, weekday].sort();
  return { ...draft, date: null, repeatDays };
}

/** The message for an invalid label, or null. */
export function getLabelError({ label }: AlarmDraft): string | null {
  try {
    alarmDraftSchema.validateSyncAt('label', { label: label?.trim() ?? null });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
