import { createSampleRandom } from '../../dev/sample-data/sample-random';
import { createTestPhone } from '../test-phone';
import * as dataSteps from './data-steps';
import { checkInvariants, checkSavedSessions } from './invariants';
import * as phoneSteps from './phone-steps';
import { openApp } from './run-app';
import * as sessionSteps from './session-steps';
import { startSimulatedProcess } from './simulated-process';
import type { Simulation } from './simulation';

type Step = (simulation: Simulation) => Promise<void>;

const STEP_COUNT = 30;
const STEP_WEIGHTS: [Step, number][] = [
  [sessionSteps.startSession, 8],
  [sessionSteps.restartDetection, 2],
  [sessionSteps.endSession, 1],
  [sessionSteps.cancelSession, 1],
  [sessionSteps.answerRing, 10],
  [dataSteps.saveAlarm, 6],
  [dataSteps.editAlarm, 5],
  [dataSteps.changeSoundSettings, 2],
  [dataSteps.exportBackup, 2],
  [dataSteps.restoreBackup, 3],
  [dataSteps.deleteAllData, 1],
  [phoneSteps.waitMinutes, 10],
  [phoneSteps.waitForRing, 9],
  [phoneSteps.waitDays, 2],
  [phoneSteps.changeMotion, 5],
  [phoneSteps.changeWriteFailures, 3],
  [phoneSteps.changeTimeZone, 2],
  [phoneSteps.leaveApp, 2],
  [phoneSteps.killApp, 2],
  [phoneSteps.rebootPhone, 1],
  [phoneSteps.runBackgroundTask, 3],
  [openApp, 2],
];
const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array<Step>(weight).fill(step));

/** Each is shortly before a daylight saving change in one of the zones, except for June. */
const START_DATES = ['2027-03-13', '2027-03-27', '2027-06-07', '2027-10-30', '2027-11-06'];

function createSimulation(seed: number, setTimeZone: (timeZone: string) => void): Simulation {
  // Consecutive seeds give a linear congruential generator similar first values.
  const random = createSampleRandom(Math.imul(seed, 0x9e3779b1) >>> 0);
  setTimeZone(random.drawItem(phoneSteps.TIME_ZONES));
  const platform = seed % 2 === 0 ? 'ios' : 'android';
  const startDate = random.drawItem(START_DATES);
  const phone = createTestPhone({
    platform,
    now: `${startDate}T${random.drawItem(['13:00:07', '23:40:00'])}`,
  });
  Object.assign(phone.motionSensor, { sampleIntervalMs: 1000, batchIntervalMs: 4000 });
  return {
    phone,
    random,
    setTimeZone,
    process: startSimulatedProcess(phone),
    isOpened: false,
    // Android always sends them. Without them only the repeating triggers remain, and one of those
    // that crosses a skipped hour stays an hour late, so March keeps the events.
    hasDeliveryEvents:
      platform === 'android' && (startDate.includes('-03-') || random.drawBoolean(0.5)),
    expected: { alarms: [], session: null, savedSessionIds: [] },
    interrupted: [],
    isZoneUnseen: false,
    backup: null,
    checkedAt: phone.clock.getNow(),
    checkedDeliveryCount: 0,
    ringCountSinceRefill: 0,
    labelCount: 0,
    trace: [],
  };
}

/** Lets every session and ring finish with the app dead, then compares History. */
async function finishSequence(simulation: Simulation): Promise<void> {
  simulation.phone.sqlite.failingWriteCount = 0;
  do {
    await phoneSteps.killApp(simulation);
    await phoneSteps.waitDays(simulation);
    await openApp(simulation);
  } while (simulation.expected.session);
  checkSavedSessions(simulation);
}

/**
 * Drives the real services and SQLite through the random steps of `seed`: even seeds on iOS, odd
 * ones on Android. Resolves to a report of the first violation, or to null.
 */
export async function runSequence(
  seed: number,
  setTimeZone: (timeZone: string) => void,
): Promise<string | null> {
  const simulation = createSimulation(seed, setTimeZone);
  const { phone, random, trace } = simulation;
  try {
    for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
      const step = stepIndex < STEP_COUNT ? random.drawItem(WEIGHTED_STEPS) : finishSequence;
      trace.push(`${new Date(phone.clock.getNow()).toISOString()} ${step.name}`);
      await step(simulation);
      checkInvariants(simulation);
    }
    return null;
  } catch (error) {
    return [
      `Seed ${seed} (${phone.scheduler.platform}): ${(error as Error).message}`,
      ...trace,
    ].join('\n');
  } finally {
    phone.database.close();
  }
}
