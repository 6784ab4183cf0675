import { useEffect, useState } from 'react';

import { showError } from '@/components/flash';
import { useServices } from '@/features/services/services-context';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import { useAccount } from '@/features/session/use-account';

import { useClipQueueStore } from './clip-queue-store';

export interface ClipPlayer {
  /** `missing` is a clip of another device that has not been downloaded. It plays when it arrives. */
  state: 'stopped' | 'playing' | 'missing';
  /** From 0 to 1. */
  progress: number;
  setIsPlaying(isPlaying: boolean): void;
}

export function useClipPlayer(clipId: string, startsPlaying: boolean): ClipPlayer {
  const { player, openClipStore } = useServices();
  const userId = useAccount().user.id;
  const isScreenActive = useIsScreenActive();
  const downloadCount = useClipQueueStore((state) => state.downloadCount);
  const [isPlaying, setIsPlaying] = useState(startsPlaying);
  const [progress, setProgress] = useState(0);
  // Undefined until the store has answered.
  const [uri, setUri] = useState<string | null>();
  const isStored = typeof uri === 'string';
  if (isPlaying && !isScreenActive) setIsPlaying(false);

  useEffect(() => {
    if (isStored) return;
    openClipStore(userId)
      .findUri(clipId)
      .then(setUri, () => setUri(null));
  }, [openClipStore, userId, clipId, isStored, downloadCount]);

  useEffect(() => {
    if (uri === null) void useClipQueueStore.getState().transferClips();
  }, [uri]);

  useEffect(() => {
    if (!isPlaying || !uri) return;
    const controller = new AbortController();
    void player
      .playClip(uri, controller.signal, setProgress)
      .catch(() => showError('This voice note could not be played.'))
      .then(() => controller.signal.aborted || setIsPlaying(false));
    return () => {
      controller.abort();
      setProgress(0);
    };
  }, [player, uri, isPlaying]);

  const storedState = isPlaying ? 'playing' : 'stopped';
  return { state: uri === null ? 'missing' : storedState, progress, setIsPlaying };
}
