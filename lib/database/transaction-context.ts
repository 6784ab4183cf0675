import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { TableName } from './rows';

/** The read-only part of Drizzle. Raw `all` and `get` return each row as an array. */
export type Queries = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | '$count' | '$with' | 'with' | 'all' | 'get' | 'values'
>;

/** Unrestricted access to one open transaction, for lib/database and lib/sync. */
export interface TransactionContext {
  drizzle: SqliteRemoteDatabase;
  /** The time at which the transaction began. */
  now: Date;
  createId(): string;
  /** Reported to subscribers after the commit. */
  changedTables: Set<TableName>;
  /** Set when the outbox gained an entry to push. */
  hasNewMutations: boolean;
}
