import type { Metric } from '../../domain/insights/insight-session';
import type { Comparison } from '../../domain/insights/statistics';
import type { ImpactMetric } from '../../domain/insights/tag-impact';
import type { PeriodDayCount, Trend, TrendMetric } from '../../domain/insights/trends';
import { formatDifference, formatMetric, getShownDifference, roundMetric } from './format-metric';

type ComparedMetric = Exclude<Metric, 'asleepMin'>;

export interface MetricComparison {
  metric: ComparedMetric;
  comparison: Comparison;
}

const CLAUSES: Record<ComparedMetric, (amount: string, isHigher: boolean) => string> = {
  latencyMin: (amount, isHigher) => `You fall asleep ${amount} ${isHigher ? 'later' : 'sooner'}`,
  efficiency: (amount, isHigher) => `Your efficiency is ${amount} ${isHigher ? 'higher' : 'lower'}`,
  mood: (amount, isHigher) => `You rate your mood ${amount} ${isHigher ? 'higher' : 'lower'}`,
};

/** Describes the first metric that differs. `condition` completes the sentence: "after a nap". */
export function describeComparisons(
  comparisons: readonly MetricComparison[],
  condition: string,
): string {
  for (const { metric, comparison } of comparisons) {
    const difference = getShownDifference(metric, comparison);
    if (difference === null || difference === 0) continue;
    const amount = formatMetric(metric, Math.abs(difference));
    return `${CLAUSES[metric](amount, difference > 0)} ${condition}`;
  }
  return `You sleep about the same ${condition}`;
}

/** The words that follow a tag's name. They state an association, never a cause. */
export function describeTagEffect(metric: ImpactMetric, difference: number): string {
  if (roundMetric(metric, difference) === 0) return `goes with your usual ${metric}`;
  if (metric === 'mood') return `goes with a ${difference > 0 ? 'better' : 'lower'} mood`;
  return `goes with ${difference > 0 ? 'higher' : 'lower'} efficiency`;
}

/** Null if either period has too few sessions. */
export function describeChange(
  metric: TrendMetric,
  trend: Trend,
  dayCount: PeriodDayCount,
): string | null {
  const difference = getShownDifference(metric, trend);
  if (difference === null) return null;
  const change = difference === 0 ? 'Same as' : `${formatDifference(metric, difference)} vs`;
  return `${change} prior ${dayCount} days`;
}

/** The spoken summary of a trend line, which must have at least one point. */
export function describeTrendLine(
  metric: TrendMetric,
  { dailyMeans }: Trend,
  dayCount: PeriodDayCount,
): string {
  const means = dailyMeans.map(({ mean }) => mean);
  const [lowest, highest, latest] = [Math.min(...means), Math.max(...means), means.at(-1)!].map(
    (mean) => formatMetric(metric, mean),
  );
  return `Daily average over ${dayCount} days: lowest ${lowest}, highest ${highest}, latest ${latest}.`;
}

export function describeOccurrences(count: number): string {
  if (count === 0) return 'never';
  return count === 1 ? 'once' : `${count} times`;
}
