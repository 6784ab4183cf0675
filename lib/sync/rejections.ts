import { and, eq } from 'drizzle-orm';

import type { MutationResult } from '@/lib/api/api-types';
import { combineBaseValues, isInList } from '@/lib/database/outbox-store';
import { outbox } from '@/lib/database/schema';
import type { TransactionContext } from '@/lib/database/transaction-context';

/**
 * Replaces the rejected entries of each row by one entry that carries the row's latest values.
 * It is marked failed, unless the row was edited again: that edit may have corrected the value, so
 * the entry is pushed once more. A row thus has at most one failed entry, which is its last.
 *
 * Call it before the accepted entries of the same response are removed.
 */
export async function recordRejections(
  context: TransactionContext,
  results: MutationResult[],
): Promise<void> {
  if (results.length === 0) return;
  const { drizzle } = context;
  const resultsById = new Map(results.map((result) => [result.mutationId, result]));
  const rejectedRows = await drizzle
    .selectDistinct({ table: outbox.table, rowId: outbox.rowId })
    .from(outbox)
    .where(isInList(outbox.mutationId, [...resultsById.keys()]));

  for (const { table, rowId } of rejectedRows) {
    const entries = await drizzle
      .select()
      .from(outbox)
      .where(and(eq(outbox.rowId, rowId), eq(outbox.table, table)))
      .orderBy(outbox.id);
    const latest = entries[entries.length - 1];
    if (!latest) continue;
    const replaced = entries.filter((entry) => resultsById.has(entry.mutationId) || entry.failedAt !== null);
    const replacedIds = replaced.map((entry) => entry.mutationId);
    const rejection = resultsById.get(latest.mutationId);
    await drizzle.delete(outbox).where(isInList(outbox.mutationId, replacedIds));
    await drizzle.insert(outbox).values({
      mutationId: context.createId(),
      table,
      rowId,
      op: latest.op,
      payload: latest.payload,
      baseValues: combineBaseValues(replaced),
      attempts: latest.attempts + 1,
      lastError: rejection ? `${rejection.code}: ${rejection.message}` : null,
      failedAt: rejection ? context.now.toISOString() : null,
    });
  }
}
