import type { Mood } from '../sessions/session';
import { MINUTE_MS } from '../time/units';
import type { InsightSession } from './insight-session';
import { computeMean, groupByKeys, MIN_SESSION_COUNT } from './statistics';

const MIN_COMPLETED_PERCENT = 80;

export type DurationNap = Pick<
  InsightSession,
  'source' | 'startedAt' | 'onsetAt' | 'wokeAt' | 'plannedSleepMin' | 'mood'
>;

type RatedNap = DurationNap & { plannedSleepMin: number; mood: Mood };

export interface DurationBucket {
  plannedSleepMin: number;
  meanMood: number;
  napCount: number;
}

export interface NapDurations {
  /** Shortest first, including those with too few naps to be the best. */
  buckets: DurationBucket[];
  bestBucket: DurationBucket | null;
  /** Rated naps that ran under 80% of their planned time. They are in no bucket. */
  excludedNapCount: number;
}

/** Ignores naps without a mood or without a planned duration. */
export function compareNapDurations(naps: readonly DurationNap[]): NapDurations {
  const ratedNaps = naps.filter(isRated);
  const includedNaps = ratedNaps.filter(hasRunAsPlanned);
  const buckets = [...groupByKeys(includedNaps, (nap) => [nap.plannedSleepMin])]
    .map(([plannedSleepMin, group]) => ({
      plannedSleepMin,
      meanMood: computeMean(group.map((nap) => nap.mood)),
      napCount: group.length,
    }))
    .sort((first, second) => first.plannedSleepMin - second.plannedSleepMin);
  // The sort is stable, so a tie goes to the shorter duration.
  const [bestBucket = null] = buckets
    .filter(hasEnoughNaps)
    .sort((first, second) => second.meanMood - first.meanMood);
  return { buckets, bestBucket, excludedNapCount: ratedNaps.length - includedNaps.length };
}

export function hasEnoughNaps({ napCount }: DurationBucket): boolean {
  return napCount >= MIN_SESSION_COUNT;
}

function isRated(nap: DurationNap): nap is RatedNap {
  return nap.mood !== null && nap.plannedSleepMin !== null;
}

function hasRunAsPlanned({
  source,
  startedAt,
  onsetAt,
  wokeAt,
  plannedSleepMin,
}: RatedNap): boolean {
  const countdownStartedAt = source === 'timer' ? startedAt : onsetAt;
  if (countdownStartedAt === null) return false;
  return (wokeAt - countdownStartedAt) * 100 >= plannedSleepMin * MINUTE_MS * MIN_COMPLETED_PERCENT;
}
