import type { InsightSession } from './insight-session';
import {
  type Comparison,
  computeSum,
  createAverage,
  getDifference,
  getSmallerSessionCount,
  groupByKeys,
  listValues,
} from './statistics';

export type ImpactMetric = 'mood' | 'efficiency';

/** Each difference is the mean with the tag minus the mean without it, or null for too few. */
export interface TagEffect {
  tagId: string;
  sessionCount: number;
  differences: Record<ImpactMetric, number | null>;
}

export interface TagImpact {
  /** The tags with at least one difference; largest absolute `rankingMetric` difference first. */
  effects: TagEffect[];
  /** Mood, unless no tag has a mood difference. */
  rankingMetric: ImpactMetric;
  /** The smaller side of the comparison that has the most data. */
  comparableSessionCount: number;
  sessionCount: number;
}

/** `sessions` are of one type. */
export function computeTagImpact(sessions: readonly InsightSession[]): TagImpact {
  const compareMood = createComparer(sessions, 'mood');
  const compareEfficiency = createComparer(sessions, 'efficiency');
  const effects: TagEffect[] = [];
  let comparableSessionCount = 0;

  for (const [tagId, taggedSessions] of groupByKeys(sessions, (session) => session.tagIds)) {
    const mood = compareMood(taggedSessions);
    const efficiency = compareEfficiency(taggedSessions);
    const differences = { mood: getDifference(mood), efficiency: getDifference(efficiency) };
    if (differences.mood !== null || differences.efficiency !== null) {
      effects.push({ tagId, sessionCount: taggedSessions.length, differences });
    }
    comparableSessionCount = Math.max(
      comparableSessionCount,
      getSmallerSessionCount(mood),
      getSmallerSessionCount(efficiency),
    );
  }

  const hasMood = effects.some(({ differences }) => differences.mood !== null);
  const rankingMetric = hasMood ? 'mood' : 'efficiency';
  const getStrength = ({ differences }: TagEffect): number =>
    Math.abs(differences[rankingMetric] ?? 0);
  effects.sort((first, second) => getStrength(second) - getStrength(first));
  return { effects, rankingMetric, comparableSessionCount, sessionCount: sessions.length };
}

/** The comparer subtracts a subset from the totals, so its cost does not depend on `sessions`. */
function createComparer(
  sessions: readonly InsightSession[],
  metric: ImpactMetric,
): (subset: readonly InsightSession[]) => Comparison {
  const allValues = listValues(sessions, metric);
  const totalSum = computeSum(allValues);
  return (subset) => {
    const values = listValues(subset, metric);
    const sum = computeSum(values);
    return {
      subject: createAverage(sum, values.length),
      baseline: createAverage(totalSum - sum, allValues.length - values.length),
    };
  };
}
