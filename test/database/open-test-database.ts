import { randomUUID } from 'node:crypto';

import {
  openLocalDatabase,
  type LocalDatabase,
  type LocalDatabaseOptions,
} from '@/lib/database/local-database';

import { createNodeDatabaseService } from './node-database-service';

/** Opens an empty, migrated database in memory. */
export function openTestDatabase(options: Partial<LocalDatabaseOptions> = {}): Promise<LocalDatabase> {
  return openLocalDatabase({
    databaseService: createNodeDatabaseService(),
    userId: 'test',
    getNow: () => new Date(),
    createId: randomUUID,
    ...options,
  });
}
