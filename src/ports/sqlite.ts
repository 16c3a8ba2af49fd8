export type SqlParameter = string | number | null;

interface SqliteConnection {
  /** Runs one statement and returns its rows, if it has any. */
  execute<Row>(sql: string, parameters: readonly SqlParameter[]): Promise<Row[]>;
}

export interface Sqlite {
  open(): Promise<SqliteConnection>;
}
