import { useEffect, useState } from 'react';

import { useClipQueueStore } from '@/features/audio/clip-queue-store';
import { openUploadLog } from '@/features/audio/upload-log';
import { useServices } from '@/features/services/services-context';
import { useAccount } from '@/features/session/use-account';
import { useLocalQuery } from '@/features/session/use-local-query';
import { readClipReferences } from '@/lib/audio/clip-references';
import type { LocalDatabase } from '@/lib/database/local-database';
import { readSyncProgress } from '@/lib/sync/sync-status';

interface UnsyncedWork {
  /** Outbox entries, and clips of saved calculations, that only this phone has. Undefined until read. */
  unsyncedCount: number | undefined;
  isPushing: boolean;
}

/** Tries to send everything once, on mount, and counts what is left. */
export function useUnsyncedWork(): UnsyncedWork {
  const { openClipStore } = useServices();
  const { user, token, syncEngine } = useAccount();
  const [isPushing, setIsPushing] = useState(token !== null);

  async function countUnsynced(database: LocalDatabase): Promise<number> {
    const [progress, { allIds }, storedIds, uploadedIds] = await Promise.all([
      database.read(readSyncProgress),
      readClipReferences(database),
      openClipStore(user.id).listIds(),
      openUploadLog(user.id).listIds(),
    ]);
    const unsentIds = storedIds.filter((clipId) => allIds.has(clipId) && !uploadedIds.includes(clipId));
    return progress.pendingCount + progress.failedCount + unsentIds.length;
  }

  const { data: unsyncedCount } = useLocalQuery({
    // An upload changes no table, so the end of the push triggers a new count.
    key: ['unsyncedCount', isPushing],
    tables: ['outbox'],
    query: countUnsynced,
    keepsPreviousData: true,
  });

  useEffect(() => {
    if (token === null) return;
    const pushes = [syncEngine.syncNow(), useClipQueueStore.getState().transferClips()];
    void Promise.all(pushes).then(() => setIsPushing(false));
  }, [syncEngine, token]);

  return { unsyncedCount, isPushing };
}
