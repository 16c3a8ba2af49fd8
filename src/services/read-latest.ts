import { listEpochs } from '../database/epoch-repository';
import { listSessionTags } from '../database/session-tag-repository';
import { listTaggedSessions } from '../database/transfer-queries';
import type { Epoch } from '../domain/detection/epoch';
import { isCompleted, type TaggedSession } from '../domain/sessions/session';
import type { Storage } from './storage';
import { mergeByKey } from './unsaved-changes';

// These reads include the changes that failed writes have kept out of the database.

/** Every completed session, oldest first. */
export function listLatestSessions(storage: Storage): Promise<TaggedSession[]> {
  return storage.read(async (database) => {
    const unsavedSession = storage.getUnsavedChanges()?.session ?? null;
    const sessions = await listTaggedSessions(database);
    if (!isCompleted(unsavedSession)) return sessions;
    const tagIds = (await listSessionTags(database, unsavedSession.id)).map(({ id }) => id);
    return mergeByKey(sessions, [{ ...unsavedSession, tagIds }], ({ id }) => id);
  });
}

/** Oldest first. */
export function listLatestEpochs(storage: Storage, sessionId: string): Promise<Epoch[]> {
  return storage.read(async (database) => {
    const changes = storage.getUnsavedChanges();
    const epochs = await listEpochs(database, sessionId);
    if (changes?.session?.id !== sessionId) return epochs;
    return mergeByKey(epochs, changes.epochs, ({ startedAt }) => startedAt);
  });
}
