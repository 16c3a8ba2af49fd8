import { getDayNumber } from '../time/session-zone';
import { DAY_MS, type Instant } from '../time/units';
import type { InsightSession, Metric } from './insight-session';
import {
  type Comparison,
  computeAverage,
  computeMean,
  groupByKeys,
  listValues,
} from './statistics';

export const PERIOD_DAY_COUNTS = [7, 30] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

export type TrendMetric = Exclude<Metric, 'mood'>;

export interface DailyMean {
  /** 0 is the period's first day; the last is today. */
  dayIndex: number;
  mean: number;
}

/** The subject is the period that ends today; the baseline is the equal period before it. */
export interface Trend extends Comparison {
  /** Oldest first. A day without a value has no entry. */
  dailyMeans: DailyMean[];
}

export type Trends = Record<TrendMetric, Trend>;

/** `sessions` are of one type, oldest first. Each belongs to the local day on which it ended. */
export function computeTrends(
  sessions: readonly InsightSession[],
  dayCount: PeriodDayCount,
  now: Instant,
): Trends {
  const firstDayNumber = getDayNumber(now, 'device') - dayCount + 1;

  function getDayIndex({ endedAt, utcOffsetMin }: InsightSession): number {
    // After westward travel, a session's stored day can be later than today.
    return Math.min(getDayNumber(endedAt, utcOffsetMin) - firstDayNumber, dayCount - 1);
  }

  // Comparing instants is cheaper than finding each session's day. No offset exceeds a day.
  const earliestEndAt = (firstDayNumber - dayCount - 1) * DAY_MS;
  const recentSessions = sessions.filter(
    (session) => session.endedAt >= earliestEndAt && getDayIndex(session) >= -dayCount,
  );
  const currentSessions = recentSessions.filter((session) => getDayIndex(session) >= 0);
  const previousSessions = recentSessions.filter((session) => getDayIndex(session) < 0);

  function computeTrend(metric: TrendMetric): Trend {
    const measuredSessions = currentSessions.filter((session) => session[metric] !== null);
    const sessionsByDayIndex = groupByKeys(measuredSessions, (session) => [getDayIndex(session)]);
    return {
      subject: computeAverage(currentSessions, metric),
      baseline: computeAverage(previousSessions, metric),
      dailyMeans: [...sessionsByDayIndex]
        .map(([dayIndex, group]) => ({ dayIndex, mean: computeMean(listValues(group, metric)) }))
        .sort((first, second) => first.dayIndex - second.dayIndex),
    };
  }

  return {
    latencyMin: computeTrend('latencyMin'),
    efficiency: computeTrend('efficiency'),
    asleepMin: computeTrend('asleepMin'),
  };
}
