import { create } from 'zustand';

import type { ClipQueueState } from '@/lib/audio/clip-queue';

interface ClipQueueStore extends ClipQueueState {
  /** Starts a pass of the running queue. Does nothing while no session is open. */
  transferClips: () => Promise<void>;
}

/** The open account's clip queue, as screens see it. `AudioSync` keeps it current. */
export const useClipQueueStore = create<ClipQueueStore>(() => ({
  rejectedIds: [],
  downloadCount: 0,
  transferClips: async () => {},
}));
