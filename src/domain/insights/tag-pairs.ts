import { MIN_SESSION_COUNT } from './statistics';

// Lift thresholds in tenths, so that the comparisons use integers and the boundaries are exact.
const FREQUENT_LIFT_TENTHS = 12;
const INFREQUENT_LIFT_TENTHS = 8;
const MIN_FREQUENT_COOCCURRENCE_COUNT = 2;

export interface TagPair {
  /** In ascending order. */
  tagIds: [string, string];
  /** P(A and B) ÷ (P(A) × P(B)); 1 for independent tags. */
  lift: number;
  cooccurrenceCount: number;
}

export interface RankedTagPairs {
  /** Lift above 1.2 and at least 2 co-occurrences; highest lift first. */
  frequentPairs: TagPair[];
  /** Lift below 0.8, with each tag on at least 3 sessions; lowest lift first. */
  infrequentPairs: TagPair[];
}

interface TagUsage {
  tagId: string;
  sessionCount: number;
  /** Keyed by the other tag's id; holds only ids greater than `tagId`. */
  cooccurrenceCounts: Map<string, number>;
}

interface Candidate {
  pair: TagPair;
  /** Proportional to the co-occurrence count that independent tags would have. */
  countProduct: number;
}

/** `tagIdsBySession` has one entry for every session, including those without tags. */
export function rankTagPairs(tagIdsBySession: readonly (readonly string[])[]): RankedTagPairs {
  const usages = countTagUsages(tagIdsBySession);
  const frequentCandidates: Candidate[] = [];
  const infrequentCandidates: Candidate[] = [];

  for (const [index, first] of usages.entries()) {
    for (const second of usages.slice(index + 1)) {
      const cooccurrenceCount = first.cooccurrenceCounts.get(second.tagId) ?? 0;
      const liftNumerator = cooccurrenceCount * tagIdsBySession.length;
      const countProduct = first.sessionCount * second.sessionCount;
      const pair: TagPair = {
        tagIds: [first.tagId, second.tagId],
        lift: liftNumerator / countProduct,
        cooccurrenceCount,
      };
      const isFrequent =
        10 * liftNumerator > FREQUENT_LIFT_TENTHS * countProduct &&
        cooccurrenceCount >= MIN_FREQUENT_COOCCURRENCE_COUNT;
      const isInfrequent =
        10 * liftNumerator < INFREQUENT_LIFT_TENTHS * countProduct &&
        Math.min(first.sessionCount, second.sessionCount) >= MIN_SESSION_COUNT;
      if (isFrequent) frequentCandidates.push({ pair, countProduct });
      if (isInfrequent) infrequentCandidates.push({ pair, countProduct });
    }
  }
  return {
    frequentPairs: sortCandidates(frequentCandidates, 'descending'),
    infrequentPairs: sortCandidates(infrequentCandidates, 'ascending'),
  };
}

/** In ascending order of id. */
function countTagUsages(tagIdsBySession: readonly (readonly string[])[]): TagUsage[] {
  const usages = new Map<string, TagUsage>();
  for (const sessionTagIds of tagIdsBySession) {
    const tagIds = [...new Set(sessionTagIds)];
    for (const tagId of tagIds) {
      const usage = usages.get(tagId) ?? { tagId, sessionCount: 0, cooccurrenceCounts: new Map() };
      usages.set(tagId, usage);
      usage.sessionCount++;
      const counts = usage.cooccurrenceCounts;
      for (const otherId of tagIds) {
        if (otherId > tagId) counts.set(otherId, (counts.get(otherId) ?? 0) + 1);
      }
    }
  }
  return [...usages.values()].sort((first, second) => (first.tagId < second.tagId ? -1 : 1));
}

/**
 * At equal lift, the larger `countProduct` ranks first. It implies the larger co-occurrence count,
 * and also orders the pairs that never co-occur.
 */
function sortCandidates(candidates: Candidate[], liftOrder: 'ascending' | 'descending'): TagPair[] {
  const sign = liftOrder === 'ascending' ? 1 : -1;
  return candidates
    .sort(
      (first, second) =>
        sign * (first.pair.lift - second.pair.lift) || second.countProduct - first.countProduct,
    )
    .map(({ pair }) => pair);
}
