import { saveEpochs } from '../src/database/epoch-repository';
import { saveSession } from '../src/database/session-repository';
import { replaceSessionTags } from '../src/database/session-tag-repository';
import type { Epoch } from '../src/domain/detection/epoch';
import type { CompletedSession } from '../src/domain/sessions/session';
import type { Services } from '../src/services/create-services';
import { buildCompletedSession } from './session-fixtures';

type SessionFields = Parameters<typeof buildCompletedSession>[0];

/** Stores a completed session, and creates the tags that it names. */
export async function insertSession(
  { storage, tags }: Services,
  { tagNames = [], epochs, ...fields }: SessionFields & { tagNames?: string[]; epochs?: Epoch[] },
): Promise<CompletedSession> {
  const session = buildCompletedSession(fields, epochs);
  const tagIds = (await Promise.all(tagNames.map(tags.createTag))).map((tag) => tag.id);
  await storage.write(async (transaction) => {
    await saveSession(transaction, session);
    await saveEpochs(transaction, session.id, epochs ?? []);
    await replaceSessionTags(transaction, session.id, tagIds);
  });
  return session;
}
