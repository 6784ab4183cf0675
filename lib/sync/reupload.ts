import { isNotNull } from 'drizzle-orm';

import type { LocalDatabase } from '@/lib/database/local-database';
import { appendMutations } from '@/lib/database/outbox-store';
import { selectRows, upsertRows } from '@/lib/database/row-store';
import type { SyncRow, SyncTableName } from '@/lib/database/rows';
import { outbox, SYNC_TABLE_NAMES } from '@/lib/database/schema';

import { saveSyncState } from './sync-state';

/** For a server that was restored from a backup: zeroes both counters and enqueues every row. */
export function enqueueAllRows(database: LocalDatabase): Promise<void> {
  return database.write(async ({ context }) => {
    // The rows hold the values of their failed entries, so the new entries replace those.
    await context.drizzle.delete(outbox).where(isNotNull(outbox.failedAt));
    for (const table of SYNC_TABLE_NAMES) {
      await appendMutations(context, table, await selectRows(context.drizzle, table), null);
    }
    await saveSyncState(context, { cursor: 0, lastHeadVersion: 0 });
  });
}

/**
 * Copies and enqueues every row of `source`, the file of an account that was lost in a server
 * restore. `source` is unchanged, and repeating the import duplicates nothing. Returns the row count.
 */
export async function importLocalRows(source: LocalDatabase, target: LocalDatabase): Promise<number> {
  const tables: { table: SyncTableName; rows: SyncRow[] }[] = [];
  await source.read(async (queries) => {
    for (const table of SYNC_TABLE_NAMES) tables.push({ table, rows: await selectRows(queries, table) });
  });
  await target.write(async ({ context }) => {
    for (const { table, rows } of tables) {
      await upsertRows(context, table, rows);
      await appendMutations(context, table, rows, null);
    }
  });
  return tables.reduce((rowCount, { rows }) => rowCount + rows.length, 0);
}
