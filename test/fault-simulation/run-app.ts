// The ways in which the simulated OS and user run the app's code.
import assert from 'node:assert';

import type { Services } from '../../src/services/create-services';
import { expectZoneDetected } from './expected-alarms';
import { checkDisplayed, checkInvariants } from './invariants';
import { type Outcome, startSimulatedProcess } from './simulated-process';
import type { Expectations, Simulation } from './simulation';

type Operation = (services: Services) => Promise<unknown>;

const KILL_PROBABILITY = 0.25;

export function ensureProcess(simulation: Simulation): void {
  if (simulation.process.isAlive) return;
  simulation.process = startSimulatedProcess(simulation.phone);
  simulation.isOpened = false;
}

/** Runs `task`, sometimes with a kill planned for one of its calls. */
export async function injectKill<Result>(
  simulation: Simulation,
  task: () => Promise<Result>,
): Promise<Result> {
  const { process, random } = simulation;
  if (!simulation.isZoneUndetected && random.drawBoolean(KILL_PROBABILITY)) {
    process.killPlan = {
      counter: random.drawItem(['all', 'afterCommit', 'scheduler'] as const),
      remainingCallCount: Math.floor(random.drawFraction() * random.drawItem([2, 12, 100])),
    };
    simulation.trace.push(`  kill planned: ${JSON.stringify(process.killPlan)}`);
  }
  const result = await task();
  process.killPlan = null;
  return result;
}

/** Updates the expectations after the app has run to completion, which includes a reconciliation. */
export function completeRun(simulation: Simulation): void {
  const { expected, phone } = simulation;
  const now = phone.clock.getNow();
  const state = simulation.process.services.runtime.getState();
  expected.alarms = expected.alarms.map((alarm) => ({
    ...(simulation.isZoneUndetected
      ? expectZoneDetected(
          alarm,
          state.alarms.find(({ id }) => id === alarm.id),
          now,
        )
      : alarm),
    requiredAfter: Math.min(alarm.requiredAfter, now),
  }));
  if (expected.session && !state.session) {
    const { hasAlarm, hasRung, latestAt } = expected.session;
    assert(hasAlarm ? hasRung : now >= latestAt, 'The session ended without ringing.');
    expected.session = null;
  }
  assert(state.session?.id === expected.session?.id, 'A session that had ended is running.');
  Object.assign(simulation, { interrupted: [], isZoneUndetected: false });
  checkInvariants(simulation);
  // After a kill between a ring and its write, or during a Snooze, the session must ring again.
  if (expected.session && state.session?.state !== 'ringing') expected.session.hasRung = false;
  checkDisplayed(simulation);
  simulation.ringCountSinceRefill = 0;
}

/** Runs one of the launch methods. Resolves to whether the process survived. */
export async function runLaunch(simulation: Simulation, operation: Operation): Promise<boolean> {
  ensureProcess(simulation);
  const outcome = await injectKill(simulation, () => simulation.process.run(operation));
  if (outcome === 'resolved') completeRun(simulation);
  return outcome === 'resolved';
}

/** Brings the UI to the foreground, starting again after each kill. */
export async function openApp(simulation: Simulation): Promise<void> {
  const { lifecycle } = simulation.phone;
  while (!(simulation.process.isAlive && simulation.isOpened && lifecycle.isInForeground())) {
    await runLaunch(simulation, async (services) => {
      lifecycle.setInForeground(true);
      if (!simulation.isOpened) await services.open();
      simulation.isOpened = true;
    });
  }
}

interface Command {
  operation: Operation;
  /** Matches the durable write that commits the command. */
  commitPattern: RegExp;
  /** The expectations once it is committed. */
  getExpectations(previous: Expectations): Expectations;
}

/** Runs a user's command. What it committed must hold from then on, even if it was then killed. */
export async function runCommand(simulation: Simulation, command: Command): Promise<Outcome> {
  const { process, expected: previous } = simulation;
  const outcome = await injectKill(simulation, () => process.run(command.operation));
  const isCommitted = process.durableWrites.some((write) => command.commitPattern.test(write));
  const next = command.getExpectations(previous);
  simulation.trace.push(`  ${outcome}, ${isCommitted ? 'committed' : 'not committed'}`);
  if (isCommitted) simulation.expected = next;
  if (outcome === 'killed') simulation.interrupted.push(previous, next);
  if (outcome === 'resolved' && isCommitted) completeRun(simulation);
  return outcome;
}
