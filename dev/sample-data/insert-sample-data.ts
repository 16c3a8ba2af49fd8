import { sql } from 'kysely';

import { saveEpochs } from '../../src/database/epoch-repository';
import type { Database, Schema } from '../../src/database/schema';
import { convertSessionToRow } from '../../src/database/session-repository';
import type { Epoch } from '../../src/domain/detection/epoch';
import { completeSession } from '../../src/domain/sessions/complete-session';
import { type CompletedSession, createSession } from '../../src/domain/sessions/session';
import { getTagKey } from '../../src/domain/tags/tag';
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
 * Equal options give equal rows. Call it inside a transaction.
 */
export async function insertSampleData(
  database: Database,
  { endAt, dayCount, epochDayCount = dayCount, isDaySleeper = false, seed = 1 }: SampleDataOptions,
): Promise<void> {
  const random = createSampleRandom(seed);
  const tags = listSampleTags(dayCount);
  const plans = planSessions(random, tags, { endAt, dayCount, isDaySleeper });
  const firstMeasuredIndex = plans.length - 2 * epochDayCount;

  const tagRows = tags.map(({ name }, index) => ({
    id: formatId('tag', index),
    name,
    nameKey: getTagKey(name),
    createdAt: endAt - (dayCount + 2) * DAY_MS + index,
  }));
  const sessionTagRows = plans.flatMap((plan, index) =>
    plan.tags.map((tag) => ({
      sessionId: formatId('session', index),
      tagId: formatId('tag', tags.indexOf(tag)),
    })),
  );

  // Epochs are inserted as they are generated, before their session's row, to bound memory.
  await sql`pragma defer_foreign_keys = on`.execute(database);
  const sessions: CompletedSession[] = [];
  for (const [index, plan] of plans.entries()) {
    const id = formatId('session', index);
    const epochs = index >= firstMeasuredIndex ? generateEpochs(random, plan) : null;
    if (epochs) await saveEpochs(database, id, epochs);
    sessions.push(completePlan(id, plan, epochs));
  }
  await insertRows(database, 'session', sessions.map(convertSessionToRow));
  await insertRows(database, 'tag', tagRows);
  await insertRows(database, 'sessionTag', sessionTagRows);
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

async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: readonly Schema[Table][],
): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]);
  await sql`
    insert into ${sql.table(table)} (${sql.join(columns.map((column) => sql.ref(column)))})
    select ${sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`))}
    from json_each(${JSON.stringify(rows)})`.execute(database);
}
