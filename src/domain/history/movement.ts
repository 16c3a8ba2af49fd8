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
  activity: number | null;
  movingMin: number;
}

type TimeInBed = Pick<CompletedSession, 'startedAt' | 'onsetAt' | 'wokeAt'>;

/** Divides the time in bed into at most `maxBinCount` bins of a whole number of epochs. */
export function binMovement(
  { startedAt, wokeAt }: TimeInBed,
  epochs: readonly Epoch[],
  maxBinCount: number,
): MovementBin[] {
  const binMs = Math.ceil((wokeAt - startedAt) / maxBinCount / EPOCH_MS) * EPOCH_MS;
  const binCount = wokeAt > startedAt ? Math.ceil((wokeAt - startedAt) / binMs) : 0;
  const epochsByBin = Array.from({ length: binCount }, (): Epoch[] => []);
  for (const epoch of selectEpochs(epochs, startedAt, wokeAt)) {
    epochsByBin[Math.floor((epoch.startedAt - startedAt) / binMs)]?.push(epoch);
  }
  return epochsByBin.map((binEpochs, index) => ({
    startedAt: startedAt + index * binMs,
    endedAt: Math.min(wokeAt, startedAt + (index + 1) * binMs),
    activity: getMeanActivity(binEpochs),
    movingMin: (binEpochs.filter((epoch) => !epoch.isStill).length * EPOCH_MS) / MINUTE_MS,
  }));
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

function getMeanActivity(epochs: readonly Epoch[]): number | null {
  if (epochs.length === 0) return null;
  return epochs.reduce((sum, epoch) => sum + epoch.activity, 0) / epochs.length;
}
