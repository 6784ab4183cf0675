import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { WebSocketServer } from 'ws';

import { createMemoryServer, type MemoryServer, type MemoryServerOptions } from './memory-server';

export interface StartOptions extends MemoryServerOptions {
  /** 0 chooses a free port. */
  port: number;
  /** Defaults to loopback. A phone on the network needs `0.0.0.0`. */
  host?: string;
}

export interface RunningMemoryServer {
  server: MemoryServer;
  /** The loopback address. */
  url: string;
  stop(): Promise<void>;
}

export async function startMemoryServer(options: StartOptions): Promise<RunningMemoryServer> {
  const server = createMemoryServer(options);
  const httpServer = createServer(
    getRequestListener(
      (request, { incoming }) =>
        server.handleRequest(request).catch(() => {
          // The isOffline switch: the client sees a dropped connection, never this response.
          incoming.socket.destroy();
          return new Response(null, { status: 503 });
        }),
      { overrideGlobalObjects: false },
    ),
  );
  await once(httpServer.listen(options.port, options.host ?? '127.0.0.1'), 'listening');

  const socketServer = new WebSocketServer({ server: httpServer, path: '/sync/events' });
  socketServer.on('connection', (socket) => {
    socket.on('error', () => socket.terminate());
    socket.once('message', (message) =>
      socket.once('close', server.authenticateSocket(socket, String(message))),
    );
  });

  return {
    server,
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async stop() {
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
