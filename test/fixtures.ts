import type { Alarm, AlarmDraft } from '../src/domain/alarms/alarm';
import { armAlarm } from '../src/domain/alarms/alarm-schedule';
import type { NapSetup, NightSetup } from '../src/domain/sessions/session-setup';
import type { Instant } from '../src/domain/time/units';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** `text` is an ISO date and time, or a time on the test phone's default day. Local without an offset. */
export function parseInstant(text: string): Instant {
  return new Date(text.includes('T') ? text : `2027-01-12T${text}`).getTime();
}

export function createNapSetup(overrides: Partial<NapSetup> = {}): NapSetup {
  return {
    type: 'nap',
    plannedSleepMin: 20,
    deadlineAt: null,
    isPlainTimer: false,
    tagIds: [],
    ...overrides,
  };
}

export function createNightSetup(overrides: Partial<NightSetup> = {}): NightSetup {
  return {
    type: 'night',
    wakeTargetAt: null,
    isGentleWakeEnabled: false,
    tagIds: [],
    ...overrides,
  };
}

export function createAlarmDraft(overrides: Partial<AlarmDraft> = {}): AlarmDraft {
  return {
    hour: 7,
    minute: 0,
    date: null,
    repeatDays: [],
    label: null,
    soundId: null,
    ...overrides,
  };
}

export function createAlarm(
  now: Instant,
  overrides: Partial<AlarmDraft & { id: string }> = {},
): Alarm {
  return armAlarm({ id: 'alarm', ...createAlarmDraft(overrides) }, now);
}
