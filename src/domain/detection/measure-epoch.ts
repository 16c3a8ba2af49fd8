import { type Instant, SECOND_MS } from '../time/units';
import { EPOCH_MS, type EpochMeasurement, type MotionSample } from './epoch';

const WINDOW_MS = 2 * SECOND_MS;
const WINDOW_COUNT = EPOCH_MS / WINDOW_MS;
const MIN_SAMPLES_PER_WINDOW = 2;
const MIN_MEASURED_WINDOW_COUNT = 8;
const TWITCH_FACTOR = 6;
const ACTIVITY_STEPS_PER_G = 100_000;

/**
 * Measures the epoch that starts at `startedAt` from its `samples`. `baseline` is that of the
 * previous epoch. Returns null for an unknown epoch: one with too few samples.
 */
export function measureEpoch(
  startedAt: Instant,
  samples: readonly MotionSample[],
  baseline: number,
): EpochMeasurement | null {
  const deviations = getDeviations(samples);
  const twitchIndexes = findTwitchIndexes(deviations, baseline * TWITCH_FACTOR);
  const activity =
    twitchIndexes.size === 0
      ? getActivity(startedAt, samples, deviations)
      : getActivity(
          startedAt,
          samples.filter((_, index) => !twitchIndexes.has(index)),
        );
  return activity === null ? null : { startedAt, activity, twitchCount: twitchIndexes.size };
}

// The loops below use indexes because they run for every sample, and Hermes has no JIT compiler.

/** Each sample's Euclidean distance from the mean of `samples`. */
function getDeviations(samples: readonly MotionSample[]): Float64Array {
  const sampleCount = samples.length;
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const { x, y, z } = samples[index]!;
    sumX += x;
    sumY += y;
    sumZ += z;
  }
  const meanX = sumX / sampleCount;
  const meanY = sumY / sampleCount;
  const meanZ = sumZ / sampleCount;
  const deviations = new Float64Array(sampleCount);
  for (let index = 0; index < sampleCount; index += 1) {
    const { x, y, z } = samples[index]!;
    const deltaX = x - meanX;
    const deltaY = y - meanY;
    const deltaZ = z - meanZ;
    deviations[index] = Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
  }
  return deviations;
}

/** A twitch is a deviation above `threshold` with no neighbor above it. */
function findTwitchIndexes(deviations: Float64Array, threshold: number): Set<number> {
  const twitchIndexes = new Set<number>();
  const sampleCount = deviations.length;
  for (let index = 0; index < sampleCount; index += 1) {
    if (deviations[index]! <= threshold) continue;
    const neighborDeviation = Math.max(deviations[index - 1] ?? 0, deviations[index + 1] ?? 0);
    if (neighborDeviation <= threshold) twitchIndexes.add(index);
  }
  return twitchIndexes;
}

/** The largest mean deviation among the windows, or null when too few windows have samples. */
function getActivity(
  startedAt: Instant,
  samples: readonly MotionSample[],
  deviations = getDeviations(samples),
): number | null {
  const sampleCount = samples.length;
  const windowMeans: number[] = [];
  let index = 0;
  for (let windowNumber = 1; windowNumber <= WINDOW_COUNT; windowNumber += 1) {
    const windowEndedAt = startedAt + windowNumber * WINDOW_MS;
    const firstIndex = index;
    let deviationSum = 0;
    for (; index < sampleCount && samples[index]!.timestampMs < windowEndedAt; index += 1) {
      deviationSum += deviations[index]!;
    }
    const windowSize = index - firstIndex;
    if (windowSize >= MIN_SAMPLES_PER_WINDOW) windowMeans.push(deviationSum / windowSize);
  }
  if (windowMeans.length < MIN_MEASURED_WINDOW_COUNT) return null;
  const activity =
    Math.round(Math.max(...windowMeans) * ACTIVITY_STEPS_PER_G) / ACTIVITY_STEPS_PER_G;
  // A faulty sensor can report NaN, which SQLite would store as null.
  return Number.isFinite(activity) ? activity : null;
}
