import { sql } from 'kysely';

import type { Epoch } from '../domain/detection/epoch';
import type { Database } from './schema';

/** Oldest first. */
export async function listEpochs(database: Database, sessionId: string): Promise<Epoch[]> {
  const rows = await database
    .selectFrom('epoch')
    .select(['startedAt', 'activity', 'twitchCount', 'isStill'])
    .where('sessionId', '=', sessionId)
    .orderBy('startedAt')
    .execute();
  return rows.map((row) => ({ ...row, isStill: row.isStill === 1 }));
}

/** Inserts or replaces `epochs` with one statement and one bound JSON array. */
export async function saveEpochs(
  database: Database,
  sessionId: string,
  epochs: readonly Epoch[],
): Promise<void> {
  const tuples = epochs.map((epoch) => [
    epoch.startedAt,
    epoch.activity,
    epoch.twitchCount,
    epoch.isStill,
  ]);
  await sql`
    insert or replace into epoch (sessionId, startedAt, activity, twitchCount, isStill)
    select ${sessionId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(tuples)})`.execute(database);
}
