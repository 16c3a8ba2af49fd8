import type { Database } from '../../src/database/schema';
import { insertTag } from '../../src/database/tag-repository';
import { insertSessions } from '../../src/database/transfer-queries';
import { encodeEpochs } from '../../src/domain/backup/epoch-runs';
import type { Epoch } from '../../src/domain/detection/epoch';
import { completeSession } from '../../src/domain/sessions/complete-session';
import { type CompletedSession, createSession } from '../../src/domain/sessions/session';
import { getUtcOffsetMin } from '../../src/domain/time/local-time';
import { DAY_MS, type Instant, MINUTE_MS } from '../../src/domain/time/units';
import { generateEpochs } from './generate-epochs';
import { planSessions, type SessionPlan } from './plan-sessions';
import { createSampleRandom } from './sample-random';
import { listSampleTags } from './sample-tags';

export const MONTH_DAY_COUNT = 30;
export const FIVE_YEAR_DAY_COUNT = 1825;

export interface SampleDataOptions {
  /** No session ends after this instant. */
  endAt: Instant;
  /** Each day adds one night and one nap. */
  dayCount: number;
  /** How many of the latest days have epochs; all by default. Older sessions appear as imported. */
  epochDayCount?: number;
  /** Moves the whole schedule 9 h later: bedtime is about 08:20 and wake time 16:00. */
  isDaySleeper?: boolean;
  seed?: number;
}

/**
 * Fills `database`, which must be migrated and hold no sessions or tags, with a generated history.
 * Equal options give equal rows.
 */
export async function insertSampleData(
  database: Database,
  { endAt, dayCount, epochDayCount = dayCount, isDaySleeper = false, seed = 1 }: SampleDataOptions,
): Promise<void> {
  const random = createSampleRandom(seed);
  const tags = listSampleTags(dayCount);
  const plans = planSessions(random, tags, { endAt, dayCount, isDaySleeper });
  const firstMeasuredIndex = plans.length - 2 * epochDayCount;

  for (const [index, { name }] of tags.entries()) {
    const createdAt = endAt - (dayCount + 2) * DAY_MS + index;
    await insertTag(database, { id: formatId('tag', index), name, createdAt });
  }
  const sessions = plans.map((plan, index) => {
    const epochs = index >= firstMeasuredIndex ? generateEpochs(random, plan) : null;
    return {
      ...completePlan(formatId('session', index), plan, epochs),
      tagIds: plan.tags.map((tag) => formatId('tag', tags.indexOf(tag))),
      epochRuns: encodeEpochs(epochs ?? []),
    };
  });
  await insertSessions(database, sessions);
}

function completePlan(id: string, plan: SessionPlan, epochs: Epoch[] | null): CompletedSession {
  const { fields, endedAt } = plan;
  const session = createSession({
    id,
    source: epochs ? 'sensor' : 'import',
    utcOffsetMin: getUtcOffsetMin(endedAt),
    importedAsleepMin: epochs ? null : estimateAsleepMin(plan),
    ...fields,
  });
  return completeSession(session, endedAt, epochs ?? []);
}

function estimateAsleepMin({ fields, endedAt, restlessness }: SessionPlan): number {
  const minutesFromOnset = (endedAt - (fields.onsetAt ?? endedAt)) / MINUTE_MS;
  return Math.round(minutesFromOnset * (1 - 0.06 * restlessness));
}

/** Ids sort in insertion order, which keeps index updates sequential. */
function formatId(prefix: string, index: number): string {
  return prefix + String(index).padStart(5, '0');
}
