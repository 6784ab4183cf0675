export type SqlValue = string | number | null;

/** One open SQLite file. The caller runs one operation at a time. */
export interface SqlConnection {
  /** Runs statements that have no parameters and return no rows. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of its column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Creates the file if it does not exist. */
  open(fileName: string): Promise<SqlConnection>;
  /** The file must be closed. Succeeds if it does not exist. */
  delete(fileName: string): Promise<void>;
}
