import { createOscillation, MOVING, NO_SAMPLES, STILL } from '../../dev/fakes/motion-sources';
import { createTestPhone } from '../../test/test-phone';
import {
  CUE_MS,
  getPlacementSchedule,
  PLACEMENT_TEST_MS,
} from '../domain/placement/placement-schedule';
import { SECOND_MS } from '../domain/time/units';

const { still, turning } = getPlacementSchedule(0);

/** Starts a test in which the phone moves from `movingFromMs` until `movingUntilMs`. */
async function startTest({ movingFromMs = 0, movingUntilMs = 0, source = MOVING } = {}) {
  const phone = createTestPhone();
  const services = await phone.launch();
  const startedAt = phone.clock.getNow();
  phone.motionSensor.source = (timestampMs) => {
    const elapsedMs = timestampMs - startedAt;
    return (elapsedMs >= movingFromMs && elapsedMs < movingUntilMs ? source : STILL)(timestampMs);
  };
  const updates = [];
  const cancelTest = services.placement.startTest((progress) => updates.push(progress));
  return { phone, services, updates, cancelTest, getResult: () => updates.at(-1).result };
}

/** Starts a test and lets an alarm ring `ringDelayMs` into it. */
async function startTestBeforeAlarm(ringDelayMs) {
  const phone = createTestPhone({ now: Date.parse('2027-01-12T07:00') - ringDelayMs });
  const services = await phone.launch();
  const draft = { hour: 7, minute: 0, date: null, repeatDays: [], label: null, soundId: null };
  await services.alarms.save(draft);
  const onProgress = jest.fn();
  services.placement.startTest(onProgress);
  await phone.advance(ringDelayMs);
  return { phone, onProgress };
}

test('the phases follow in order', async () => {
  const { phone, updates } = await startTest();

  await phone.advance(PLACEMENT_TEST_MS);

  expect(updates.map(({ status, phase }) => phase?.name ?? status)).toEqual([
    'preparing',
    'still',
    'turning',
    'finished',
  ]);
});

test('a turn one second after the cue is felt', async () => {
  const movingFromMs = turning.startedAt + SECOND_MS;
  const { phone, getResult } = await startTest({
    movingFromMs,
    movingUntilMs: movingFromMs + 2 * SECOND_MS,
    source: createOscillation(0.02),
  });

  await phone.advance(PLACEMENT_TEST_MS);

  expect(getResult()).toMatchObject({ outcome: 'felt', sensitivity: 'normal' });
});

test("the cue's own vibration is not felt as a turn", async () => {
  const { phone, getResult } = await startTest({
    movingFromMs: turning.startedAt,
    movingUntilMs: turning.startedAt + CUE_MS + 400,
  });

  await phone.advance(PLACEMENT_TEST_MS);

  expect(getResult().outcome).toBe('notFelt');
});

test('putting the phone down is not measured', async () => {
  const { phone, getResult } = await startTest({ movingUntilMs: still.startedAt });

  await phone.advance(PLACEMENT_TEST_MS);

  expect(getResult().activity.still).toBeLessThan(0.002);
});

test('a sensor that delivers nothing is reported', async () => {
  const { phone, getResult } = await startTest({ movingUntilMs: Infinity, source: NO_SAMPLES });

  await phone.advance(PLACEMENT_TEST_MS);

  expect(getResult().outcome).toBe('noSamples');
});

test.each([
  ['before the turn', turning.startedAt - 1, false],
  ['at the turn', turning.startedAt, true],
  ['while the turn is measured', turning.measuredFromAt, false],
  ['at the end', PLACEMENT_TEST_MS, true],
  ['after the end', PLACEMENT_TEST_MS + CUE_MS, false],
])('%s (%d ms), the vibration is %s', async (_, elapsedMs, isVibrating) => {
  const { phone } = await startTest();

  await phone.advance(elapsedMs);

  expect(phone.player.isVibrating).toBe(isVibrating);
});

test('the screen stays awake only while the test runs', async () => {
  const { phone } = await startTest();
  expect(phone.display.mode).toBe('awake');

  await phone.advance(PLACEMENT_TEST_MS);

  expect(phone.display.mode).toBe('normal');
});

test('cancelling releases the sensor and reports nothing more', async () => {
  const { phone, updates, cancelTest } = await startTest();

  cancelTest();
  await phone.advance(PLACEMENT_TEST_MS);

  expect(phone.motionSensor.getSubscriberCount()).toBe(0);
  expect(updates).toHaveLength(1);
});

test('leaving the app interrupts the test', async () => {
  const { phone, getResult } = await startTest();

  phone.lifecycle.setInForeground(false);
  await phone.advance(PLACEMENT_TEST_MS);

  expect(getResult().outcome).toBe('interrupted');
});

test('a ringing alarm interrupts the test', async () => {
  const { onProgress } = await startTestBeforeAlarm(10 * SECOND_MS);

  expect(onProgress).toHaveBeenLastCalledWith({
    status: 'finished',
    result: { outcome: 'interrupted' },
  });
});

test('an alarm that starts during the cue keeps its vibration and its screen', async () => {
  const { phone } = await startTestBeforeAlarm(turning.startedAt + CUE_MS - 100);

  await phone.advance(100);

  expect(phone.player.isVibrating).toBe(true);
  expect(phone.display.mode).toBe('awake');
});
