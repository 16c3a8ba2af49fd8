import { array, number, object, type ObjectSchema, string } from 'yup';

import type { LocalDate, TimeOfDay } from '../time/local-time';
import type { Instant } from '../time/units';
import { SOUND_IDS, type SoundId } from './sounds';

export const MAX_ALARM_COUNT = 30;
export const MAX_ALARM_LABEL_LENGTH = 40;

/** `date` and `repeatDays` exclude each other. With neither, the alarm rings once. */
export interface AlarmRule extends TimeOfDay {
  date: LocalDate | null;
  /** 0 is Sunday. */
  repeatDays: number[];
}

/** The fields that the user edits. */
export interface AlarmDraft extends AlarmRule {
  label: string | null;
  /** Null follows the sound in Settings. */
  soundId: SoundId | null;
}

export interface Alarm extends AlarmDraft {
  id: string;
  isEnabled: boolean;
  /** The earliest occurrence that has been neither stopped nor missed; null when disabled. */
  nextOccurrenceAt: Instant | null;
  /** The date of the occurrence that "Skip next" removed, until that occurrence has passed. */
  skippedDate: LocalDate | null;
}

export const alarmDraftSchema: ObjectSchema<AlarmDraft> = object({
  hour: number().required().integer().min(0).max(23),
  minute: number().required().integer().min(0).max(59),
  date: string()
    .matches(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/)
    .nullable()
    .defined(),
  repeatDays: array(number().required().integer().min(0).max(6)).required(),
  label: string()
    .max(MAX_ALARM_LABEL_LENGTH, `Use ${MAX_ALARM_LABEL_LENGTH} characters or fewer.`)
    .nullable()
    .defined(),
  soundId: string().oneOf(SOUND_IDS).nullable().defined(),
}).test(
  'dateOrRepeatDays',
  'Choose a date or repeat days, not both.',
  ({ date, repeatDays }) => !date || !repeatDays?.length,
);
