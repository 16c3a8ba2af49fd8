import type { Sqlite } from '../../src/ports/sqlite';

export interface ObservedSqlite extends Sqlite {
  /** Whether the database is opening or running a statement. */
  isBusy(): boolean;
}

export function observeSqlite(sqlite: Sqlite): ObservedSqlite {
  let pendingCount = 0;

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    pendingCount += 1;
    return operation.finally(() => (pendingCount -= 1));
  }

  return {
    async open() {
      const connection = await trackOperation(sqlite.open());
      return { execute: (sql, parameters) => trackOperation(connection.execute(sql, parameters)) };
    },
    isBusy: () => pendingCount > 0,
  };
}
