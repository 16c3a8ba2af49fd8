import type { Database, Schema } from './schema';

/** Referencing tables come first, which spares SQLite a cascade for each session. */
const TABLES: (keyof Schema)[] = [
  'epoch',
  'sessionTag',
  'session',
  'tag',
  'alarm',
  'setting',
  'deviceState',
];

export async function deleteAllRows(database: Database): Promise<void> {
  for (const table of TABLES) await database.deleteFrom(table).execute();
}
