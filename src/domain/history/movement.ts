import { type Epoch, EPOCH_MS } from '../detection/epoch';
import type { CompletedSession } from '../sessions/session';
import { type Instant, MINUTE_MS } from '../time/units';

const MIN_AWAKENING_MS = 3 * MINUTE_MS;

export interface Interval {
  startedAt: Instant;
  endedAt: Instant;
}

export interface MovementBin extends Interval {
  /** The mean activity of the bin's epochs in g, or null if it has none. */
  meanActivity: number | null;
  /** The summed activity of the moving epochs. A mean would hide one turn in a long bin. */
  movingActivity: number;
  movingMin: number;
}

type TimeInBed = Pick<CompletedSession, 'startedAt' | 'onsetAt' | 'wokeAt'>;

/**
 * Divides the time in bed into at most `maxBinCount` bins of a whole number of epochs. A remainder
 * of under half a bin joins the last one.
 */
export function binMovement(
  { startedAt, wokeAt }: TimeInBed,
  epochs: readonly Epoch[],
  maxBinCount: number,
): MovementBin[] {
  if (wokeAt <= startedAt) return [];
  const binMs = Math.ceil((wokeAt - startedAt) / maxBinCount / EPOCH_MS) * EPOCH_MS;
  const lastIndex = Math.max(0, Math.round((wokeAt - startedAt) / binMs) - 1);
  const epochsByBin = Array.from({ length: lastIndex + 1 }, (): Epoch[] => []);
  for (const epoch of selectEpochs(epochs, startedAt, wokeAt)) {
    const index = Math.floor((epoch.startedAt - startedAt) / binMs);
    epochsByBin[Math.min(index, lastIndex)]?.push(epoch);
  }
  return epochsByBin.map((binEpochs, index) => {
    const movingEpochs = binEpochs.filter((epoch) => !epoch.isStill);
    return {
      startedAt: startedAt + index * binMs,
      endedAt: index === lastIndex ? wokeAt : startedAt + (index + 1) * binMs,
      meanActivity: binEpochs.length === 0 ? null : sumActivity(binEpochs) / binEpochs.length,
      movingActivity: sumActivity(movingEpochs),
      movingMin: (movingEpochs.length * EPOCH_MS) / MINUTE_MS,
    };
  });
}

/** The time in bed that no epoch covers, except the partial epoch at either end. */
export function findUnknownIntervals(
  { startedAt, wokeAt }: TimeInBed,
  epochs: readonly Epoch[],
): Interval[] {
  const intervals: Interval[] = [];
  let coveredUntilAt = startedAt;
  for (const epoch of selectEpochs(epochs, startedAt, wokeAt)) {
    intervals.push({ startedAt: coveredUntilAt, endedAt: epoch.startedAt });
    coveredUntilAt = epoch.startedAt + EPOCH_MS;
  }
  intervals.push({ startedAt: coveredUntilAt, endedAt: wokeAt });
  return intervals.filter((interval) => getDurationMs(interval) >= EPOCH_MS);
}

/**
 * Runs of 3 min or more of movement after onset. Unknown time ends a run. Movement that no sleep
 * follows is the final waking, not an awakening.
 */
export function findAwakenings(
  { onsetAt, wokeAt }: TimeInBed,
  epochs: readonly Epoch[],
): Interval[] {
  if (onsetAt === null) return [];
  const runs: Interval[] = [];
  let lastStillAt = onsetAt;
  for (const { startedAt, isStill } of selectEpochs(epochs, onsetAt, wokeAt)) {
    const lastRun = runs[runs.length - 1];
    if (isStill) lastStillAt = startedAt;
    else if (lastRun?.endedAt === startedAt) lastRun.endedAt += EPOCH_MS;
    else runs.push({ startedAt, endedAt: startedAt + EPOCH_MS });
  }
  return runs.filter((run) => getDurationMs(run) >= MIN_AWAKENING_MS && run.endedAt <= lastStillAt);
}

export function sumDurationMin(intervals: readonly Interval[]): number {
  return intervals.reduce((sumMs, interval) => sumMs + getDurationMs(interval), 0) / MINUTE_MS;
}

function getDurationMs({ startedAt, endedAt }: Interval): number {
  return endedAt - startedAt;
}

/** A corrected session keeps the epochs outside its times, so that the correction can be undone. */
function selectEpochs(epochs: readonly Epoch[], fromAt: Instant, toAt: Instant): Epoch[] {
  return epochs.filter(({ startedAt }) => startedAt >= fromAt && startedAt < toAt);
}

function sumActivity(epochs: readonly Epoch[]): number {
  return epochs.reduce((sum, epoch) => sum + epoch.activity, 0);
}
