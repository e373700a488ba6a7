export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface Statement {
  sql: string;
  values: SqlValue[];
}

/** An open SQLite database. Calls take effect in the order they were made. */
export interface Driver {
  read(query: Statement): Promise<SqlRow[]>;
  /** Runs all of the statements or none. */
  batch(statements: Statement[]): Promise<void>;
}

/** Calls `onWait` if another tab has the database, and opens once that closes. */
export type OpenDatabase = (onWait?: () => void) => Promise<Driver>;
