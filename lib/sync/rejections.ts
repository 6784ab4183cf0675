import { and, eq } from 'drizzle-orm';

import type { MutationResult } from '@/lib/api/api-types';
import { combineBaseValues, isInList } from '@/lib/database/outbox-store';
import { outbox } from '@/lib/database/schema';
import type { TransactionContext } from '@/lib/database/transaction-context';

/**
 * For each row with a rejection in `results`, replaces the entries that were not accepted by one
 * entry that carries the row's latest values. It is marked failed, unless the row was edited again:
 * that edit may have corrected the value, so the entry is pushed once more. A row thus has at most
 * one failed entry, which is its last.
 *
 * Call it before the accepted entries of the same response are removed.
 */
export async function recordRejections(
  context: TransactionContext,
  results: MutationResult[],
): Promise<void> {
  const rejectionsById = new Map(
    results.filter((result) => !isAccepted(result)).map((result) => [result.mutationId, result]),
  );
  if (rejectionsById.size === 0) return;
  const acceptedIds = new Set(results.filter(isAccepted).map((result) => result.mutationId));
  const { drizzle } = context;
  const rejectedRows = await drizzle
    .selectDistinct({ table: outbox.table, rowId: outbox.rowId })
    .from(outbox)
    .where(isInList(outbox.mutationId, [...rejectionsById.keys()]));

  for (const { table, rowId } of rejectedRows) {
    const entries = await drizzle
      .select()
      .from(outbox)
      .where(and(eq(outbox.rowId, rowId), eq(outbox.table, table)))
      .orderBy(outbox.id);
    const latest = entries[entries.length - 1];
    if (!latest) continue;
    // Later entries too: two that are rejected in separate batches would replace each other forever.
    const replaced = entries.filter((entry) => !acceptedIds.has(entry.mutationId));
    const replacedIds = replaced.map((entry) => entry.mutationId);
    const rejection = rejectionsById.get(latest.mutationId);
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

export function isAccepted(result: MutationResult): boolean {
  return result.status === 200;
}
