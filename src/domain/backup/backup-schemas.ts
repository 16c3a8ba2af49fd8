import { array, boolean, mixed, number, object, type ObjectSchema, ref, string } from 'yup';

import { alarmDraftSchema } from '../alarms/alarm';
import { RAMP_SEC, SOUND_IDS } from '../alarms/sounds';
import { SENSITIVITIES } from '../detection/epoch';
import { noteSchema } from '../history/rating';
import { plannedSleepSchema } from '../sessions/session-setup';
import {
  ALARM_REASONS,
  type Mood,
  MOODS,
  SESSION_SOURCES,
  SESSION_TYPES,
} from '../sessions/session';
import type { Settings } from '../settings/settings';
import { type Tag, tagNameSchema } from '../tags/tag';
import type { BackupAlarm, BackupHeader, BackupSession } from './backup';
import { type EpochRun, isEpochRunArray } from './epoch-runs';

// A date picker offers years before 1970, so a stored instant can be negative.
const MIN_INSTANT = Date.parse('0001-01-01');
const MAX_INSTANT = Date.parse('9999-01-01');
const MAX_UTC_OFFSET_MIN = 18 * 60;
const MAX_DEADLINE_MIN = 12 * 60;

const id = string()
  .required()
  .matches(/^[\w-]{1,64}$/);
const flag = boolean().required();
const instant = number().required().min(MIN_INSTANT).max(MAX_INSTANT);
const optionalInstant = instant.nullable();
const optionalAmount = number().defined().nullable().min(0).max(Number.MAX_SAFE_INTEGER);
const sensitivity = string().required().oneOf(SENSITIVITIES);

const settingsSchema: ObjectSchema<Settings> = object({
  sensitivity,
  defaultDeadlineMin: number().defined().nullable().integer().min(5).max(MAX_DEADLINE_MIN),
  soundId: string().required().oneOf(SOUND_IDS),
  rampSec: number<Settings['rampSec']>().required().oneOf([0, RAMP_SEC]),
  isQuietWakeEnabled: flag,
  hasSeenGuide: flag,
  napDurationMin: plannedSleepSchema,
  nightWakeTime: object({
    hour: number().required().integer().min(0).max(23),
    minute: number().required().integer().min(0).max(59),
  }).required(),
  isGentleWakeEnabled: flag,
});

const tagSchema: ObjectSchema<Tag> = object({ id, name: tagNameSchema.trim(), createdAt: instant });

const alarmSchema: ObjectSchema<BackupAlarm> = alarmDraftSchema.shape({
  id,
  isEnabled: flag,
  skippedDate: string()
    .defined()
    .nullable()
    .matches(/^\d{4}-\d\d-\d\d$/),
});

export const backupHeaderSchema: ObjectSchema<BackupHeader> = object({
  exportedAt: instant,
  settings: settingsSchema.required(),
  tags: array(tagSchema.required()).required(),
  alarms: array(alarmSchema.required()).required(),
});

export const backupSessionSchema: ObjectSchema<BackupSession> = object({
  id,
  type: string().required().oneOf(SESSION_TYPES),
  state: string<'completed'>().required().oneOf(['completed']),
  source: string().required().oneOf(SESSION_SOURCES),
  sensitivity,
  utcOffsetMin: number().required().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),

  startedAt: instant,
  detectionStartedAt: instant,
  onsetAt: optionalInstant,
  wokeAt: instant,
  endedAt: instant.min(ref('startedAt')),
  isEndUnconfirmed: flag,

  plannedSleepMin: optionalAmount,
  deadlineAt: optionalInstant,
  wakeTargetAt: optionalInstant,
  isGentleWakeEnabled: flag,
  alarmAt: optionalInstant,
  alarmReason: string().defined().nullable().oneOf(ALARM_REASONS),
  alarmFiredAt: optionalInstant,
  hasSnoozed: flag,

  importedAsleepMin: optionalAmount,
  latencyMin: optionalAmount,
  asleepMin: optionalAmount,
  efficiency: optionalAmount.max(1),

  mood: number<Mood>().defined().nullable().oneOf(MOODS),
  note: string()
    .defined()
    .nullable()
    .test('noteLength', (note) => note === null || noteSchema.isValidSync(note)),
  tagIds: array(id).required(),
  epochRuns: mixed<EpochRun[]>().required().test('epochRuns', isEpochRunArray),
});
