import {
  countRatedNaps,
  listInsightSessions,
  listRatedNaps,
  listRecentWakeTimes,
} from '../database/insight-queries';
import { getTagNamesById } from '../database/tag-repository';
import {
  type CircadianHint,
  getCircadianHint,
  HINT_RATED_NAP_LIMIT,
} from '../domain/insights/circadian-hint';
import { computeInsights, type InsightReport } from '../domain/insights/insights';
import { compareNapDurations } from '../domain/insights/nap-durations';
import { RECENT_NIGHT_COUNT } from '../domain/insights/sleep-schedule';
import type { Clock } from '../ports/clock';
import type { Storage } from './storage';

export interface InsightService {
  getInsights(): Promise<InsightReport>;
  /** Reads only the rated naps. Null until one duration has 3 of them. */
  getBestNapDurationMin(): Promise<number | null>;
  /** Reads a bounded number of rows. Null when the hint is not due. */
  getCircadianHint(): Promise<CircadianHint | null>;
}

interface Dependencies {
  storage: Storage;
  clock: Clock;
}

export function createInsightService({ storage, clock }: Dependencies): InsightService {
  return {
    getInsights: () =>
      storage.read(async (database) => {
        const insights = computeInsights(await listInsightSessions(database), clock.getNow());
        return { ...insights, tagNamesById: await getTagNamesById(database) };
      }),

    async getBestNapDurationMin() {
      const { bestBucket } = compareNapDurations(await storage.read(listRatedNaps));
      return bestBucket?.plannedSleepMin ?? null;
    },

    getCircadianHint: () =>
      storage.read(async (database) =>
        getCircadianHint(
          await countRatedNaps(database, HINT_RATED_NAP_LIMIT),
          await listRecentWakeTimes(database, RECENT_NIGHT_COUNT),
        ),
      ),
  };
}
