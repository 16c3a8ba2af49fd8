import type { Sensitivity } from '../detection/epoch';
import { DAY_MS, type Instant, MINUTE_MS } from '../time/units';

export const SESSION_TYPES = ['nap', 'night'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export type SessionState =
  'settling' | 'asleep' | 'ringing' | 'snoozed' | 'completed' | 'cancelled';

/** `sensor` has epochs; `timer` ran without detection; `manual` and `import` never ran. */
export const SESSION_SOURCES = ['sensor', 'timer', 'manual', 'import'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const ALARM_REASONS = [
  'duration',
  'deadline',
  'safetyCap',
  'sensorTimeout',
  'wakeTarget',
  'gentleWake',
] as const;
export type AlarmReason = (typeof ALARM_REASONS)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const MAX_NOTE_LENGTH = 280;

/** The longest session that can be added by hand or imported. */
export const MAX_SESSION_MS = DAY_MS;

export interface Session {
  id: string;
  type: SessionType;
  state: SessionState;
  source: SessionSource;
  sensitivity: Sensitivity;
  /** The offset of the local zone when the session ended, or when it started while it runs. */
  utcOffsetMin: number;

  startedAt: Instant;
  /** Start, or the latest "I'm awake". Earlier epochs cannot confirm onset. */
  detectionStartedAt: Instant;
  onsetAt: Instant | null;
  /** The first ring of the session's own alarm or the end, whichever is earlier. */
  wokeAt: Instant | null;
  endedAt: Instant | null;
  /** True for a night that ended by itself at the duration limit, until its end is corrected. */
  isEndUnconfirmed: boolean;

  plannedSleepMin: number | null;
  deadlineAt: Instant | null;
  wakeTargetAt: Instant | null;
  isGentleWakeEnabled: boolean;
  /** The time that the OS holds for this session's alarm; the snooze's end after a snooze. */
  alarmAt: Instant | null;
  alarmReason: AlarmReason | null;
  /** The first ring. */
  alarmFiredAt: Instant | null;
  hasSnoozed: boolean;

  /** The other app's figure, kept so that correcting the times can clamp it again. */
  importedAsleepMin: number | null;
  latencyMin: number | null;
  asleepMin: number | null;
  /** From 0 to 1. */
  efficiency: number | null;

  mood: Mood | null;
  note: string | null;
}

export interface CompletedSession extends Session {
  state: 'completed';
  wokeAt: Instant;
  endedAt: Instant;
}

export interface TaggedSession extends CompletedSession {
  tagIds: string[];
}

type RequiredSessionFields = Pick<Session, 'id' | 'type' | 'source' | 'startedAt' | 'utcOffsetMin'>;

/** Returns a session in its initial state, with `fields` overriding the defaults. */
export function createSession(fields: RequiredSessionFields & Partial<Session>): Session {
  return {
    state: 'settling',
    sensitivity: 'normal',
    detectionStartedAt: fields.startedAt,
    onsetAt: null,
    wokeAt: null,
    endedAt: null,
    isEndUnconfirmed: false,
    plannedSleepMin: null,
    deadlineAt: null,
    wakeTargetAt: null,
    isGentleWakeEnabled: false,
    alarmAt: null,
    alarmReason: null,
    alarmFiredAt: null,
    hasSnoozed: false,
    importedAsleepMin: null,
    latencyMin: null,
    asleepMin: null,
    efficiency: null,
    mood: null,
    note: null,
    ...fields,
  };
}

export function isCompleted(session: Session | null): session is CompletedSession {
  return session?.state === 'completed';
}

export function getInBedMin({
  startedAt,
  wokeAt,
}: Pick<CompletedSession, 'startedAt' | 'wokeAt'>): number {
  return (wokeAt - startedAt) / MINUTE_MS;
}
