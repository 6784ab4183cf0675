export type DatabaseErrorReason =
  /** The device has no storage left. */
  | 'disk_full'
  /** A migration was rolled back; the file is as it was. */
  | 'migration_failed'
  /** A newer app version wrote the file, which is left untouched. */
  | 'newer_schema'
  /** The operation started after `close`. */
  | 'closed'
  | 'sqlite_error';

/** A failed database operation. Its transaction was rolled back, so stored data is intact. */
export class DatabaseError extends Error {
  readonly reason: DatabaseErrorReason;

  constructor(reason: DatabaseErrorReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'DatabaseError';
    this.reason = reason;
  }
}

/** Classifies an error of the SQLite driver, which exposes SQLITE_FULL only through its message. */
export function createDatabaseError(cause: unknown, fallbackReason: DatabaseErrorReason): DatabaseError {
  const message = cause instanceof Error ? cause.message : String(cause);
  const reason = message.includes('database or disk is full') ? 'disk_full' : fallbackReason;
  return new DatabaseError(reason, message, cause);
}
