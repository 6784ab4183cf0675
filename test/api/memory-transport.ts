import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { MemoryServer } from '@/dev/memory-server/memory-server';
import { createApiClient, type ApiClient, type ApiTransport } from '@/lib/api/api-client';
import type { EventSocket } from '@/lib/api/event-socket';

/** Never dialled: the transport hands each request to the server object. */
export const MEMORY_BASE_URL = 'http://127.0.0.1';

/** Connects an API client to `server` without sockets. */
export function createMemoryTransport(server: MemoryServer): Required<ApiTransport> {
  return { adapter: createAdapter(server), createSocket: () => createSocket(server) };
}

export function createMemoryApiClient(server: MemoryServer): ApiClient {
  return createApiClient({ baseUrl: MEMORY_BASE_URL, transport: createMemoryTransport(server) });
}

function createAdapter(server: MemoryServer): AxiosAdapter {
  return async (config) => {
    const request = new Request(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data,
    });
    const response = await server.handleRequest(request).catch(() => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });
    const { status, statusText } = response;
    return { status, statusText, config, headers: {}, data: await response.text() };
  };
}

function createSocket(server: MemoryServer): EventSocket {
  const listeners = new Map<string, (event: { code?: number }) => void>();
  let isClosed = false;
  let unsubscribe: (() => void) | undefined;

  /** Asynchronous, like a real socket's events. */
  function dispatchEvent(type: string, event: { code?: number } = {}): void {
    void Promise.resolve().then(() => isClosed || listeners.get(type)?.(event));
  }

  dispatchEvent('open');
  return {
    addEventListener: (type, listener) => listeners.set(type, listener),
    send(message) {
      unsubscribe = server.authenticateSocket(
        { send: () => dispatchEvent('message'), close: (code) => dispatchEvent('close', { code }) },
        message,
      );
    },
    close() {
      isClosed = true;
      unsubscribe?.();
    },
  };
}
