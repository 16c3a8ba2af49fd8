import { insertSeed } from '../dev/insert-seed';
import { findSession } from '../src/database/session-repository';
import type { CompletedSession, Session } from '../src/domain/sessions/session';
import type { Services } from '../src/services/create-services';
import { buildSeedSession, type SeedSessionFields } from './fixtures/seed-sessions';
import type { TestPhone } from './test-phone';

/** Stores a completed session, and creates the tags that it names. */
export async function insertSession(
  { storage, clock }: Services,
  fields: SeedSessionFields,
): Promise<CompletedSession> {
  const seedSession = buildSeedSession(fields);
  await storage.write((transaction) =>
    insertSeed(transaction, { sessions: [seedSession] }, clock.getNow()),
  );
  const { tagNames, epochs, ...session } = seedSession;
  return session;
}

/** The stored row of the session that started last. */
export function readLatestSession(services: Services): Promise<Session | null> {
  return services.storage.read(async (database) => {
    const row = await database
      .selectFrom('session')
      .select('id')
      .orderBy('startedAt', 'desc')
      .executeTakeFirst();
    return row ? findSession(database, row.id) : null;
  });
}

/** Every row that a backup covers, by table, in a fixed order. */
export function readAllRows({ database }: TestPhone) {
  const tables = ['session', 'epoch', 'tag', 'sessionTag', 'alarm', 'setting'];
  return Object.fromEntries(
    tables.map((table) => [table, database.prepare(`select * from ${table} order by 1, 2`).all()]),
  );
}
