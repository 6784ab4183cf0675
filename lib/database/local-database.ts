import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle as createDrizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createDatabaseError, DatabaseError } from './database-error';
import type { DatabaseService, SqlConnection } from './database-service';
import { migrateDatabase, MIGRATION_SCRIPTS } from './migrate';
import type { TableName } from './rows';
import { runInTransaction } from './sql-transaction';
import type { Queries, TransactionContext } from './transaction-context';
import { WriteTransaction } from './write-transaction';

export type { Queries, WriteTransaction };

export interface DatabaseChange {
  tables: TableName[];
  /** True if the outbox gained an entry to push. */
  hasNewMutations: boolean;
}

/**
 * One user's SQLite file. Operations run one at a time in call order, so a callback must not await
 * another `read` or `write`. A SQLite failure rejects with a `DatabaseError`.
 */
export interface LocalDatabase {
  read<Value>(query: (queries: Queries) => PromiseLike<Value>): Promise<Value>;
  /** Runs `operation` in one transaction, which rolls back if it throws. */
  write<Value>(operation: (transaction: WriteTransaction) => PromiseLike<Value>): Promise<Value>;
  /** Calls `listener` after each commit that changed a table. Returns the unsubscribe function. */
  subscribe(listener: (change: DatabaseChange) => void): () => void;
  /** Waits for the operations that were already requested. */
  close(): Promise<void>;
}

export interface LocalDatabaseOptions {
  databaseService: DatabaseService;
  userId: string;
  getNow: () => Date;
  /** Returns a random lower-case UUID. */
  createId: () => string;
}

export function getDatabaseFileName(userId: string): string {
  return `storypole-${userId}.db`;
}

/** Opens and migrates the file of `userId`. Rejects with a `DatabaseError`, leaving the file intact. */
export async function openLocalDatabase(options: LocalDatabaseOptions): Promise<LocalDatabase> {
  const connection = withTypedErrors(
    await options.databaseService.open(getDatabaseFileName(options.userId)).catch(throwDatabaseError),
  );
  try {
    await migrateDatabase(connection, MIGRATION_SCRIPTS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createLocalDatabase(connection, options);
}

/** The file must be closed. */
export function deleteLocalDatabase(databaseService: DatabaseService, userId: string): Promise<void> {
  return databaseService.delete(getDatabaseFileName(userId)).catch(throwDatabaseError);
}

function createLocalDatabase(connection: SqlConnection, options: LocalDatabaseOptions): LocalDatabase {
  const drizzle = connectDrizzle(connection);
  const listeners = new Set<(change: DatabaseChange) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let closePromise: Promise<void> | null = null;

  function enqueue<Value>(operation: () => PromiseLike<Value>): Promise<Value> {
    if (closePromise) return Promise.reject(new DatabaseError('closed', 'The database is closed'));
    const result = queueTail.then(operation).catch((error: unknown) => {
      // Drizzle's wrapper hides the reason, and its message holds the user's text as parameters.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function commit<Value>(
    operation: (transaction: WriteTransaction) => PromiseLike<Value>,
  ): Promise<Value> {
    const context: TransactionContext = {
      drizzle,
      now: options.getNow(),
      createId: options.createId,
      changedTables: new Set(),
      hasNewMutations: false,
    };
    const value = await runInTransaction(connection, () => operation(new WriteTransaction(context)));
    const change = { tables: [...context.changedTables], hasNewMutations: context.hasNewMutations };
    if (change.tables.length > 0) listeners.forEach((listener) => listener(change));
    return value;
  }

  return {
    read: (query) => enqueue(() => query(drizzle)),
    write: (operation) => enqueue(() => commit(operation)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => (closePromise ??= enqueue(() => connection.close())),
  };
}

function connectDrizzle(connection: SqlConnection): SqliteRemoteDatabase {
  return createDrizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

function withTypedErrors(connection: SqlConnection): SqlConnection {
  return {
    execute: (script) => connection.execute(script).catch(throwDatabaseError),
    query: (statement, parameters) => connection.query(statement, parameters).catch(throwDatabaseError),
    close: () => connection.close().catch(throwDatabaseError),
  };
}

function throwDatabaseError(cause: unknown): never {
  throw createDatabaseError(cause, 'sqlite_error');
}
