import { sql } from 'drizzle-orm';

import type { ApiFailure } from '@/lib/api/api-failure';
import type { Mutation, MutationResult } from '@/lib/api/api-types';
import { isInList } from '@/lib/database/outbox-store';
import type { OutboxEntry } from '@/lib/database/rows';
import { outbox } from '@/lib/database/schema';
import type { TransactionContext } from '@/lib/database/transaction-context';

import { readNextBatch } from './next-batch';
import { isAccepted, recordRejections } from './rejections';
import { readSyncState, saveSyncState } from './sync-state';
import type { SyncStepContext } from './sync-step';

/** Pushes batches, oldest first, until no entry is pending. Returns the failure that stopped it. */
export async function pushOutbox(step: SyncStepContext): Promise<ApiFailure | null> {
  for (;;) {
    const entries = await step.database.read((queries) => readNextBatch(queries, step.pushSize.value));
    if (entries.length === 0) return null;
    const failure = await pushBatch(step, entries);
    if (failure) return failure;
  }
}

async function pushBatch(step: SyncStepContext, entries: OutboxEntry[]): Promise<ApiFailure | null> {
  const { lastHeadVersion } = await step.database.read(readSyncState);
  const mutations = entries.map(createMutation);
  const response = await step.api.pushMutations({ lastHeadVersion, mutations }, step.signal);
  if (!response.ok) return handleFailure(step, entries, response.error);

  const { headVersion, results } = response.value;
  if (!entries.every((entry, index) => results[index]?.mutationId === entry.mutationId)) {
    const message = 'The results of the push response do not match its mutations';
    return handleFailure(step, entries, { kind: 'unreachable', message });
  }
  step.pushSize.double();
  await step.database.write(async ({ context }) => {
    await applyResults(context, results);
    await saveSyncState(context, { lastHeadVersion: headVersion });
  });
  return null;
}

function createMutation({ mutationId, table, rowId, op, payload, baseValues }: OutboxEntry): Mutation {
  return { mutationId, table, rowId, op, payload: payload as Mutation['payload'], baseValues };
}

async function applyResults(context: TransactionContext, results: MutationResult[]): Promise<void> {
  await recordRejections(context, results);
  // By mutation id, never by row id: the row may have been edited again during the request.
  const acceptedIds = results.filter(isAccepted).map((result) => result.mutationId);
  await context.drizzle.delete(outbox).where(isInList(outbox.mutationId, acceptedIds));
  context.changedTables.add('outbox');
}

/** Returns null if the push can go on at once. */
async function handleFailure(
  step: SyncStepContext,
  entries: OutboxEntry[],
  failure: ApiFailure,
): Promise<ApiFailure | null> {
  const mutationIds = entries.map((entry) => entry.mutationId);
  if (failure.kind === 'server' && failure.status === 413) {
    step.pushSize.halve(entries.length);
    if (entries.length === 1) {
      const results = mutationIds.map((mutationId) => ({ ...failure, mutationId }));
      await step.database.write(({ context }) => applyResults(context, results));
    }
    return null;
  }
  if (failure.kind === 'unreachable' && failure.isTimeout) step.pushSize.halve(entries.length);
  await step.database.write(({ context }) =>
    context.drizzle
      .update(outbox)
      .set({ attempts: sql`${outbox.attempts} + 1`, lastError: failure.message })
      .where(isInList(outbox.mutationId, mutationIds)),
  );
  return failure;
}
