import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseService, SqlValue } from '@/lib/database/database-service';

export function createDatabaseService(): DatabaseService {
  return {
    async open(fileName) {
      const database = await openDatabaseAsync(fileName);
      return {
        execute: (script) => database.execAsync(script),
        query: (statement, parameters) => queryRawRows(database, statement, parameters),
        close: () => database.closeAsync(),
      };
    },
    async delete(fileName) {
      // `deleteDatabaseAsync` rejects a missing file; opening creates it.
      const database = await openDatabaseAsync(fileName);
      await database.closeAsync();
      await deleteDatabaseAsync(fileName);
    },
  };
}

async function queryRawRows(
  database: SQLiteDatabase,
  source: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}
