import type { AlarmDraft } from '../../src/domain/alarms/alarm';
import { getLocalDate, getTimeOfDay } from '../../src/domain/time/local-time';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import type { Services } from '../../src/services/create-services';
import { createAlarmDraft, EVERY_DAY } from '../fixtures/alarms';
import { exportBackupText, importText } from '../transfer-data';
import { type ExpectedAlarm, expectEnabled, expectSkipped } from './expected-alarms';
import { openApp, runCommand } from './run-app';
import { expectCancelled } from './session-steps';
import type { Expectations, Simulation } from './simulation';

function drawDraft(simulation: Simulation): AlarmDraft {
  const { phone, random } = simulation;
  const dueAt = phone.clock.getNow() + random.drawItem([1, 2, 5, 10, 20, 35, 300, -3]) * MINUTE_MS;
  const time = random.drawBoolean(0.15) ? { hour: 2, minute: 30 } : getTimeOfDay(dueAt);
  const rule = random.drawItem([
    {},
    { date: getLocalDate(dueAt + random.drawItem([0, 1, 3]) * DAY_MS) },
    { repeatDays: EVERY_DAY },
    { repeatDays: EVERY_DAY.filter(() => random.drawBoolean(0.5)) },
  ]);
  simulation.labelCount += 1;
  return createAlarmDraft({ ...time, ...rule, label: `Alarm ${simulation.labelCount}` });
}

/** Opens the app. Resolves to false when the ringing screen hides everything else. */
async function openTabs(simulation: Simulation): Promise<boolean> {
  await openApp(simulation);
  return simulation.process.services.runtime.getState().ring === null;
}

/** Runs a command after which the alarm with `id` is `alarm`, or is absent. */
async function changeAlarm(
  simulation: Simulation,
  id: string,
  alarm: ExpectedAlarm | null,
  operation: (services: Services) => Promise<unknown>,
): Promise<void> {
  simulation.trace.push(`  ${id}: ${JSON.stringify(alarm)}`);
  await runCommand(simulation, {
    operation,
    commitPattern: /^(replace into|delete from) "alarm"/,
    getExpectations: (previous) => ({
      ...previous,
      alarms: [...previous.alarms.filter((other) => other.id !== id), ...(alarm ? [alarm] : [])],
    }),
  });
}

export async function saveAlarm(simulation: Simulation): Promise<void> {
  if (!(await openTabs(simulation))) return;
  const { expected, phone, random } = simulation;
  const draft = drawDraft(simulation);
  const id =
    (random.drawBoolean(0.3) && random.drawItem(expected.alarms)?.id) ||
    `alarm${simulation.labelCount}`;
  await changeAlarm(simulation, id, expectEnabled(id, draft, phone.clock.getNow()), ({ alarms }) =>
    alarms.save(draft, id),
  );
}

/** Deletes, toggles or skips one alarm. */
export async function editAlarm(simulation: Simulation): Promise<void> {
  if (!(await openTabs(simulation))) return;
  const { expected, phone, process, random } = simulation;
  const alarm = random.drawItem(expected.alarms);
  if (!alarm) return;
  const { id, draft } = alarm;
  const now = phone.clock.getNow();
  const listed = process.services.runtime.getState().alarms.find((other) => other.id === id)!;

  if (random.drawBoolean(0.25)) {
    await changeAlarm(simulation, id, null, ({ alarms }) => alarms.delete(id));
  } else if (!listed.isEnabled || listed.skippedDate !== null) {
    const datedAlarm = expectEnabled(id, draft, now);
    const enabledAlarm = datedAlarm.isEnabled
      ? datedAlarm
      : expectEnabled(id, { ...draft, date: null }, now);
    await changeAlarm(simulation, id, enabledAlarm, ({ alarms }) =>
      listed.isEnabled ? alarms.setSkipped(id, false) : alarms.setEnabled(id, true),
    );
  } else if (draft.repeatDays.length > 0 && random.drawBoolean(0.6)) {
    await changeAlarm(simulation, id, expectSkipped(alarm, now), ({ alarms }) =>
      alarms.setSkipped(id, true),
    );
  } else {
    await changeAlarm(simulation, id, { ...alarm, isEnabled: false }, ({ alarms }) =>
      alarms.setEnabled(id, false),
    );
  }
}

export async function changeSoundSettings(simulation: Simulation): Promise<void> {
  if (!(await openTabs(simulation))) return;
  const { random } = simulation;
  const changes = {
    isQuietWakeEnabled: random.drawBoolean(0.6),
    rampSec: random.drawItem([0, 30] as const),
  };
  await runCommand(simulation, {
    operation: ({ settings }) => settings.update(changes),
    commitPattern: /^replace into "setting"/,
    getExpectations: (previous) => previous,
  });
}

export async function deleteAllData(simulation: Simulation): Promise<void> {
  if (!(await openTabs(simulation))) return;
  const { process, expected: previous } = simulation;
  const hasSession = process.services.runtime.getState().session !== null;
  const outcome = await runCommand(simulation, {
    operation: ({ bulkWrites }) => bulkWrites.deleteAllData(),
    commitPattern: /^delete from "epoch"/,
    getExpectations: () => ({ alarms: [], session: null, savedSessionIds: [] }),
  });
  // The running session is cancelled even if the deletion then fails.
  if (hasSession && outcome !== 'resolved')
    simulation.expected = expectCancelled(simulation.expected);
  if (outcome === 'killed') simulation.interrupted.push(previous);
}

export async function exportBackup(simulation: Simulation): Promise<void> {
  simulation.phone.sqlite.failingWriteCount = 0;
  simulation.process.kill();
  if (!(await openTabs(simulation))) return;
  const { expected, phone, process } = simulation;
  const listedAlarms = process.services.runtime.getState().alarms;
  simulation.backup = {
    text: await exportBackupText(phone, process.services),
    expected: {
      ...expectCancelled(expected),
      alarms: expected.alarms.map((alarm) => {
        const { isEnabled, skippedDate } = listedAlarms.find(({ id }) => id === alarm.id)!;
        return { ...alarm, isEnabled, skippedDate };
      }),
    },
  };
}

export async function restoreBackup(simulation: Simulation): Promise<void> {
  const { backup, phone } = simulation;
  if (!backup || !(await openTabs(simulation))) return;
  function getExpectations(previous: Expectations): Expectations {
    const addedAlarms = backup.expected.alarms
      .filter(({ id }) => !previous.alarms.some((alarm) => alarm.id === id))
      .map(({ id, draft, isEnabled, skippedDate }) => {
        const alarm = expectEnabled(id, draft, phone.clock.getNow());
        // A restored alarm is shown, and so required, only once the restore has finished.
        return {
          ...alarm,
          isEnabled: isEnabled && alarm.isEnabled,
          skippedDate,
          requiredAfter: Infinity,
        };
      });
    return {
      ...previous,
      alarms: [...previous.alarms, ...addedAlarms],
      savedSessionIds: [...previous.savedSessionIds, ...backup.expected.savedSessionIds],
    };
  }
  await runCommand(simulation, {
    operation: (services) => importText(services, backup.text),
    commitPattern: /from "tag"/,
    getExpectations,
  });
}
