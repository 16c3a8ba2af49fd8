import { sql } from 'kysely';

import type { HistoryCursor, HistoryEntry, HistoryFilter } from '../domain/history/history';
import type { SessionTimes } from '../domain/history/session-times';
import type { CompletedSession, Session } from '../domain/sessions/session';
import { selectCountedSessions } from './insight-queries';
import type { Database } from './schema';
import { convertRowToSession } from './session-repository';

/** A JSON array of the tag names of the enclosing query's session. */
const TAG_NAMES = sql<string>`(
  select json_group_array(tag.name order by tag.nameKey)
  from sessionTag join tag on tag.id = sessionTag.tagId
  where sessionTag.sessionId = session.id)`;

/** Up to `limit` completed sessions that sort after `cursor`, newest first. */
export async function listHistoryEntries(
  database: Database,
  { type, tagId }: HistoryFilter,
  cursor: HistoryCursor | null,
  limit: number,
): Promise<HistoryEntry[]> {
  let query = database
    .selectFrom('session')
    .selectAll()
    .select(TAG_NAMES.as('tagNames'))
    .where('state', '=', 'completed')
    .orderBy('endedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (type !== null) query = query.where('type', '=', type);
  if (tagId !== null) {
    query = query.where(
      sql<boolean>`exists (
        select 1 from sessionTag where sessionId = session.id and tagId = ${tagId})`,
    );
  }
  if (cursor !== null) {
    query = query.where(sql<boolean>`(endedAt, id) < (${cursor.endedAt}, ${cursor.id})`);
  }
  const rows = await query.execute();
  return rows.map(({ tagNames, ...row }) => ({
    session: convertRowToSession(row) as CompletedSession,
    tagNames: JSON.parse(tagNames),
  }));
}

/** The latencies of up to `limit` sessions of the same type that ended before `session`. */
export async function listPrecedingLatenciesMin(
  database: Database,
  session: CompletedSession,
  limit: number,
): Promise<number[]> {
  const rows = await selectCountedSessions(database)
    .select('latencyMin')
    .where('endedAt', '<', session.endedAt)
    .where('type', '=', session.type)
    .where('latencyMin', 'is not', null)
    .$narrowType<{ latencyMin: number }>()
    .orderBy('endedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => row.latencyMin);
}

/** A completed or running session, other than the one with `id`, that shares time with the given. */
export async function findOverlappingSession(
  database: Database,
  { id, startedAt, endedAt }: SessionTimes & { id: string },
): Promise<Session | null> {
  const row = await database
    .selectFrom('session')
    .selectAll()
    .where('id', '!=', id)
    .where('state', '!=', 'cancelled')
    .where('startedAt', '<', endedAt)
    .where((builder) => builder('endedAt', '>', startedAt).or('endedAt', 'is', null))
    .orderBy('startedAt')
    .executeTakeFirst();
  return row ? convertRowToSession(row) : null;
}
