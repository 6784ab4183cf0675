import { hasErrorCode, type ApiFailure } from '@/lib/api/api-failure';

import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { enqueueAllRows } from './reupload';
import type { SyncStepContext } from './sync-step';

/** `local` is a failure on the device, such as a `DatabaseError` for a full disk. */
export type SyncFailure = ApiFailure | { kind: 'local'; message: string; cause: unknown };

/** Pushes, then pulls. Returns null on success, and never rejects. */
export async function runSyncCycle(step: SyncStepContext): Promise<SyncFailure | null> {
  try {
    const failure = await pushThenPull(step);
    if (!failure || !hasErrorCode(failure, 'unknown_sync_version')) return failure;
    await enqueueAllRows(step.database);
    return await pushThenPull(step);
  } catch (cause) {
    return { kind: 'local', message: String(cause), cause };
  }
}

async function pushThenPull(step: SyncStepContext): Promise<ApiFailure | null> {
  return (await pushOutbox(step)) ?? pullChanges(step);
}
