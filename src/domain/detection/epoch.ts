import { type Instant, SECOND_MS } from '../time/units';

export const EPOCH_MS = 30 * SECOND_MS;

export const SENSITIVITIES = ['low', 'normal', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

/** Acceleration in g, gravity included. */
export interface MotionSample {
  timestampMs: Instant;
  x: number;
  y: number;
  z: number;
}

export interface EpochMeasurement {
  startedAt: Instant;
  /** The largest mean deviation among the epoch's 2 s windows, in g, rounded to 0.00001. */
  activity: number;
  twitchCount: number;
}

/**
 * 30 s of measured motion, on a grid that starts at the session's start. An unknown epoch has no
 * record: any time that no epoch covers is unknown.
 */
export interface Epoch extends EpochMeasurement {
  /** A still epoch at or after the session's onset counts as sleep. */
  isStill: boolean;
}
