import assert from 'node:assert';

import type { SessionSetup } from '../../src/domain/sessions/session-setup';
import { HOUR_MS, type Instant, MINUTE_MS } from '../../src/domain/time/units';
import type { Services } from '../../src/services/create-services';
import { createNapSetup, createNightSetup } from '../fixtures/session-setups';
import { expectStopped } from './expected-alarms';
import { ensureProcess, openApp, runCommand } from './run-app';
import type { Expectations, ExpectedSession, Simulation } from './simulation';

/** A command on the running state is durable once the journal has it. */
const JOURNAL_PATTERN = /^journal$/;

function drawSetup({ phone, random }: Simulation): SessionSetup {
  const drawTime = (): Instant =>
    (Math.ceil(phone.clock.getNow() / MINUTE_MS) + random.drawItem([5, 10, 20, 35, 50, 70])) *
    MINUTE_MS;
  if (random.drawBoolean(0.5)) {
    return createNightSetup({
      wakeTargetAt: random.drawBoolean(0.85) ? drawTime() : null,
      isGentleWakeEnabled: random.drawBoolean(0.6),
    });
  }
  return createNapSetup({
    plannedSleepMin: random.drawItem([5, 5, 10, 20, 40]),
    deadlineAt: random.drawBoolean(0.4) ? drawTime() : null,
    isPlainTimer: random.drawBoolean(0.15),
  });
}

function getRingWindow(
  setup: SessionSetup,
  now: Instant,
): Pick<ExpectedSession, 'earliestAt' | 'latestAt'> {
  if (setup.type === 'night') {
    const latestAt = setup.wakeTargetAt ?? now + 16 * HOUR_MS;
    return { latestAt, earliestAt: latestAt - (setup.isGentleWakeEnabled ? 30 * MINUTE_MS : 0) };
  }
  const timerEndsAt = now + setup.plannedSleepMin * MINUTE_MS;
  const limitAt = setup.deadlineAt ?? timerEndsAt + 90 * MINUTE_MS;
  const earliestAt = Math.min(timerEndsAt, limitAt);
  return { earliestAt, latestAt: setup.isPlainTimer ? earliestAt : limitAt };
}

export async function startSession(simulation: Simulation): Promise<void> {
  await openApp(simulation);
  const { phone, process } = simulation;
  if (process.services.runtime.getState().session) return;
  forgetEndedSession(simulation);
  const setup = drawSetup(simulation);
  simulation.trace.push(`  ${JSON.stringify(setup)}`);
  await runCommand(simulation, {
    operation: (services) => services.session.start(setup),
    commitPattern: /^delete from "sessionTag"/,
    getExpectations(previous) {
      const id = phone.database
        .prepare('select id from session order by rowid desc')
        .pluck()
        .get() as string;
      const hasAlarm = setup.type === 'nap' || setup.wakeTargetAt !== null;
      const session = {
        id,
        hasAlarm,
        hasRung: false,
        displayedAlarmAt: null,
        ...getRingWindow(setup, phone.clock.getNow()),
      };
      return { ...previous, session, savedSessionIds: [...previous.savedSessionIds, id] };
    },
  });
}

/** A session can end by itself while the app stays open. */
function forgetEndedSession({ expected, phone }: Simulation): void {
  const { session } = expected;
  assert(
    !session || session.hasRung || phone.clock.getNow() >= session.latestAt,
    'The session ended without ringing.',
  );
  expected.session = null;
}

/** Presses a control of Active Session, if that screen is showing. */
async function pressSessionControl(
  simulation: Simulation,
  operation: (services: Services) => Promise<void>,
  getExpectations: (previous: Expectations) => Expectations,
): Promise<void> {
  await openApp(simulation);
  const { session, ring } = simulation.process.services.runtime.getState();
  if (session && !ring)
    await runCommand(simulation, { operation, getExpectations, commitPattern: JOURNAL_PATTERN });
}

export function endSession(simulation: Simulation): Promise<void> {
  return pressSessionControl(
    simulation,
    ({ session }) => session.end(),
    (previous) => ({ ...previous, session: null }),
  );
}

export function cancelSession(simulation: Simulation): Promise<void> {
  return pressSessionControl(simulation, ({ session }) => session.cancel(), expectCancelled);
}

export function expectCancelled(previous: Expectations): Expectations {
  return {
    ...previous,
    session: null,
    savedSessionIds: previous.savedSessionIds.filter((id) => id !== previous.session?.id),
  };
}

export function restartDetection(simulation: Simulation): Promise<void> {
  return pressSessionControl(
    simulation,
    ({ session }) => session.restartDetection(),
    (previous) => ({ ...previous, session: { ...previous.session!, displayedAlarmAt: null } }),
  );
}

/** Presses Stop or Snooze, on the ringing screen or on a notification of a possibly dead app. */
export async function answerRing(simulation: Simulation): Promise<void> {
  const { phone, random } = simulation;
  const isSnooze = random.drawBoolean(0.4);
  if (random.drawBoolean(0.5) || simulation.isZoneUndetected) await openApp(simulation);
  if ((await phone.scheduler.listDisplayedIds()).length === 0) return;
  ensureProcess(simulation);
  simulation.trace.push(isSnooze ? '  Snooze' : '  Stop');
  const now = phone.clock.getNow();
  const { runtime } = simulation.process.services;
  await runCommand(simulation, {
    operation: (services) =>
      services.handleNotificationEvent(isSnooze ? 'snoozePressed' : 'stopPressed'),
    commitPattern: JOURNAL_PATTERN,
    getExpectations(previous) {
      const alarms = previous.alarms.map((alarm) => expectStopped(alarm, now));
      const { session } = runtime.getState();
      assert(isSnooze || !runtime.getState().ring, 'Stop left an alarm ringing.');
      if (!previous.session?.hasRung) return { ...previous, alarms };
      if (session?.state !== 'snoozed')
        return { ...previous, alarms, session: session && previous.session };
      const snoozeEndsAt = now + 5 * MINUTE_MS;
      const window = { earliestAt: snoozeEndsAt, latestAt: snoozeEndsAt, displayedAlarmAt: null };
      // A Snooze that was killed before its scheduling call leaves the notification ringing.
      return {
        ...previous,
        alarms,
        session: { ...previous.session, ...window, hasRung: !simulation.process.isAlive },
      };
    },
  });
}
