import type { MeasuringServices } from '@/lib/services/measuring-services';

import { browserPlayer, browserRecorder, browserSpeech } from './measuring/audio';
import { openBrowserClipStore } from './measuring/clip-store';
import { browserMotion } from './measuring/motion';

export function createBrowserMeasuringServices(): MeasuringServices {
  return {
    recorder: browserRecorder,
    player: browserPlayer,
    speech: browserSpeech,
    motion: browserMotion,
    openClipStore: openBrowserClipStore,
    fetchClip: (url, request) => fetch(url, request),
    keepScreenAwake: () => () => {},
  };
}
