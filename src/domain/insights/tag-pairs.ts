import { groupByKeys, MIN_SESSION_COUNT } from './statistics';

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
  sessionIndexes: number[];
}

interface Candidate extends TagPair {
  /** Proportional to the co-occurrence count that independent tags would have. */
  countProduct: number;
}

interface Ranking {
  add(candidate: Candidate): void;
  listPairs(): TagPair[];
}

/**
 * `tagIdsBySession` has one entry for every session, including those without tags. Each list has at
 * most `maxCount` pairs.
 */
export function rankTagPairs(
  tagIdsBySession: readonly (readonly string[])[],
  maxCount = Infinity,
): RankedTagPairs {
  const frequentRanking = createRanking('descending', maxCount);
  const infrequentRanking = createRanking('ascending', maxCount);

  const taggedSessions = tagIdsBySession.filter((tagIds) => tagIds.length > 0);
  visitTagPairs(taggedSessions, (first, second, cooccurrenceCount) => {
    const liftNumerator = cooccurrenceCount * tagIdsBySession.length;
    const countProduct = first.sessionIndexes.length * second.sessionIndexes.length;
    const candidate: Candidate = {
      tagIds: [first.tagId, second.tagId],
      lift: liftNumerator / countProduct,
      cooccurrenceCount,
      countProduct,
    };
    const isFrequent =
      10 * liftNumerator > FREQUENT_LIFT_TENTHS * countProduct &&
      cooccurrenceCount >= MIN_FREQUENT_COOCCURRENCE_COUNT;
    const isInfrequent =
      10 * liftNumerator < INFREQUENT_LIFT_TENTHS * countProduct &&
      Math.min(first.sessionIndexes.length, second.sessionIndexes.length) >= MIN_SESSION_COUNT;
    if (isFrequent) frequentRanking.add(candidate);
    if (isInfrequent) infrequentRanking.add(candidate);
  });
  return {
    frequentPairs: frequentRanking.listPairs(),
    infrequentPairs: infrequentRanking.listPairs(),
  };
}

/** Calls `visit` once for each pair of tags. `first` has the smaller id. */
function visitTagPairs(
  tagIdsBySession: readonly (readonly string[])[],
  visit: (first: TagUsage, second: TagUsage, cooccurrenceCount: number) => void,
): void {
  const visitedUsages: TagUsage[] = [];
  /** For each session, the indexes in `visitedUsages` of its tags. */
  const tagIndexesBySession = tagIdsBySession.map((): number[] => []);

  for (const usage of listTagUsages(tagIdsBySession)) {
    const cooccurrenceCounts = new Uint32Array(visitedUsages.length);
    for (const sessionIndex of usage.sessionIndexes) {
      const tagIndexes = tagIndexesBySession[sessionIndex]!;
      for (const tagIndex of tagIndexes) cooccurrenceCounts[tagIndex]! += 1;
      tagIndexes.push(visitedUsages.length);
    }
    visitedUsages.forEach((earlier, index) => visit(earlier, usage, cooccurrenceCounts[index]!));
    visitedUsages.push(usage);
  }
}

/** In ascending order of id. Leaves out a tag on a single session, which neither list can hold. */
function listTagUsages(tagIdsBySession: readonly (readonly string[])[]): TagUsage[] {
  const groups = groupByKeys([...tagIdsBySession.keys()], (index) => tagIdsBySession[index]!);
  return [...groups]
    .map(([tagId, indexes]) => ({ tagId, sessionIndexes: [...new Set(indexes)] }))
    .filter(({ sessionIndexes }) => sessionIndexes.length >= MIN_FREQUENT_COOCCURRENCE_COUNT)
    .sort((first, second) => (first.tagId < second.tagId ? -1 : 1));
}

/** Holds at most twice `maxCount` candidates, since their number is quadratic in the tag count. */
function createRanking(liftOrder: 'ascending' | 'descending', maxCount: number): Ranking {
  const sign = liftOrder === 'ascending' ? 1 : -1;
  let candidates: Candidate[] = [];
  let cutoff: Candidate | undefined;

  // At equal lift, the larger `countProduct` ranks first. It implies the larger co-occurrence
  // count, and also orders the pairs that never co-occur.
  function compareCandidates(first: Candidate, second: Candidate): number {
    return sign * (first.lift - second.lift) || second.countProduct - first.countProduct;
  }

  function selectBest(): Candidate[] {
    return candidates.sort(compareCandidates).slice(0, maxCount);
  }

  return {
    add(candidate) {
      if (cutoff && compareCandidates(candidate, cutoff) >= 0) return;
      if (candidates.push(candidate) < 2 * maxCount) return;
      candidates = selectBest();
      cutoff = candidates.at(-1);
    },
    listPairs: () => selectBest().map(({ countProduct, ...pair }) => pair),
  };
}
