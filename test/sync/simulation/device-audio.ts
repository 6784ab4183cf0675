import { ClipQueue } from '@/lib/audio/clip-queue';
import { createClipTransfer, type FetchClip } from '@/lib/audio/clip-transfer';
import type { LocalDatabase } from '@/lib/database/local-database';
import { createClipBytes, createMemoryClipStore } from '@/test/measuring/memory-clips';

import type { SimulatedServer, World } from './world';

/** The simulation runs each pass itself. */
const IDLE_SCHEDULER = { setTimer: () => () => undefined, getRandom: () => 0 };

/** One account's clips on one device, moved by the real clip queue. */
export class DeviceAudio {
  readonly clips = createMemoryClipStore();

  /** Returns the clip's id, which is also its content. */
  recordClip(world: World): string {
    const clipId = world.createId();
    void this.clips.writeClip(clipId, createClipBytes(clipId));
    return clipId;
  }

  transferClips(database: LocalDatabase, server: SimulatedServer, token: string): Promise<void> {
    return new ClipQueue({
      database,
      clips: this.clips,
      transfer: createClipTransfer(server.fetchClip, server.url, token),
      uploadLog: { listIds: async () => [], saveIds: async () => {} },
      scheduler: IDLE_SCHEDULER,
    }).transferClips();
  }
}

export function createFaultyFetch(world: World, fetchClip: FetchClip): FetchClip {
  return async (url, request) => {
    const fault = world.chooseWeighted({ none: 7, lostRequest: 1, lostResponse: 1, captivePortal: 1 });
    if (fault === 'captivePortal') return new Response('<html>Accept the terms</html>');
    const response = fault === 'lostRequest' ? null : await fetchClip(url, request);
    if (!response || fault === 'lostResponse') throw new TypeError('Network request failed');
    return response;
  };
}
