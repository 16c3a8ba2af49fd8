import { deleteAllRows } from '../database/delete-all-rows';
import type { Database } from '../database/schema';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import type { Files } from '../ports/files';
import { loadStoredState } from './runtime/load-stored-state';
import type { Runtime } from './runtime/runtime';
import type { Storage } from './storage';
import { mergeByKey } from './unsaved-changes';

/** Writes that span the tables which the runtime holds in memory. */
export interface BulkWriteService {
  /** `storage.write` for a query that adds alarms or changes settings. Schedules the new alarms. */
  writeAndReload<Result>(query: (transaction: Database) => Promise<Result>): Promise<Result>;
  /** Also ends a running session, cancels every notification and removes cached exports. */
  deleteAllData(): Promise<void>;
}

interface Dependencies {
  files: Files;
  runtime: Runtime;
  storage: Storage;
}

export function createBulkWriteService({
  files,
  runtime,
  storage,
}: Dependencies): BulkWriteService {
  return {
    writeAndReload: (query) =>
      runtime.enqueueCommand(async () => {
        const result = await storage.write(query);
        const { settings, alarms: storedAlarms } = await loadStoredState(storage);
        // An alarm in memory is newer than its row if it rang during the write.
        await runtime.update(({ alarms }) => ({
          state: { settings, alarms: mergeByKey(storedAlarms, alarms, ({ id }) => id) },
        }));
        return result;
      }),
    deleteAllData: () =>
      runtime.enqueueCommand(async () => {
        // The session ends first, so that its next epoch cannot store it again.
        await runtime.update(() => ({ sessionEvent: { type: 'session.cancelled' } }));
        await storage.write(deleteAllRows);
        await runtime.update(() => ({
          state: {
            alarms: [],
            settings: DEFAULT_SETTINGS,
            testAlarmAt: null,
            unratedSessionId: null,
          },
        }));
        await files.deleteExports();
      }),
  };
}
