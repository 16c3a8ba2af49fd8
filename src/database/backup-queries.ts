import type { BackupSession } from '../domain/backup/backup';
import { decodeEpochs } from '../domain/backup/epoch-runs';
import type { StoredData } from '../domain/import/plan-merge';
import type { CompletedSession } from '../domain/sessions/session';
import type { Tag } from '../domain/tags/tag';
import { listAlarms } from './alarm-repository';
import { saveEpochs } from './epoch-repository';
import { readProperties } from './property-repository';
import type { Database } from './schema';
import { convertRowToSession, convertSessionToRow } from './session-repository';

export interface TaggedSession extends CompletedSession {
  tagIds: string[];
}

/** Every completed session, oldest first. */
export async function listTaggedSessions(database: Database): Promise<TaggedSession[]> {
  const rows = await database
    .selectFrom('session')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('sessionTag')
        .select((builder) => builder.fn<string>('json_group_array', ['tagId']).as('tagIds'))
        .whereRef('sessionId', '=', 'session.id')
        .$asScalar()
        .$notNull()
        .as('tagIds'),
    )
    .where('state', '=', 'completed')
    .orderBy('endedAt')
    .orderBy('id')
    .execute();
  return rows.map(({ tagIds, ...row }) => ({
    ...(convertRowToSession(row) as CompletedSession),
    tagIds: JSON.parse(tagIds),
  }));
}

/** Ordered by name. */
export function listTags(database: Database): Promise<Tag[]> {
  return database
    .selectFrom('tag')
    .select(['id', 'name', 'createdAt'])
    .orderBy('nameKey')
    .execute();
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

/** Inserts new sessions with their tag links and epochs. `sessions` must not be empty. */
export async function insertSessions(
  database: Database,
  sessions: readonly BackupSession[],
): Promise<void> {
  const rows = sessions.map(({ tagIds, epochRuns, ...session }) => convertSessionToRow(session));
  await database.insertInto('session').values(rows).execute();

  const links = sessions.flatMap(({ id, tagIds }) =>
    tagIds.map((tagId) => ({ sessionId: id, tagId })),
  );
  if (links.length > 0) await database.insertInto('sessionTag').values(links).execute();

  for (const { id, epochRuns } of sessions) {
    if (epochRuns.length > 0) await saveEpochs(database, id, decodeEpochs(epochRuns));
  }
}
