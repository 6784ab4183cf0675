import { setAudioModeAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';

import type { SpeechService } from '@/lib/services/measuring-services';

import { PLAYBACK_MODE } from './audio-modes';

export function createSpeechService(): SpeechService {
  return {
    async speakText(text, signal) {
      // On iOS the synthesizer uses the app's audio session, whose default obeys the silent switch.
      await setAudioModeAsync(PLAYBACK_MODE);
      if (signal.aborted) return;
      // An English phone keeps its own voice. Android reads the value as a bare language code, not a tag.
      const language = getLocales()[0].languageCode === 'en' ? undefined : 'en';
      let stopUtterance = (): void => {};
      await new Promise<void>((resolve, reject) => {
        stopUtterance = () => Speech.stop().then(resolve, reject);
        signal.addEventListener('abort', stopUtterance);
        Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
      }).finally(() => signal.removeEventListener('abort', stopUtterance));
    },
  };
}
