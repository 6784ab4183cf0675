import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { DevPorts } from '../ports';

import { isListening } from './network';
import { PROJECT_DIRECTORY, requireSuccess, SetupError, startProcess } from './processes';

/** Like `psql` without arguments, this connects to the local server as the current user. */
export const DEFAULT_DATABASE_URL = 'postgres:///storypole_dev';
const DEFAULT_REDIS_URL = 'redis://localhost:6379';
const DEV_JWT_SECRET = 'storypole-dev-secret-that-no-deployment-may-use';
const POLL_INTERVAL_MS = 100;

const POSTGRES_HELP = `The server could not start; its error is above. If it could not connect to PostgreSQL:
  - Start PostgreSQL.
  - Give your user a role that can create databases: sudo -u postgres createuser --createdb "$USER"
  - Or name another server: DATABASE_URL=postgres://user:password@localhost:5432/storypole_dev`;

export interface GoServerOptions {
  ports: DevPorts;
  /** The host in sign-in links. */
  publicHost: string;
  databaseUrl: string;
  /** Holds the binary and the voice clips. */
  dataDirectory: string;
}

/** Builds and starts the dev server, and resolves when it accepts requests. */
export async function startGoServer(options: GoServerOptions): Promise<ChildProcess> {
  const { ports, publicHost, databaseUrl, dataDirectory } = options;
  const redisUrl = process.env.REDIS_URL ?? DEFAULT_REDIS_URL;
  await warnIfRedisIsDown(redisUrl);

  // `go run` would not pass a termination signal on to the server.
  const binaryPath = join(dataDirectory, 'server');
  console.log('Building the server…');
  await requireSuccess(
    startProcess('go', ['-C', join(PROJECT_DIRECTORY, 'server'), 'build', '-o', binaryPath, './dev']),
  );

  const server = startProcess(binaryPath, [], {
    env: {
      ...process.env,
      PORT: String(ports.api),
      DATABASE_URL: databaseUrl,
      REDIS_URL: redisUrl,
      JWT_SECRET: process.env.JWT_SECRET ?? DEV_JWT_SECRET,
      PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${publicHost}:${ports.api}`,
      SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      AUDIO_DIRECTORY: join(dataDirectory, 'audio'),
    },
  });
  while (!(await isListening('localhost', ports.api))) {
    if (server.exitCode !== null) throw new SetupError(POSTGRES_HELP);
    await delay(POLL_INTERVAL_MS);
  }
  return server;
}

async function warnIfRedisIsDown(redisUrl: string): Promise<void> {
  const { hostname, port } = new URL(redisUrl);
  const redisPort = Number(port || 6379);
  if (await isListening(hostname, redisPort)) return;
  console.warn(
    `Redis is not answering at ${hostname}:${redisPort}. Start it, or set REDIS_URL. ` +
      'Until then the app works, but the background sweeps do not run.',
  );
}
