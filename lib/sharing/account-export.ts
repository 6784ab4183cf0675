import type { User } from '@/lib/api/api-types';
import type { Queries } from '@/lib/database/local-database';
import { selectRows } from '@/lib/database/row-store';
import { SYNC_TABLE_NAMES } from '@/lib/database/schema';

const FORMAT_VERSION = 1;

/** Every row on this phone as JSON, including deleted rows and changes that have not synced. */
export async function exportAccountData(queries: Queries, user: User, now: Date): Promise<string> {
  const tables: Record<string, unknown> = {};
  for (const table of SYNC_TABLE_NAMES) tables[table] = await selectRows(queries, table);
  const { id, email, createdAt } = user;
  const data = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    account: { id, email, createdAt },
    tables,
  };
  return JSON.stringify(data, null, 2);
}
