export type SqlValue = string | number | null;

/** Values for `?` placeholders, or for named placeholders with keys such as `$language`. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

export interface SqlReader {
  queryRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
}

/** One SQLite connection. It does no locking; `Database` serializes its use. */
export interface SqlConnection extends SqlReader {
  runStatement(sql: string, parameters?: SqlParameters): Promise<void>;
  /** Runs any number of statements that have no placeholders. */
  runScript(sql: string): Promise<void>;
}
