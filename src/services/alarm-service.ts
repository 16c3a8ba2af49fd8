import { deleteAlarm, saveAlarm } from '../database/alarm-repository';
import {
  type Alarm,
  type AlarmDraft,
  alarmDraftSchema,
  MAX_ALARM_COUNT,
} from '../domain/alarms/alarm';
import {
  advanceAlarm,
  armAlarm,
  disarmAlarm,
  skipNextOccurrence,
} from '../domain/alarms/alarm-schedule';
import { createId } from '../domain/create-id';
import type { Clock } from '../ports/clock';
import type { Runtime } from './runtime/runtime';
import type { Storage } from './storage';
import { mergeByKey } from './unsaved-changes';

export type SaveAlarmResult =
  { status: 'saved'; alarm: Alarm } | { status: 'pastDate' | 'limitReached' };

/** Each method rejects, and changes nothing, when the database refuses the write. */
export interface AlarmService {
  /** Creates an alarm, or replaces the one with `id`, and switches it on. */
  save(draft: AlarmDraft, id?: string): Promise<SaveAlarmResult>;
  /** Switching on an alarm whose date has passed drops the date, so it rings at its next occurrence. */
  setEnabled(id: string, isEnabled: boolean): Promise<Alarm>;
  setSkipped(id: string, isSkipped: boolean): Promise<Alarm>;
  delete(id: string): Promise<void>;
  /** Undoes `delete`. */
  restore(alarm: Alarm): Promise<SaveAlarmResult>;
}

interface Dependencies {
  clock: Clock;
  runtime: Runtime;
  storage: Storage;
}

export function createAlarmService({ clock, runtime, storage }: Dependencies): AlarmService {
  async function commitAlarm(alarm: Alarm): Promise<Alarm> {
    try {
      await runtime.propose({ alarm });
      await storage.write((transaction) => saveAlarm(transaction, alarm));
      await runtime.update(({ alarms }) => ({
        state: { alarms: mergeByKey(alarms, [alarm], ({ id }) => id) },
      }));
      return alarm;
    } finally {
      await runtime.propose(null);
    }
  }

  async function commitWithinLimit(alarm: Alarm): Promise<SaveAlarmResult> {
    const otherAlarms = runtime.getState().alarms.filter(({ id }) => id !== alarm.id);
    if (otherAlarms.length >= MAX_ALARM_COUNT) return { status: 'limitReached' };
    return { status: 'saved', alarm: await commitAlarm(alarm) };
  }

  function changeAlarm(id: string, transform: (alarm: Alarm) => Alarm): Promise<Alarm> {
    return runtime.enqueueCommand(() => {
      const alarm = runtime.getState().alarms.find((candidate) => candidate.id === id);
      if (!alarm) throw new Error(`No alarm has id ${id}.`);
      return commitAlarm(transform(advanceAlarm(alarm, clock.getNow())));
    });
  }

  function enableAlarm(alarm: Alarm): Alarm {
    const armedAlarm = armAlarm(alarm, clock.getNow());
    return armedAlarm.isEnabled ? armedAlarm : armAlarm({ ...alarm, date: null }, clock.getNow());
  }

  return {
    save: (draft, id = createId()) =>
      runtime.enqueueCommand(async () => {
        const alarm = armAlarm({ ...normalizeDraft(draft), id }, clock.getNow());
        return alarm.isEnabled ? commitWithinLimit(alarm) : { status: 'pastDate' };
      }),
    setEnabled: (id, isEnabled) => changeAlarm(id, isEnabled ? enableAlarm : disarmAlarm),
    setSkipped: (id, isSkipped) =>
      changeAlarm(id, (alarm) => {
        if (isSkipped) return skipNextOccurrence(alarm);
        return alarm.skippedDate === null ? alarm : enableAlarm(alarm);
      }),
    delete: (id) =>
      runtime.enqueueCommand(async () => {
        await storage.write((transaction) => deleteAlarm(transaction, id));
        await runtime.update(({ alarms }) => ({
          state: { alarms: alarms.filter((alarm) => alarm.id !== id) },
        }));
      }),
    restore: (alarm) =>
      runtime.enqueueCommand(() => commitWithinLimit(advanceAlarm(alarm, clock.getNow()))),
  };
}

function normalizeDraft({
  hour,
  minute,
  date,
  repeatDays,
  label,
  soundId,
}: AlarmDraft): AlarmDraft {
  return alarmDraftSchema.validateSync({
    hour,
    minute,
    date,
    repeatDays: [...new Set(repeatDays)].sort(),
    label: label?.trim() || null,
    soundId,
  });
}
