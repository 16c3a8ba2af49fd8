import type { TextStore } from '../ports/text-store';
import type { UnsavedChanges } from './unsaved-changes';

/**
 * Keeps the changes that the database refused, so that an alarm stopped during a write failure
 * stays stopped after a restart. It is best effort: its own failure never blocks an alarm.
 */
export interface Journal {
  read(): UnsavedChanges | null;
  write(changes: UnsavedChanges): void;
  clear(): void;
  isInUse(): boolean;
}

export function createJournal(store: TextStore): Journal {
  let isInUse = false;
  return {
    read() {
      try {
        const text = store.read();
        isInUse = text !== null;
        return text === null ? null : JSON.parse(text);
      } catch {
        // An unreadable journal must not keep the database from opening.
        return null;
      }
    },
    write(changes) {
      isInUse = true;
      try {
        store.write(JSON.stringify(changes));
      } catch {
        // The changes remain in memory, and the database failure has its own notice.
      }
    },
    clear() {
      if (isInUse) store.clear();
      isInUse = false;
    },
    isInUse: () => isInUse,
  };
}
