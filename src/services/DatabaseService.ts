export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** A bare SQLite connection: no pragmas, no queue, no transaction handling. */
export interface DatabaseConnection {
  /** Runs one statement and resolves with its result rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  openConnection(): Promise<DatabaseConnection>;
}
