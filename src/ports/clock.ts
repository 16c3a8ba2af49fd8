import type { Instant } from '../domain/time/units';

export interface Clock {
  getNow(): Instant;
  /** Calls `callback` once, after `delayMs` or later. Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}
