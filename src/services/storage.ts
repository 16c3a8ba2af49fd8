import { createDatabase } from '../database/create-database';
import { migrateDatabase } from '../database/migrations';
import type { Database } from '../database/schema';
import type { Session } from '../domain/sessions/session';
import type { Adapters } from '../ports/adapters';
import { createEmitter } from './emitter';
import { createJournal } from './journal';
import { cacheSuccess, createTaskQueue } from './task-queue';
import { mergeChanges, saveChanges, type UnsavedChanges } from './unsaved-changes';

type Query<Result> = (database: Database) => Promise<Result>;

export interface RecordOptions {
  /** Makes the changes durable before `record` returns, at the cost of a synchronous write. */
  shouldJournalFirst?: boolean;
  /** Delays the write until this promise has resolved. */
  after?: Promise<unknown>;
}

export interface Storage {
  read<Result>(query: Query<Result>): Promise<Result>;
  /**
   * Runs `query` in one transaction, and once more if it fails; rejects on the second failure.
   * `query` must use its argument, never `read` or `write`, which would wait for it.
   */
  write<Result>(query: Query<Result>): Promise<Result>;
  /**
   * Saves changes that have already taken effect, and resolves to whether that succeeded. After a
   * failure they stay in the journal, and the next write of either kind saves them first.
   */
  record(changes: UnsavedChanges, options?: RecordOptions): Promise<boolean>;
  getUnsavedChanges(): UnsavedChanges | null;
  /** The session with `id`, if its latest version is not in the database yet. */
  getUnsavedSession(id: string): Session | null;
  /** Calls `listener` after each write that can change a list or an insight. */
  subscribe(listener: () => void): () => void;
}

export function createStorage(adapters: Pick<Adapters, 'sqlite' | 'journal'>): Storage {
  const database = createDatabase(adapters.sqlite);
  const journal = createJournal(adapters.journal);
  const enqueue = createTaskQueue();
  const writes = createEmitter();
  let unsavedChanges: UnsavedChanges | null = null;

  const openDatabase = cacheSuccess(async () => {
    await migrateDatabase(database);
    unsavedChanges = journal.read();
  });

  function runTransaction<Result>(query: Query<Result>): Promise<Result> {
    return database
      .transaction()
      .execute(query)
      .catch(() => database.transaction().execute(query));
  }

  async function saveUnsavedChanges(): Promise<void> {
    // Repeats when further changes are recorded during the transaction.
    while (unsavedChanges) {
      const changes = unsavedChanges;
      // A journal older than the database would replay stale changes at the next launch.
      journal.update(changes);
      try {
        await runTransaction((transaction) => saveChanges(transaction, changes));
      } catch (error) {
        journal.write(unsavedChanges);
        throw error;
      }
      if (unsavedChanges === changes) {
        journal.clear();
        unsavedChanges = null;
      }
      if (changes.session?.state === 'completed') writes.emit();
    }
  }

  return {
    async read(query) {
      await openDatabase();
      return query(database);
    },
    write: (query) =>
      enqueue(async () => {
        await openDatabase();
        await saveUnsavedChanges();
        const result = await runTransaction(query);
        writes.emit();
        return result;
      }),
    record(changes, { shouldJournalFirst, after } = {}) {
      unsavedChanges = mergeChanges(unsavedChanges, changes);
      if (shouldJournalFirst) journal.write(unsavedChanges);
      return enqueue(() => Promise.resolve(after).then(saveUnsavedChanges)).then(
        () => true,
        () => false,
      );
    },
    getUnsavedChanges: () => unsavedChanges,
    getUnsavedSession: (id) => (unsavedChanges?.session?.id === id ? unsavedChanges.session : null),
    subscribe: writes.subscribe,
  };
}
