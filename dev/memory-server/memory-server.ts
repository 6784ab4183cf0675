import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

import { createAccountRoutes } from './account-routes';
import { ApiError, readBody } from './api-error';
import { createAudioRoutes } from './audio-routes';
import { createAuthRoutes } from './auth-routes';
import { createBillingRoutes } from './billing-routes';
import { createDevRoutes } from './dev-routes';
import { CLOSE_CODES, EventHub, type ServerSocket } from './event-hub';
import type { MagicLink, ServerContext, ServerData } from './server-context';
import { createSyncRoutes } from './sync-routes';

export type { MagicLink };

export const SWITCHES_PATH = '/dev/switches';

const switchesSchema = z.object({
  /** Added to every request. */
  delayMs: z.number().min(0),
  /** Requests and sockets fail as if there were no network. */
  isOffline: z.boolean(),
  /** Every token is refused. */
  isUnauthorized: z.boolean(),
});

export type Switches = z.infer<typeof switchesSchema>;

export type MemoryServerOptions = Partial<Pick<ServerContext, 'getNow' | 'createId' | 'onMagicLink'>>;

/** The API of server/api/openapi.yaml without a database, rate limits, store verification or sweeps. */
export interface MemoryServer {
  /** Rejects while `isOffline` is on. */
  handleRequest(request: Request): Promise<Response>;
  /** Handles the first message of a `/sync/events` socket. Returns the function to call on close. */
  authenticateSocket(socket: ServerSocket, message: string): () => void;
  getSwitches(): Switches;
  /** Also available as `PUT /dev/switches`. */
  setSwitches(changes: Partial<Switches>): void;
  /** Covers the whole server, so a restore also removes later accounts and sessions. */
  createBackup(): ServerData;
  restoreBackup(backup: ServerData): void;
}

export function createMemoryServer(options: MemoryServerOptions = {}): MemoryServer {
  const server: ServerContext = {
    data: { accounts: new Map(), sessions: new Map(), magicLinks: new Map(), purchaseOwners: new Map() },
    events: new EventHub(),
    lastIssuedVersion: 0,
    getNow: options.getNow ?? (() => new Date()),
    createId: options.createId ?? randomUUID,
    onMagicLink: options.onMagicLink ?? (() => undefined),
  };
  let switches: Switches = { delayMs: 0, isOffline: false, isUnauthorized: false };

  function setSwitches(changes: Partial<Switches>): void {
    switches = { ...switches, ...changes };
    if (switches.isOffline) server.events.closeSockets(CLOSE_CODES.goingAway);
    if (switches.isUnauthorized) server.events.closeSockets(CLOSE_CODES.tokenRefused);
  }

  const app = createApp(server, () => switches);
  app.put(SWITCHES_PATH, async (http) => {
    setSwitches(await readBody(http, switchesSchema.partial()));
    return http.json(switches);
  });

  return {
    async handleRequest(request) {
      if (!request.url.endsWith(SWITCHES_PATH)) {
        if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
        if (switches.isOffline) throw new Error('The isOffline switch is on');
      }
      return app.fetch(request);
    },
    authenticateSocket(socket, message) {
      const token = parseSocketToken(message);
      const session = server.data.sessions.get(token);
      if (switches.isOffline) socket.close(CLOSE_CODES.goingAway);
      else if (!session || switches.isUnauthorized) socket.close(CLOSE_CODES.tokenRefused);
      else server.events.add(socket, token, session.userId);
      return () => server.events.remove(socket);
    },
    getSwitches: () => switches,
    setSwitches,
    createBackup: () => structuredClone(server.data),
    restoreBackup(backup) {
      server.events.closeSockets(CLOSE_CODES.goingAway);
      server.data = structuredClone(backup);
    },
  };
}

function createApp(server: ServerContext, getSwitches: () => Switches): Hono {
  const app = new Hono();
  app.use(cors());
  app.use(async (http, next) => {
    if (getSwitches().isUnauthorized && http.req.header('Authorization')) {
      throw new ApiError(401, 'unauthorized', 'the isUnauthorized switch is on');
    }
    await next();
  });
  for (const createRoutes of [
    createAuthRoutes,
    createAccountRoutes,
    createBillingRoutes,
    createSyncRoutes,
    createAudioRoutes,
    createDevRoutes,
  ]) {
    app.route('/', createRoutes(server));
  }
  app.get('/healthz', (http) => http.json({ status: 'ok' }));
  app.on('GET', ['/terms', '/privacy', '/delete-account'], (http) =>
    http.html('<!doctype html><p>The Go server serves the text of this page.</p>'),
  );
  app.notFound((http) => http.json({ code: 'not_found', message: 'no such route' }, 404));
  app.onError((error, http) => {
    const { status, code } =
      error instanceof ApiError ? error : ({ status: 500, code: 'internal_error' } as const);
    return http.json({ code, message: error.message }, status);
  });
  return app;
}

function parseSocketToken(message: string): string {
  try {
    return String(JSON.parse(message).token);
  } catch {
    return '';
  }
}
