import type { ApiClient } from '@/lib/api/api-client';

import { RetryTimer, type Scheduler } from './retry-timer';

/** Keeps a WebSocket open, reconnecting with backoff. Returns the function that closes it. */
export function openEventStream(
  api: Pick<ApiClient, 'streamSyncEvents'>,
  scheduler: Scheduler,
  requestSync: () => void,
): () => void {
  const retryTimer = new RetryTimer(scheduler);
  let closeSocket: () => void;

  function connect(): void {
    closeSocket = api.streamSyncEvents({
      onPull() {
        retryTimer.reset();
        requestSync();
      },
      onClose(isTokenRefused) {
        retryTimer.schedule(connect);
        // A token that arrives late on a slow link is refused too, so only a 401 ends the session.
        if (isTokenRefused) requestSync();
      },
    });
  }

  connect();
  return () => {
    retryTimer.reset();
    closeSocket();
  };
}
