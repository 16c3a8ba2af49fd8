import { getInBedMin } from '../sessions/session';
import { HOUR_MS } from '../time/units';
import type { InsightSession, Metric } from './insight-session';
import { type Comparison, computeAverage, computeMedian } from './statistics';

const MAX_NAP_TO_NIGHT_GAP_MS = 12 * HOUR_MS;
const MAX_NIGHT_TO_NAP_GAP_MS = 24 * HOUR_MS;

/** The subject is the nights after a nap; the baseline is the other nights. */
export interface NightsAfterNap {
  latencyMin: Comparison;
  efficiency: Comparison;
}

/** The subject is the naps after a night below the median; the baseline, after any other night. */
export interface NapsAfterShortNight {
  latencyMin: Comparison;
  mood: Comparison;
  /** Null without nights. */
  medianInBedMin: number | null;
}

/** `nights` and `naps` are oldest first. */
export function compareNightsAfterNap(
  nights: readonly InsightSession[],
  naps: readonly InsightSession[],
): NightsAfterNap {
  const precedingNaps = findPrecedingSessions(nights, naps, MAX_NAP_TO_NIGHT_GAP_MS);
  const nightsAfterNap = nights.filter((night) => precedingNaps.has(night));
  const otherNights = nights.filter((night) => !precedingNaps.has(night));
  return {
    latencyMin: compareGroups(nightsAfterNap, otherNights, 'latencyMin'),
    efficiency: compareGroups(nightsAfterNap, otherNights, 'efficiency'),
  };
}

/** `naps` and `nights` are oldest first. A nap with no night in the previous 24 h is ignored. */
export function compareNapsAfterShortNight(
  naps: readonly InsightSession[],
  nights: readonly InsightSession[],
): NapsAfterShortNight {
  const medianInBedMin = computeMedian(nights.map(getInBedMin));
  const napsAfterShortNight: InsightSession[] = [];
  const napsAfterLongNight: InsightSession[] = [];
  for (const [nap, night] of findPrecedingSessions(naps, nights, MAX_NIGHT_TO_NAP_GAP_MS)) {
    const isShort = medianInBedMin !== null && getInBedMin(night) < medianInBedMin;
    (isShort ? napsAfterShortNight : napsAfterLongNight).push(nap);
  }
  return {
    latencyMin: compareGroups(napsAfterShortNight, napsAfterLongNight, 'latencyMin'),
    mood: compareGroups(napsAfterShortNight, napsAfterLongNight, 'mood'),
    medianInBedMin,
  };
}

/** Maps each session to the latest candidate that ended at most `maxGapMs` before its start. */
function findPrecedingSessions(
  sessions: readonly InsightSession[],
  candidates: readonly InsightSession[],
  maxGapMs: number,
): Map<InsightSession, InsightSession> {
  const precedingSessions = new Map<InsightSession, InsightSession>();
  let endedCount = 0;
  for (const session of sessions) {
    while ((candidates[endedCount]?.endedAt ?? Infinity) <= session.startedAt) endedCount++;
    const candidate = candidates[endedCount - 1];
    if (candidate && session.startedAt - candidate.endedAt <= maxGapMs) {
      precedingSessions.set(session, candidate);
    }
  }
  return precedingSessions;
}

function compareGroups(
  subjectSessions: readonly InsightSession[],
  baselineSessions: readonly InsightSession[],
  metric: Metric,
): Comparison {
  return {
    subject: computeAverage(subjectSessions, metric),
    baseline: computeAverage(baselineSessions, metric),
  };
}
