export type SqlValue = string | number | null;

/** The statements that a repository can issue. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** Opens and deletes SQLite files. */
export interface SqlDriver {
  open(fileName: string): Promise<SqlConnection>;
  delete(fileName: string): Promise<void>;
}
