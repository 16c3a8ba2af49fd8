import type { MotionSample } from '../../src/domain/detection/epoch';
import { type Instant, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { createOscillation } from '../fakes/motion-sources';

/** The amplitude of the motion in g, `elapsedMs` after lying down; null delivers no sample. */
type MotionScenario = (elapsedMs: number) => number | null;

const RESTING_G = 0.0015;
const TURN_G = 0.06;
const SETTLING_MS = 4 * MINUTE_MS;

const MOTION_SCENARIOS = {
  /** Settles for 4 min, then sleeps and turns over every 23 min. */
  fallsAsleep: (elapsedMs) =>
    elapsedMs < SETTLING_MS
      ? getFidgeting(elapsedMs) * (1 - (0.7 * elapsedMs) / SETTLING_MS)
      : getSleepMotion(elapsedMs),
  /** Settles for 12 min, then is awake for 6 min of every 100. */
  brokenSleep: (elapsedMs) =>
    elapsedMs < 3 * SETTLING_MS || isInEpisode(elapsedMs, 100 * MINUTE_MS, 6 * MINUTE_MS)
      ? getFidgeting(elapsedMs)
      : getSleepMotion(elapsedMs),
  moving: getFidgeting,
  still: () => RESTING_G,
  /** Lies still for 28 s and then turns over, as the placement test asks. */
  turnsOver: (elapsedMs) =>
    isInEpisode(elapsedMs, 32 * SECOND_MS, 4 * SECOND_MS) ? TURN_G / 4 : RESTING_G,
  noSamples: () => null,
} satisfies Record<string, MotionScenario>;

export type MotionScenarioId = keyof typeof MOTION_SCENARIOS;

export function generateSample(
  scenarioId: MotionScenarioId,
  startedAt: Instant,
  timestampMs: Instant,
): MotionSample | null {
  const amplitude = MOTION_SCENARIOS[scenarioId](timestampMs - startedAt);
  return amplitude === null ? null : createOscillation(amplitude)(timestampMs);
}

/** Uneven bursts, a few seconds apart, whose strength also drifts over minutes. */
function getFidgeting(elapsedMs: number): number {
  const burst = Math.abs(Math.sin(elapsedMs / 1300) * Math.sin(elapsedMs / 3700));
  const drift = 1 + 0.4 * Math.sin(elapsedMs / 17_000);
  return 0.01 + 0.14 * burst * drift;
}

function getSleepMotion(elapsedMs: number): number {
  return isInEpisode(elapsedMs, 23 * MINUTE_MS, 6 * SECOND_MS) ? TURN_G : RESTING_G;
}

/** Whether `elapsedMs` lies in the last `durationMs` of a period of `periodMs`. */
function isInEpisode(elapsedMs: number, periodMs: number, durationMs: number): boolean {
  return elapsedMs % periodMs >= periodMs - durationMs;
}
