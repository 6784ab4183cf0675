import type { ApiFailure, ApiResult } from '@/lib/api/api-failure';
import type { PullResponse } from '@/lib/api/api-types';
import { upsertRows } from '@/lib/database/row-store';
import { SYNC_TABLE_NAMES } from '@/lib/database/schema';
import type { TransactionContext } from '@/lib/database/transaction-context';

import { overlayPendingEdits } from './overlay';
import { readSyncState, saveSyncState } from './sync-state';
import type { SyncStepContext } from './sync-step';

/** Pulls and commits pages until none is left. Returns the failure that stopped it. */
export async function pullChanges(step: SyncStepContext): Promise<ApiFailure | null> {
  const state = await step.database.read(readSyncState);
  let since = state.cursor;
  let request: Promise<ApiResult<PullResponse>> | null = requestPage(step, since, state.lastHeadVersion);
  while (request) {
    const response: ApiResult<PullResponse> = await request;
    if (!response.ok) return response.error;
    const page: PullResponse = response.value;
    // The next page downloads while this one is written.
    request = page.hasMore ? requestPage(step, page.cursor, page.headVersion) : null;
    const isApplied = await step.database.write(({ context }) => applyPage(context, since, page));
    if (!isApplied) return pullChanges(step);
    since = page.cursor;
  }
  return null;
}

async function requestPage(
  { api, pullSize, signal }: SyncStepContext,
  since: number,
  lastHeadVersion: number,
): Promise<ApiResult<PullResponse>> {
  const limit = pullSize.value;
  const response = await api.pullRows({ since: since || undefined, lastHeadVersion, limit }, signal);
  if (response.ok) pullSize.double();
  else if (response.error.kind === 'unreachable' && response.error.isTimeout) pullSize.halve(limit);
  return response;
}

/** Returns false, and writes nothing, if the cursor was reset while the page was in flight. */
async function applyPage(context: TransactionContext, since: number, page: PullResponse): Promise<boolean> {
  if ((await readSyncState(context.drizzle)).cursor !== since) return false;
  const pulledRows = await overlayPendingEdits(context.drizzle, page.rows);
  for (const table of SYNC_TABLE_NAMES) {
    const rows = pulledRows.filter((pulled) => pulled.table === table).map((pulled) => pulled.row);
    if (rows.length > 0) await upsertRows(context, table, rows);
  }
  await saveSyncState(context, {
    cursor: page.cursor,
    lastHeadVersion: page.headVersion,
    lastSyncedAt: page.hasMore ? undefined : context.now.toISOString(),
  });
  return true;
}
