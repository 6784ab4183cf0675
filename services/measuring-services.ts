import { fetch } from 'expo/fetch';

import type { MeasuringServices } from '@/lib/services/measuring-services';

import { openClipStore } from './measuring/clip-store';
import { keepScreenAwake } from './measuring/keep-awake';
import { createMotionService } from './measuring/motion';
import { createPlayerService } from './measuring/player';
import { createRecorderService } from './measuring/recorder';
import { createSpeechService } from './measuring/speech';

export function createMeasuringServices(): MeasuringServices {
  return {
    recorder: createRecorderService(),
    player: createPlayerService(),
    speech: createSpeechService(),
    motion: createMotionService(),
    openClipStore,
    fetchClip: fetch,
    keepScreenAwake,
  };
}
