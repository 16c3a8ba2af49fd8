import type { SessionType } from '../sessions/session';
import type { Instant } from '../time/units';
import type { InsightSession } from './insight-session';
import { compareNapDurations, type NapDurations } from './nap-durations';
import {
  compareNapsAfterShortNight,
  compareNightsAfterNap,
  type NapsAfterShortNight,
  type NightsAfterNap,
} from './night-nap-comparisons';
import { computeSleepSchedule, type SleepSchedule } from './sleep-schedule';
import { computeTagImpact, type TagImpact } from './tag-impact';
import { type RankedTagPairs, rankTagPairs } from './tag-pairs';
import { computeTrends, type PeriodDayCount, type Trends } from './trends';

const MAX_TAG_PAIR_COUNT = 5;
const MIN_ESTABLISHED_SESSION_COUNT = 20;

/** The statistics that never pool naps with nights. */
interface TypeInsights {
  sessionCount: number;
  trends: Record<PeriodDayCount, Trends>;
  tagImpact: TagImpact;
}

export interface TopTagPairs extends RankedTagPairs {
  isEarlyPattern: boolean;
}

interface Insights extends Record<SessionType, TypeInsights> {
  sessionCount: number;
  napDurations: NapDurations;
  sleepSchedule: SleepSchedule | null;
  tagPairs: TopTagPairs;
  nightsAfterNap: NightsAfterNap;
  napsAfterShortNight: NapsAfterShortNight;
}

export interface InsightReport extends Insights {
  tagNamesById: Record<string, string>;
}

/** `sessions` are oldest first. */
export function computeInsights(sessions: readonly InsightSession[], now: Instant): Insights {
  const naps = sessions.filter((session) => session.type === 'nap');
  const nights = sessions.filter((session) => session.type === 'night');
  return {
    sessionCount: sessions.length,
    nap: computeTypeInsights(naps, now),
    night: computeTypeInsights(nights, now),
    napDurations: compareNapDurations(naps),
    sleepSchedule: computeSleepSchedule(nights),
    tagPairs: findTopTagPairs(sessions),
    nightsAfterNap: compareNightsAfterNap(nights, naps),
    napsAfterShortNight: compareNapsAfterShortNight(naps, nights),
  };
}

function computeTypeInsights(sessions: readonly InsightSession[], now: Instant): TypeInsights {
  return {
    sessionCount: sessions.length,
    trends: { 7: computeTrends(sessions, 7, now), 30: computeTrends(sessions, 30, now) },
    tagImpact: computeTagImpact(sessions),
  };
}

function findTopTagPairs(sessions: readonly InsightSession[]): TopTagPairs {
  const tagIdsBySession = sessions.map(({ tagIds }) => tagIds);
  return {
    ...rankTagPairs(tagIdsBySession, MAX_TAG_PAIR_COUNT),
    isEarlyPattern: sessions.length < MIN_ESTABLISHED_SESSION_COUNT,
  };
}
