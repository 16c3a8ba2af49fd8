import type { Sqlite } from '../../src/ports/sqlite';

const WRITE_PATTERN = /^\s*(insert|update|delete|replace)\b/i;

/** A real SQLite with injectable failures. */
export interface FaultySqlite extends Sqlite {
  /** How many of the next write statements fail. `Infinity` fails them all. */
  failingWriteCount: number;
  /** Fails opening and every statement. */
  isUnavailable: boolean;
  /** Every statement waits for this promise first. */
  gate: Promise<void> | null;
  commitCount: number;
}

export function createFaultySqlite(sqlite: Sqlite): FaultySqlite {
  function assertAvailable(): void {
    if (faultySqlite.isUnavailable)
      throw new Error('SQLITE_CANTOPEN: unable to open database file');
  }

  const faultySqlite: FaultySqlite = {
    failingWriteCount: 0,
    isUnavailable: false,
    gate: null,
    commitCount: 0,
    async open() {
      assertAvailable();
      const connection = await sqlite.open();
      return {
        async execute(sql, parameters) {
          if (faultySqlite.gate) await faultySqlite.gate;
          assertAvailable();
          if (faultySqlite.failingWriteCount > 0 && WRITE_PATTERN.test(sql)) {
            faultySqlite.failingWriteCount -= 1;
            throw new Error('SQLITE_FULL: database or disk is full');
          }
          if (sql === 'commit') faultySqlite.commitCount += 1;
          return connection.execute(sql, parameters);
        },
      };
    },
  };
  return faultySqlite;
}
