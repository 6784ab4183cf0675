import type { SqlConnection } from './database-service';

/** Commits if `operation` resolves; otherwise rolls back and rethrows. */
export async function runInTransaction<Value>(
  connection: SqlConnection,
  operation: () => PromiseLike<Value>,
): Promise<Value> {
  await connection.execute('begin immediate');
  try {
    const value = await operation();
    await connection.execute('commit');
    return value;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite may have rolled back already, and `rollback` fails.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
