import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '@/features/services/services-context';
import { useForegroundEffect } from '@/features/services/use-foreground-effect';
import { readStoredJson } from '@/features/session/stored-json';
import { useAccount } from '@/features/session/use-account';
import { ClipQueue } from '@/lib/audio/clip-queue';
import { deleteOrphanClips } from '@/lib/audio/clip-references';
import { createClipTransfer } from '@/lib/audio/clip-transfer';
import { getDraftKey } from '@/lib/session/storage-keys';

import { useClipQueueStore } from './clip-queue-store';
import { openUploadLog } from './upload-log';

/** Runs the open account's clip queue, and deletes its orphan clips once. Renders nothing. */
export function AudioSync(): null {
  const { config, network, openClipStore, fetchClip } = useServices();
  const { user, token, database } = useAccount();
  const userId = user.id;

  useEffect(() => {
    const readDraft = (): Promise<unknown> => readStoredJson(getDraftKey(userId, 'running'), z.unknown());
    // A failure leaves files in place, and the next start tries again.
    deleteOrphanClips(openClipStore(userId), database, readDraft).catch(() => undefined);
  }, [openClipStore, userId, database]);

  useEffect(() => {
    if (token === null) return;
    const queue = new ClipQueue({
      database,
      clips: openClipStore(userId),
      transfer: createClipTransfer(fetchClip, config.apiBaseUrl, token),
      uploadLog: openUploadLog(userId),
    });
    useClipQueueStore.setState({ transferClips: () => queue.transferClips() });
    const unsubscribeFromQueue = queue.store.subscribe((state) => useClipQueueStore.setState(state));
    const unsubscribeFromNetwork = network.subscribe((isOnline) => queue.setOnline(isOnline));
    queue.start();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromQueue();
      useClipQueueStore.setState(useClipQueueStore.getInitialState());
      void queue.stop();
    };
  }, [config, network, openClipStore, fetchClip, userId, token, database]);

  useForegroundEffect(() => void useClipQueueStore.getState().transferClips());
  return null;
}
