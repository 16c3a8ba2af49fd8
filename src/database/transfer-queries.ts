import type { BackupSession } from '../domain/backup/backup';
import { decodeEpochs } from '../domain/backup/epoch-runs';
import type { StoredData } from '../domain/import/plan-merge';
import type { CompletedSession, TaggedSession } from '../domain/sessions/session';
import { listAlarms } from './alarm-repository';
import { saveEpochs } from './epoch-repository';
import { readProperties } from './property-repository';
import type { Database } from './schema';
import { convertRowToSession, convertSessionToRow } from './session-repository';
import { insertTagLinks, TAG_IDS } from './session-tag-repository';
import { listTags } from './tag-repository';

const SESSIONS_PER_INSERT = 50;

/** Every completed session, oldest first. */
export async function listTaggedSessions(database: Database): Promise<TaggedSession[]> {
  const rows = await database
    .selectFrom('session')
    .selectAll()
    .select(TAG_IDS.as('tagIds'))
    .where('state', '=', 'completed')
    .orderBy('endedAt')
    .orderBy('id')
    .execute();
  return rows.map(({ tagIds, ...row }) => ({
    ...(convertRowToSession(row) as CompletedSession),
    tagIds: JSON.parse(tagIds),
  }));
}

export async function readStoredData(database: Database): Promise<StoredData> {
  const sessionRows = await database
    .selectFrom('session')
    .select(['id', 'startedAt', 'endedAt'])
    .where('state', '!=', 'cancelled')
    .execute();
  return {
    sessionIntervals: sessionRows.map((row) => ({ ...row, endedAt: row.endedAt ?? Infinity })),
    tags: await listTags(database),
    alarmIds: (await listAlarms(database)).map(({ id }) => id),
    settings: await readProperties(database, 'setting'),
  };
}

/** Inserts new sessions with their tag links and epochs. `onProgress` receives 0 to 1. */
export async function insertSessions(
  database: Database,
  sessions: readonly BackupSession[],
  onProgress?: (progress: number) => void,
): Promise<void> {
  for (let index = 0; index < sessions.length; index += SESSIONS_PER_INSERT) {
    onProgress?.(index / sessions.length);
    const batch = sessions.slice(index, index + SESSIONS_PER_INSERT);
    const rows = batch.map(({ tagIds, epochRuns, ...session }) => convertSessionToRow(session));
    await database.insertInto('session').values(rows).execute();
    await insertTagLinks(database, batch);
    for (const { id, epochRuns } of batch) {
      if (epochRuns.length > 0) await saveEpochs(database, id, decodeEpochs(epochRuns));
    }
  }
}
