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
        // The sync gets the 401 that ends the session.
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
