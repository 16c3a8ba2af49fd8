import { createFakeDevice } from '../fakes/fake-device';
import { createManualClock } from '../fakes/manual-clock';
import { createAcceleratedClock } from './accelerated-clock';

function createClocks(initialSpeed) {
  const realClock = createManualClock(0);
  const store = createFakeDevice().journal;
  const settings = { speed: initialSpeed };

  function launchClock() {
    realClock.clearTimers();
    const initialNow = realClock.getNow();
    return createAcceleratedClock({ realClock, store, initialNow, getSpeed: () => settings.speed });
  }

  function advanceRealTime(durationMs) {
    const limitAt = realClock.getNow() + durationMs;
    while (realClock.runNextTimer(limitAt));
  }

  return { clock: launchClock(), settings, launchClock, advanceRealTime };
}

test.each([0, 1, 60])('at speed %d, one real second is that many seconds', (speed) => {
  const { clock, advanceRealTime } = createClocks(speed);

  advanceRealTime(1000);

  expect(clock.getNow()).toBe(speed * 1000);
});

test('timers within one tick each read their own due time', () => {
  const { clock, advanceRealTime } = createClocks(600);
  const readings = [];
  clock.setTimer(() => readings.push(clock.getNow()), 2000);
  clock.setTimer(() => readings.push(clock.getNow()), 1000);

  advanceRealTime(50);

  expect(readings).toEqual([1000, 2000]);
});

test('a timer that lowers the speed ends the accelerated tick', () => {
  const { clock, settings, advanceRealTime } = createClocks(600);
  clock.setTimer(() => (settings.speed = 1), 1000);

  advanceRealTime(50);

  expect(clock.getNow()).toBe(1000);
});

test('a reload continues from the accelerated time', () => {
  const { settings, launchClock, advanceRealTime } = createClocks(60);
  advanceRealTime(1000);
  settings.speed = 1;
  advanceRealTime(500);

  expect(launchClock().getNow()).toBe(60_500);
});

test('a reload leaves a frozen clock where it was advanced to', () => {
  const { clock, launchClock, advanceRealTime } = createClocks(0);
  clock.advance(5000);
  advanceRealTime(1000);

  expect(launchClock().getNow()).toBe(5000);
});
