import type { Instant } from '../../src/domain/time/units';
import type { Clock } from '../../src/ports/clock';
import type { TextStore } from '../../src/ports/text-store';
import { createManualClock } from '../fakes/manual-clock';

const TICK_INTERVAL_MS = 50;
/** A busy processor slows the clock down, instead of making it skip screens. */
const MAX_ACCELERATED_TICK_MS = 250;

export interface AcceleratedClock extends Clock {
  /** Runs the timers of the next `durationMs` at once. */
  advance(durationMs: number): void;
}

interface AcceleratedClockOptions {
  realClock: Clock;
  /** Keeps the time across a reload, so that it never falls behind the stored sessions. */
  store: TextStore;
  /** The time at the first launch. */
  initialNow: Instant;
  /** App time per real time; 0 freezes the clock. */
  getSpeed(): number;
}

interface Reading {
  now: Instant;
  realNow: Instant;
}

/** At any speed, timers run in order and each one reads its own due time or later. */
export function createAcceleratedClock({
  realClock,
  store,
  initialNow,
  getSpeed,
}: AcceleratedClockOptions): AcceleratedClock {
  let lastRealNow = realClock.getNow();
  const clock = createManualClock(restoreNow());

  function restoreNow(): Instant {
    const text = store.read();
    if (text === null) return initialNow;
    const { now, realNow }: Reading = JSON.parse(text);
    return getSpeed() === 0 ? now : now + Math.max(0, lastRealNow - realNow);
  }

  function saveReading(): void {
    const reading: Reading = { now: clock.getNow(), realNow: realClock.getNow() };
    store.write(JSON.stringify(reading));
  }

  function takeRealElapsedMs(): number {
    const previousRealNow = lastRealNow;
    lastRealNow = realClock.getNow();
    return Math.max(0, lastRealNow - previousRealNow);
  }

  /** At normal speed the time also passes between ticks, as long tasks expect. */
  function syncNow(): Instant {
    if (getSpeed() === 1) clock.setNow(clock.getNow() + takeRealElapsedMs());
    return clock.getNow();
  }

  function runTick(): void {
    realClock.setTimer(runTick, TICK_INTERVAL_MS);
    const speed = getSpeed();
    const limitAt = syncNow() + Math.min(takeRealElapsedMs(), MAX_ACCELERATED_TICK_MS) * speed;
    // A timer can change the speed: the rest of the tick must not skip the start of an alarm.
    while (getSpeed() === speed && clock.runNextTimer(limitAt));
    if (speed > 1) saveReading();
  }
  realClock.setTimer(runTick, TICK_INTERVAL_MS);

  return {
    getNow: syncNow,
    setTimer(callback, delayMs) {
      syncNow();
      return clock.setTimer(callback, delayMs);
    },
    advance(durationMs) {
      const limitAt = syncNow() + durationMs;
      while (clock.runNextTimer(limitAt));
      saveReading();
    },
  };
}
