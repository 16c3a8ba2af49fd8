import type { InsightSession, Metric } from './insight-session';

/** No mean is reported for fewer sessions than this. */
export const MIN_SESSION_COUNT = 3;

export interface Average {
  /** Null while `sessionCount` is under `MIN_SESSION_COUNT`. */
  mean: number | null;
  /** The sessions that have a value for the metric. */
  sessionCount: number;
}

export function listValues(sessions: readonly InsightSession[], metric: Metric): number[] {
  return sessions.map((session) => session[metric]).filter((value) => value !== null);
}

export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function computeMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = Float64Array.from(values).sort();
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)]! + sortedValues[Math.ceil(middleIndex)]!) / 2;
}

export function createAverage(sum: number, sessionCount: number): Average {
  return { mean: sessionCount < MIN_SESSION_COUNT ? null : sum / sessionCount, sessionCount };
}

export function averageValues(values: readonly number[]): Average {
  return createAverage(computeSum(values), values.length);
}

/** Skips the sessions whose `metric` is null. */
export function computeAverage(sessions: readonly InsightSession[], metric: Metric): Average {
  return averageValues(listValues(sessions, metric));
}

/** The averages of one metric in a group of sessions and in the group it is compared with. */
export interface Comparison {
  subject: Average;
  baseline: Average;
}

/** The subject's mean minus the baseline's, or null unless both exist. */
export function getDifference({ subject, baseline }: Comparison): number | null {
  return subject.mean === null || baseline.mean === null ? null : subject.mean - baseline.mean;
}

/** The session count that limits a comparison. */
export function getSmallerSessionCount({ subject, baseline }: Comparison): number {
  return Math.min(subject.sessionCount, baseline.sessionCount);
}

/** Groups `items` under each of their keys, preserving their order. */
export function groupByKeys<Item, Key>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly Key[],
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
