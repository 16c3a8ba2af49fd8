import { insertSeed } from '../dev/insert-seed';
import type { CompletedSession } from '../src/domain/sessions/session';
import type { Services } from '../src/services/create-services';
import { buildSeedSession, type SeedSessionFields } from './session-fixtures';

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
