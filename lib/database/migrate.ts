import { createDatabaseError, DatabaseError } from './database-error';
import type { SqlConnection } from './database-service';
import generated from './migrations/migrations';
import { runInTransaction } from './sql-transaction';

/** The SQL of each migration, in order. `user_version` is the number of them that a file has had. */
export const MIGRATION_SCRIPTS: string[] = Object.values(generated.migrations);

/** Applies every missing script in one transaction, so that a failure leaves the file unchanged. */
export async function migrateDatabase(connection: SqlConnection, scripts: string[]): Promise<void> {
  const rows = await connection.query('pragma user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount === scripts.length) return;
  if (appliedCount > scripts.length) {
    throw new DatabaseError(
      'newer_schema',
      `user_version is ${appliedCount}, but this app version has ${scripts.length} migrations`,
    );
  }
  const statements = [...scripts.slice(appliedCount), `pragma user_version = ${scripts.length};`];
  try {
    await runInTransaction(connection, () => connection.execute(statements.join('\n')));
  } catch (error) {
    throw createDatabaseError(error, 'migration_failed');
  }
}
