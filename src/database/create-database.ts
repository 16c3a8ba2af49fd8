import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { Sqlite, SqlParameter } from '../ports/sqlite';
import type { Database, Schema } from './schema';

const PRAGMAS = [
  'pragma journal_mode = wal',
  'pragma foreign_keys = on',
  // Overwrites deleted rows, so that deleted notes cannot be recovered from the file.
  'pragma secure_delete = on',
];

/**
 * The connection opens at the first query; after a failure, the next query tries again. Queries
 * report no affected-row count: use `returning`.
 */
export function createDatabase(sqlite: Sqlite): Database {
  return new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlite),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

function createDriver(sqlite: Sqlite): Driver {
  let connection: DatabaseConnection;

  async function executeStatement(statement: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(statement));
  }

  return {
    async init() {
      const sqliteConnection = await sqlite.open();
      connection = {
        executeQuery: async ({ sql, parameters }) => ({
          rows: await sqliteConnection.execute(sql, parameters as SqlParameter[]),
        }),
        streamQuery() {
          throw new Error('streamQuery is not supported by this driver.');
        },
      };
      for (const pragma of PRAGMAS) await executeStatement(pragma);
    },
    acquireConnection: async () => connection,
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    // The single connection stays open for the life of the process.
    releaseConnection: async () => {},
    destroy: async () => {},
  };
}
