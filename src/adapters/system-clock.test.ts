import { systemClock } from './system-clock';

jest.useFakeTimers();

test('a timer fires after its delay', () => {
  const expectedAt = systemClock.getNow() + 500;
  let firedAt;
  systemClock.setTimer(() => (firedAt = systemClock.getNow()), 500);

  jest.runAllTimers();

  expect(firedAt).toBe(expectedAt);
});

test('a cancelled timer does not fire', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setTimer(callback, 500);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
