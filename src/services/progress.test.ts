import { createManualClock } from '../../dev/fakes/manual-clock';
import { runIncrementally } from './progress';

/** A task of four steps, each of which takes `stepMs`. */
function* createTask(clock, stepMs) {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    clock.setNow(clock.getNow() + stepMs);
    yield progress;
  }
  return 'result';
}

function createClock() {
  return { ...createManualClock(0), setTimer: jest.fn((callback) => callback()) };
}

test('a short task finishes without a timer', async () => {
  const clock = createClock();
  await expect(runIncrementally(createTask(clock, 12), clock)).resolves.toBe('result');
  expect(clock.setTimer).not.toHaveBeenCalled();
});

test('a long task returns to the event loop every 50 ms', async () => {
  const clock = createClock();
  await runIncrementally(createTask(clock, 25), clock);
  expect(clock.setTimer).toHaveBeenCalledTimes(2);
});

test('a long task reports its progress every 50 ms', async () => {
  const clock = createClock();
  const onProgress = jest.fn();
  await runIncrementally(createTask(clock, 25), clock, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1]);
});
