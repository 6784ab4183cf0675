import { syncState } from '@/lib/database/schema';
import type { Queries, TransactionContext } from '@/lib/database/transaction-context';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

export async function readSyncState(queries: Queries): Promise<SyncState> {
  const state = await queries.select().from(syncState).get();
  return state ?? { cursor: 0, lastHeadVersion: 0, lastSyncedAt: null };
}

export async function saveSyncState(context: TransactionContext, values: Partial<SyncState>): Promise<void> {
  await context.drizzle
    .insert(syncState)
    .values({ id: 1, ...values })
    .onConflictDoUpdate({ target: syncState.id, set: values });
}
