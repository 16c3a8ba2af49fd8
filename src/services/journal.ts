import type { TextStore } from '../ports/text-store';
import type { UnsavedChanges } from './unsaved-changes';

/**
 * Keeps changes until the database has them, so that a Stop survives a write failure or a kill.
 * It is best effort: its own failure never blocks an alarm.
 */
export interface Journal {
  read(): UnsavedChanges | null;
  write(changes: UnsavedChanges): void;
  /** Writes `changes` only if the journal holds others. */
  update(changes: UnsavedChanges): void;
  clear(): void;
}

export function createJournal(store: TextStore): Journal {
  let isInUse = false;
  let writtenChanges: UnsavedChanges | null = null;

  function write(changes: UnsavedChanges): void {
    if (changes === writtenChanges) return;
    isInUse = true;
    try {
      store.write(JSON.stringify(changes));
      writtenChanges = changes;
    } catch {
      // The changes remain in memory, and a database failure has its own notice.
    }
  }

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
    write,
    update(changes) {
      if (isInUse) write(changes);
    },
    clear() {
      if (isInUse) store.clear();
      isInUse = false;
      writtenChanges = null;
    },
  };
}
