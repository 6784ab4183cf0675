import { isNull, sql } from 'drizzle-orm';

import type { OutboxEntry } from '@/lib/database/rows';
import { outbox } from '@/lib/database/schema';
import type { Queries } from '@/lib/database/transaction-context';

/** About 15 s, the request timeout, at 280 kbit/s. 500 time entries are a third of it. */
const MAX_BATCH_BYTES = 512 * 1024;

/** The oldest pending entries: at most `maxCount` and `MAX_BATCH_BYTES` of JSON, but at least one. */
export async function readNextBatch(queries: Queries, maxCount: number): Promise<OutboxEntry[]> {
  const isPending = isNull(outbox.failedAt);
  // `octet_length` does not load the JSON, of which 500 cut lists have tens of megabytes.
  const sizes = await queries
    .select({
      byteCount: sql<number>`octet_length(${outbox.payload}) + coalesce(octet_length(${outbox.baseValues}), 0)`,
    })
    .from(outbox)
    .where(isPending)
    .orderBy(outbox.id)
    .limit(maxCount);
  if (sizes.length === 0) return [];

  let totalBytes = 0;
  const fittingCount = sizes.filter(({ byteCount }) => (totalBytes += byteCount) <= MAX_BATCH_BYTES).length;
  return queries.select().from(outbox).where(isPending).orderBy(outbox.id).limit(Math.max(fittingCount, 1));
}
