import type { Clock } from '../ports/clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
