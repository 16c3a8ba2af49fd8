import { saveProperties } from '../database/property-repository';
import type { Settings } from '../domain/settings/settings';
import type { Runtime } from './runtime/runtime';
import type { Storage } from './storage';

export interface SettingsService {
  /** Rejects, and changes nothing, when the database refuses the write. */
  update(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService({
  runtime,
  storage,
}: {
  runtime: Runtime;
  storage: Storage;
}): SettingsService {
  return {
    update: (changes) =>
      runtime.enqueueCommand(async () => {
        await storage.write((transaction) => saveProperties(transaction, 'setting', changes));
        await runtime.update(({ settings }) => ({
          state: { settings: { ...settings, ...changes } },
        }));
      }),
  };
}
