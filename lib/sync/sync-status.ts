import { count, sql } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { outbox, syncState } from '@/lib/database/schema';
import type { Queries } from '@/lib/database/transaction-context';

import type { SyncFailure } from './sync-cycle';

interface SyncProgress {
  /** Outbox entries that wait to be pushed. */
  pendingCount: number;
  /** Outbox entries that the server rejected. */
  failedCount: number;
  /** The end of the last complete sync, as an ISO timestamp. */
  lastSyncedAt: string | null;
}

interface SyncFacts extends SyncProgress {
  isSyncing: boolean;
  isOnline: boolean;
  /** Why the last attempt failed; null after a success. */
  failure: SyncFailure | null;
}

export interface SyncStatus extends SyncFacts {
  state: 'synced' | 'syncing' | 'offline' | 'failed';
}

export interface SyncStatusStore extends Pick<StoreApi<SyncStatus>, 'getState' | 'subscribe'> {
  update(facts: Partial<SyncFacts>): void;
}

export function createSyncStatusStore(): SyncStatusStore {
  const store = createStore<SyncStatus>(() => ({
    state: 'syncing',
    pendingCount: 0,
    failedCount: 0,
    lastSyncedAt: null,
    isSyncing: false,
    isOnline: true,
    failure: null,
  }));
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    update: (facts) =>
      store.setState((status) => ({ ...facts, state: deriveState({ ...status, ...facts }) })),
  };
}

/** A retry keeps the state of the failure before it, so that the indicator does not flicker. */
function deriveState(facts: SyncFacts): SyncStatus['state'] {
  if (!facts.isOnline || facts.failure?.kind === 'unreachable') return 'offline';
  if (facts.failure || facts.failedCount > 0) return 'failed';
  return facts.isSyncing || facts.pendingCount > 0 ? 'syncing' : 'synced';
}

export async function readSyncProgress(queries: Queries): Promise<SyncProgress> {
  const [row] = await queries
    .select({
      entryCount: count(),
      failedCount: count(outbox.failedAt),
      lastSyncedAt: sql<string | null>`(select ${syncState.lastSyncedAt} from ${syncState})`,
    })
    .from(outbox);
  const { entryCount = 0, failedCount = 0, lastSyncedAt = null } = row ?? {};
  return { pendingCount: entryCount - failedCount, failedCount, lastSyncedAt };
}
