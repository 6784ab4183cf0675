import { and, eq, isNotNull, type SQL } from 'drizzle-orm';

import type { ErrorCode } from '@/lib/api/api-types';
import type { LocalDatabase } from '@/lib/database/local-database';
import { selectRows, upsertRows } from '@/lib/database/row-store';
import { SYNC_TABLES, type OutboxEntry } from '@/lib/database/rows';
import { outbox } from '@/lib/database/schema';

import { saveSyncState } from './sync-state';

/** An edit that the server rejected. `payload` is the row, and `lastError` the technical reason. */
export interface FailedEntry extends OutboxEntry {
  errorCode: ErrorCode;
}

/** Oldest first. The result changes with the `outbox` table. */
export async function listFailedEntries(database: LocalDatabase): Promise<FailedEntry[]> {
  const entries = await database.read((queries) =>
    queries.select().from(outbox).where(isNotNull(outbox.failedAt)).orderBy(outbox.id),
  );
  return entries.map((entry) => ({ ...entry, errorCode: entry.lastError?.split(':')[0] as ErrorCode }));
}

export function retryFailedEntry(database: LocalDatabase, mutationId: string): Promise<void> {
  return database.write(async ({ context }) => {
    await context.drizzle.update(outbox).set({ failedAt: null }).where(isFailedEntry(mutationId));
    context.changedTables.add('outbox');
    context.hasNewMutations = true;
  });
}

/** Drops the edit and returns its row to the server's state. A row that never synced is removed. */
export function discardFailedEntry(database: LocalDatabase, mutationId: string): Promise<void> {
  return database.write(async ({ context }) => {
    const [entry] = await context.drizzle.delete(outbox).where(isFailedEntry(mutationId)).returning();
    if (!entry) return;
    const { table, rowId, baseValues } = entry;
    if (baseValues) {
      const rows = await selectRows(context.drizzle, table, rowId);
      await upsertRows(
        context,
        table,
        rows.map((row) => ({ ...row, ...baseValues })),
      );
    } else {
      await context.drizzle.delete(SYNC_TABLES[table]).where(eq(SYNC_TABLES[table].id, rowId));
    }
    // The entry may have overlaid newer values of the server, which only a full pull returns.
    await saveSyncState(context, { cursor: 0 });
    context.changedTables.add(table).add('outbox').add('sync_state');
  });
}

function isFailedEntry(mutationId: string): SQL | undefined {
  return and(eq(outbox.mutationId, mutationId), isNotNull(outbox.failedAt));
}
