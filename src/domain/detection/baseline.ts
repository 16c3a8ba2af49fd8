import type { Instant } from '../time/units';
import { EPOCH_MS, type EpochMeasurement, type Sensitivity } from './epoch';

const BASELINE_EPOCH_COUNT = 20;
const BASELINE_QUANTILE = 0.2;
const MIN_BASELINE_G = 0.002;
/** Above the resting noise of phones, so that continuous movement cannot become the baseline. */
const MAX_BASELINE_G = 0.01;

const STILLNESS_FACTORS: Record<Sensitivity, number> = { high: 1.5, normal: 2, low: 3 };

/** The known epochs among the `epochCount` that end at `endedAt`. `epochs` is oldest first. */
export function getRecentEpochs<Item extends EpochMeasurement>(
  epochs: readonly Item[],
  endedAt: Instant,
  epochCount: number,
): Item[] {
  const earliestAt = endedAt - epochCount * EPOCH_MS;
  return epochs.slice(-epochCount).filter((epoch) => epoch.startedAt >= earliestAt);
}

/** The sensor's resting noise in g, as of the epoch that ends at `endedAt`. */
export function getBaseline(epochs: readonly EpochMeasurement[], endedAt: Instant): number {
  const activities = getRecentEpochs(epochs, endedAt, BASELINE_EPOCH_COUNT)
    .map((epoch) => epoch.activity)
    .sort((first, second) => first - second);
  if (activities.length === 0) return MAX_BASELINE_G;
  const rank = (activities.length - 1) * BASELINE_QUANTILE;
  const lower = activities[Math.floor(rank)]!;
  const upper = activities[Math.ceil(rank)]!;
  const quantile = lower + (upper - lower) * (rank % 1);
  return Math.min(MAX_BASELINE_G, Math.max(MIN_BASELINE_G, quantile));
}

export function isStillActivity(
  activity: number,
  baseline: number,
  sensitivity: Sensitivity,
): boolean {
  return activity < baseline * STILLNESS_FACTORS[sensitivity];
}
