import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { PlayerService } from '@/lib/services/measuring-services';

import { PLAYBACK_MODE } from './audio-modes';

const PROGRESS_INTERVAL_MS = 100;

export function createPlayerService(): PlayerService {
  return {
    async playClip(uri, signal, onProgress) {
      await setAudioModeAsync(PLAYBACK_MODE);
      if (signal.aborted) return;
      // Otherwise iOS deactivates the session 100 ms after a pause, and ends a recording that began since.
      const player = createAudioPlayer(uri, {
        updateInterval: PROGRESS_INTERVAL_MS,
        keepAudioSessionActive: true,
      });
      try {
        await new Promise<void>((resolve, reject) => {
          signal.addEventListener('abort', () => resolve());
          player.addListener('playbackStatusUpdate', ({ error, didJustFinish, currentTime, duration }) => {
            if (error) reject(new Error(`Playback of ${uri} failed: ${error}`));
            else if (didJustFinish) resolve();
            else if (duration > 0) onProgress(currentTime / duration);
          });
          player.play();
        });
      } finally {
        player.pause();
        player.remove();
        player.release();
      }
    },
  };
}
