import { createSampleRandom, type SampleRandom } from '../../dev/sample-data/sample-random';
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
/** Steps that often follow another, so that sequences reach the later states of a session. */
const LIKELY_SUCCESSORS = new Map<Step, Step[]>([
  [sessionSteps.startSession, [phoneSteps.sleepThenStir, phoneSteps.waitForRing]],
  [
    phoneSteps.sleepThenStir,
    [phoneSteps.waitMinutes, phoneSteps.waitForRing, sessionSteps.restartDetection],
  ],
  [phoneSteps.waitMinutes, [phoneSteps.runBackgroundTask, sessionSteps.answerRing]],
  [phoneSteps.waitForRing, [sessionSteps.answerRing]],
  [dataSteps.exportBackup, [dataSteps.deleteAllData]],
  [dataSteps.deleteAllData, [dataSteps.restoreBackup]],
]);
const STEP_WEIGHTS: [Step, number][] = [
  [sessionSteps.startSession, 8],
  [sessionSteps.restartDetection, 2],
  [sessionSteps.endSession, 1],
  [sessionSteps.cancelSession, 1],
  [sessionSteps.answerRing, 4],
  [dataSteps.saveAlarm, 8],
  [dataSteps.editAlarm, 5],
  [dataSteps.changeSoundSettings, 2],
  [dataSteps.exportBackup, 2],
  [dataSteps.restoreBackup, 3],
  [dataSteps.deleteAllData, 1],
  [phoneSteps.waitMinutes, 6],
  [phoneSteps.waitForRing, 9],
  [phoneSteps.sleepThenStir, 2],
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
    isZoneUndetected: false,
    backup: null,
    checkedAt: phone.clock.getNow(),
    checkedDeliveryCount: 0,
    ringCountSinceRefill: 0,
    labelCount: 0,
    trace: [],
  };
}

function drawSteps(random: SampleRandom): Step[] {
  const steps: Step[] = [];
  while (steps.length < STEP_COUNT) {
    const successors = LIKELY_SUCCESSORS.get(steps.at(-1));
    steps.push(
      random.drawItem(successors && random.drawBoolean(0.6) ? successors : WEIGHTED_STEPS),
    );
  }
  return steps;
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
    for (const step of [...drawSteps(random), finishSequence]) {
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
