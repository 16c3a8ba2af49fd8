import type { Session } from '../domain/sessions/session';
import type { Database, SessionRow } from './schema';

export function convertRowToSession(row: SessionRow): Session {
  return {
    ...row,
    isEndUnconfirmed: row.isEndUnconfirmed === 1,
    isGentleWakeEnabled: row.isGentleWakeEnabled === 1,
    hasSnoozed: row.hasSnoozed === 1,
  };
}

export function convertSessionToRow(session: Session): SessionRow {
  return {
    ...session,
    isEndUnconfirmed: Number(session.isEndUnconfirmed),
    isGentleWakeEnabled: Number(session.isGentleWakeEnabled),
    hasSnoozed: Number(session.hasSnoozed),
  };
}

export async function findSession(database: Database, id: string): Promise<Session | null> {
  const row = await database
    .selectFrom('session')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? convertRowToSession(row) : null;
}

export async function saveSession(database: Database, session: Session): Promise<void> {
  const row = convertSessionToRow(session);
  await database
    .insertInto('session')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...row, id: undefined }))
    .execute();
}

/** Also deletes the session's epochs and tag links. */
export async function deleteSession(database: Database, id: string): Promise<void> {
  await database.deleteFrom('session').where('id', '=', id).execute();
}
