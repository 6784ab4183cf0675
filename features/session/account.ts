import type { ApiClient } from '@/lib/api/api-client';
import type { User } from '@/lib/api/api-types';
import { openLocalDatabase, type LocalDatabase } from '@/lib/database/local-database';
import type { Services } from '@/lib/services/services';
import type { SyncEngine } from '@/lib/sync/sync-engine';

import type { UnitStore } from './unit-store';

/** The open account. `api` and `syncEngine` are replaced whenever `token` is. */
export interface Account {
  user: User;
  /** Null after the server refused the session: the data is usable, and sync waits for a sign-in. */
  token: string | null;
  api: ApiClient;
  database: LocalDatabase;
  syncEngine: SyncEngine;
  unitStore: UnitStore;
}

export function openAccountDatabase(services: Services, userId: string): Promise<LocalDatabase> {
  return openLocalDatabase({
    databaseService: services.databases,
    userId,
    getNow: () => new Date(),
    createId: services.generateId,
  });
}
