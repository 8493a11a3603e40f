type SqliteValue = string | number | null;

/** One SQLite connection. */
export interface SqliteDriver {
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement(sql: string, parameters: SqliteValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** The databases on one phone, one per account. */
export interface SqliteDatabases {
  /** Creates the database when it does not exist. */
  openDatabase(storageId: string): Promise<SqliteDriver>;
  /** The database must be closed. It need not exist. */
  deleteDatabase(storageId: string): Promise<void>;
}
