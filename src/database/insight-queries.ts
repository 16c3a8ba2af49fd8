import { type SelectQueryBuilder, sql } from 'kysely';

import type { NightWakeTime } from '../domain/insights/circadian-hint';
import type { InsightSession } from '../domain/insights/insight-session';
import type { DurationNap } from '../domain/insights/nap-durations';
import { MOODS } from '../domain/sessions/session';
import type { Instant } from '../domain/time/units';
import type { Database, Schema } from './schema';
import { TAG_IDS } from './session-tag-repository';

type SessionQuery = SelectQueryBuilder<Schema, 'session', object>;

const DURATION_COLUMNS = [
  'source',
  'startedAt',
  'onsetAt',
  'wokeAt',
  'plannedSleepMin',
  'mood',
] as const;

const INSIGHT_COLUMNS = [
  ...DURATION_COLUMNS,
  'type',
  'utcOffsetMin',
  'endedAt',
  'latencyMin',
  'asleepMin',
  'efficiency',
] satisfies (keyof InsightSession)[];

/**
 * Every session that counts toward insights, oldest first. One JSON text for each row costs less
 * than passing each cell from SQLite and then copying the row to replace its tag list.
 */
export async function listInsightSessions(database: Database): Promise<InsightSession[]> {
  const fields = INSIGHT_COLUMNS.map((column) => sql`${sql.lit(column)}, ${sql.ref(column)}`);
  const rows = await selectCountedSessions(database)
    .select(sql<string>`json_object(${sql.join(fields)}, 'tagIds', json(${TAG_IDS}))`.as('json'))
    .orderBy('endedAt')
    .execute();
  return rows.map(({ json }) => JSON.parse(json));
}

export function listRatedNaps(database: Database): Promise<DurationNap[]> {
  return selectRatedNaps(database)
    .select(DURATION_COLUMNS)
    .$narrowType<{ wokeAt: Instant }>()
    .execute();
}

/** Stops counting at `maxCount`, so that the cost does not grow with the history. */
export async function countRatedNaps(database: Database, maxCount: number): Promise<number> {
  const rows = await selectRatedNaps(database).select('id').limit(maxCount).execute();
  return rows.length;
}

/** Newest first. */
export function listRecentWakeTimes(
  database: Database,
  nightCount: number,
): Promise<NightWakeTime[]> {
  return selectCountedSessions(database)
    .select(['wokeAt', 'utcOffsetMin'])
    .where('type', '=', 'night')
    .orderBy('endedAt', 'desc')
    .limit(nightCount)
    .$narrowType<{ wokeAt: Instant }>()
    .execute();
}

/** The sessions that count toward statistics. */
export function selectCountedSessions(database: Database): SessionQuery {
  return database
    .selectFrom('session')
    .where('state', '=', 'completed')
    .where('isEndUnconfirmed', '=', 0);
}

function selectRatedNaps(database: Database): SessionQuery {
  // Unlike `is not null`, a range lets the index skip the unrated naps.
  return selectCountedSessions(database).where('type', '=', 'nap').where('mood', '>=', MOODS[0]);
}
