import { WebSocket } from 'ws';

import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import type { EventSocket } from '@/lib/api/event-socket';

/** A client over real sockets. Node 20 has no global `WebSocket`. */
export function createNodeApiClient(baseUrl: string): ApiClient {
  return createApiClient({
    baseUrl,
    transport: { createSocket: (url) => new WebSocket(url) as EventSocket },
  });
}
