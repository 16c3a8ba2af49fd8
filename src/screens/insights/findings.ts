import type { Metric } from '../../domain/insights/insight-session';
import type { Comparison } from '../../domain/insights/statistics';
import type { ImpactMetric } from '../../domain/insights/tag-impact';
import type { PeriodDayCount, Trend, TrendMetric } from '../../domain/insights/trends';
import {
  formatDifference,
  formatMagnitude,
  formatMetric,
  getDisplayedDifference,
  roundMetric,
} from './format-metric';

type ComparedMetric = Exclude<Metric, 'asleepMin'>;

export interface MetricComparison {
  metric: ComparedMetric;
  comparison: Comparison;
}

/** A sentence in two parts: "You fall asleep" and "6 min later". */
interface Finding {
  subject: string;
  difference: string;
}

const WORDS: Record<ComparedMetric, { subject: string; higher: string; lower: string }> = {
  latencyMin: { subject: 'You fall asleep', higher: 'later', lower: 'sooner' },
  efficiency: { subject: 'Your efficiency is', higher: 'higher', lower: 'lower' },
  mood: { subject: 'Your mood is', higher: 'higher', lower: 'lower' },
};

/** Differences that count as equally large, when metrics compete for a card's finding. */
const EQUIVALENT_DIFFERENCES: Record<ComparedMetric, number> = {
  latencyMin: 5,
  efficiency: 0.05,
  mood: 0.5,
};

/** More time asleep is not better in itself: a long nap can leave the user groggy. */
const BETTER_SIGNS: Record<TrendMetric, number | null> = {
  latencyMin: -1,
  efficiency: 1,
  asleepMin: null,
};

/** Describes the metric that differs most. */
export function describeComparisons(comparisons: readonly MetricComparison[]): Finding {
  const [largest] = comparisons
    .map(({ metric, comparison }) => {
      const difference = getDisplayedDifference(metric, comparison) ?? 0;
      return { metric, difference, size: Math.abs(difference) / EQUIVALENT_DIFFERENCES[metric] };
    })
    .sort((first, second) => second.size - first.size);
  if (!largest || largest.size === 0) return { subject: 'You sleep', difference: 'about the same' };

  const { subject, higher, lower } = WORDS[largest.metric];
  const amount = formatMagnitude(largest.metric, largest.difference);
  return { subject, difference: `${amount} ${largest.difference > 0 ? higher : lower}` };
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
): { text: string; isImprovement: boolean } | null {
  const difference = getDisplayedDifference(metric, trend);
  if (difference === null) return null;
  const change = difference === 0 ? 'Same as' : `${formatDifference(metric, difference)} vs`;
  return {
    text: `${change} prior ${dayCount} days`,
    isImprovement: Math.sign(difference) === BETTER_SIGNS[metric],
  };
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
