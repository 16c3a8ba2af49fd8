import { type Epoch, EPOCH_MS } from '../detection/epoch';
import type { Instant } from '../time/units';

/** Fixed by the backup format, and equal to the precision of a stored activity. */
const ACTIVITY_UNITS_PER_G = 100_000;

/** Consecutive epochs, as three integer arrays of equal length. */
export interface EpochRun {
  startedAt: Instant;
  /** In units of 0.00001 g. */
  activity: number[];
  twitchCount: number[];
  /** 0 or 1. */
  isStill: number[];
}

/** `epochs` are ordered oldest first. Each gap starts a new run. */
export function encodeEpochs(epochs: readonly Epoch[]): EpochRun[] {
  const runs: EpochRun[] = [];
  let run: EpochRun | undefined;
  for (const { startedAt, activity, twitchCount, isStill } of epochs) {
    if (!run || startedAt !== run.startedAt + run.activity.length * EPOCH_MS) {
      run = { startedAt, activity: [], twitchCount: [], isStill: [] };
      runs.push(run);
    }
    run.activity.push(Math.round(activity * ACTIVITY_UNITS_PER_G));
    run.twitchCount.push(twitchCount);
    run.isStill.push(Number(isStill));
  }
  return runs;
}

export function decodeEpochs(runs: readonly EpochRun[]): Epoch[] {
  return runs.flatMap((run) =>
    run.activity.map((activity, index) => ({
      startedAt: run.startedAt + index * EPOCH_MS,
      activity: activity / ACTIVITY_UNITS_PER_G,
      twitchCount: run.twitchCount[index] ?? 0,
      isStill: run.isStill[index] === 1,
    })),
  );
}

/** Uses plain loops, because a schema call for each of millions of values is too slow. */
export function isEpochRunArray(value: unknown): value is EpochRun[] {
  return Array.isArray(value) && value.every(isEpochRun);
}

function isEpochRun(run: Partial<Record<keyof EpochRun, unknown>> | null): boolean {
  if (!run || !Number.isFinite(run.startedAt) || !Array.isArray(run.activity)) return false;
  const { length } = run.activity;
  return (
    isIntegerArray(run.activity, length, Number.MAX_SAFE_INTEGER) &&
    isIntegerArray(run.twitchCount, length, Number.MAX_SAFE_INTEGER) &&
    isIntegerArray(run.isStill, length, 1)
  );
}

function isIntegerArray(values: unknown, length: number, maxValue: number): boolean {
  if (!Array.isArray(values) || values.length !== length) return false;
  for (let index = 0; index < length; index += 1) {
    const value = values[index];
    if (typeof value !== 'number' || value % 1 !== 0 || value < 0 || value > maxValue) return false;
  }
  return true;
}
