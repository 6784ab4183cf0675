import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { DatabaseService, SqlConnection, SqlValue } from '@/lib/database/database-service';

/**
 * Real SQLite for Node. Files are stored in `directory`; without it they are held in memory, where
 * they survive `close` until they are deleted.
 */
export function createNodeDatabaseService(directory?: string): DatabaseService {
  return directory === undefined ? createMemoryService() : createFileService(directory);
}

function createFileService(directory: string): DatabaseService {
  return {
    async open(fileName) {
      const database = new Database(join(directory, fileName));
      return createConnection(database, () => database.close());
    },
    delete: async (fileName) => rmSync(join(directory, fileName), { force: true }),
  };
}

function createMemoryService(): DatabaseService {
  const databases = new Map<string, Database>();
  return {
    async open(fileName) {
      const database = databases.get(fileName) ?? new Database();
      databases.set(fileName, database);
      return createConnection(database, () => {
        if (database.inTransaction) database.exec('rollback');
      });
    },
    async delete(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
  };
}

function createConnection(database: Database, close: () => void): SqlConnection {
  return {
    execute: async (script) => database.exec(script),
    async query(statement, parameters) {
      // The driver returns objects keyed by column name. In a subquery, SQLite makes the names unique.
      const source = /^\s*(select|with)\b/i.test(statement) ? `select * from (${statement})` : statement;
      return database.all(source, parameters).map((row) => Object.values(row) as SqlValue[]);
    },
    close: async () => close(),
  };
}
