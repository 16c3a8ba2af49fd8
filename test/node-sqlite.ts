import BetterSqlite from 'better-sqlite3';

import type { Sqlite, SqlParameter } from '../src/ports/sqlite';

export interface NodeSqlite extends Sqlite {
  /** Direct access, for assertions. */
  database: BetterSqlite.Database;
}

/** Every `open` reaches the same database, and rolls back a killed process's open transaction. */
export function createNodeSqlite(filePath = ':memory:'): NodeSqlite {
  const database = new BetterSqlite(filePath);
  // better-sqlite3 enables foreign keys by default, unlike expo-sqlite.
  database.pragma('foreign_keys = off');

  async function execute<Row>(sql: string, parameters: readonly SqlParameter[]): Promise<Row[]> {
    const statement = database.prepare<[readonly SqlParameter[]], Row>(sql);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }

  return {
    database,
    async open() {
      if (database.inTransaction) database.exec('rollback');
      return { execute };
    },
  };
}
