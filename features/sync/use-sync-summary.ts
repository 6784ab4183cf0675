import { useSyncExternalStore } from 'react';

import { useAccount } from '@/features/session/use-account';
import type { SyncStatus } from '@/lib/sync/sync-status';

import { summarizeSync, type SyncSummary } from './summarize-sync';

export function useSyncSummary(): SyncSummary & { status: SyncStatus } {
  const { syncEngine, token } = useAccount();
  const status = useSyncExternalStore(syncEngine.subscribe, syncEngine.getStatus);
  return { ...summarizeSync(status, token !== null), status };
}
