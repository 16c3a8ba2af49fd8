import type { Instant } from '../../src/domain/time/units';
import type { Clock } from '../../src/ports/clock';

export interface ManualClock extends Clock {
  /** Moves to the earliest timer due by `limitAt` and runs it. Without one, moves to `limitAt` and returns false. */
  runNextTimer(limitAt: Instant): boolean;
  /** Moves the time without running timers, as while the process is suspended. */
  setNow(now: Instant): void;
  clearTimers(): void;
}

export function createManualClock(initialNow: Instant): ManualClock {
  let now = initialNow;
  const timers = new Set<{ dueAt: Instant; callback: () => void }>();

  return {
    getNow: () => now,
    setTimer(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    runNextTimer(limitAt) {
      let earliest;
      for (const timer of timers) {
        if (timer.dueAt <= limitAt && timer.dueAt < (earliest?.dueAt ?? Infinity)) earliest = timer;
      }
      now = Math.max(now, earliest?.dueAt ?? limitAt);
      if (!earliest) return false;
      timers.delete(earliest);
      earliest.callback();
      return true;
    },
    setNow: (instant) => void (now = instant),
    clearTimers: () => timers.clear(),
  };
}
