import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import type { DevPorts } from '../ports';
import { isListening } from './network';
import { hasExited, PROJECT_DIRECTORY, requireSuccess, SetupError, startProcess } from './processes';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/storypole_dev';
export const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379';
const DEV_JWT_SECRET = 'storypole-dev-secret-that-no-deployment-may-use';
const POLL_INTERVAL_MS = 100;

const START_FAILURE_HELP = `The server stopped; its error is above. If PostgreSQL refused the connection:
  - Give the password of the postgres role: PGPASSWORD=…
  - Or create that role, which Homebrew's PostgreSQL lacks: createuser --superuser postgres
  - Or name another role or server in DATABASE_URL (TEST_DATABASE_URL for tests).`;

export interface GoServerOptions {
  ports: DevPorts;
  /** The host in sign-in links. */
  publicHost: string;
  databaseUrl: string;
  redisUrl: string;
  /** Holds the binary and the voice clips. */
  dataDirectory: string;
}

/** Builds and starts the dev server, and resolves when it accepts requests. */
export async function startGoServer(options: GoServerOptions): Promise<ChildProcess> {
  const { ports, publicHost, databaseUrl, redisUrl, dataDirectory } = options;
  const postgresAddress = await findUnreachableAddress(databaseUrl, 5432);
  if (postgresAddress) {
    throw new SetupError(
      `PostgreSQL is not answering at ${postgresAddress}. Start it, or set DATABASE_URL ` +
        '(TEST_DATABASE_URL for tests). "npm run dev:memory" needs no database.',
    );
  }
  const redisAddress = await findUnreachableAddress(redisUrl, 6379);
  if (redisAddress) {
    console.warn(
      `Redis is not answering at ${redisAddress}. Start it, or set REDIS_URL. ` +
        'Until then the app works, but the background sweeps do not run.',
    );
  }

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
    if (hasExited(server)) throw new SetupError(START_FAILURE_HELP);
    await delay(POLL_INTERVAL_MS);
  }
  return server;
}

/** The TCP address in `serviceUrl`, if nothing listens there. A Unix socket is not checked. */
async function findUnreachableAddress(serviceUrl: string, defaultPort: number): Promise<string | undefined> {
  const url = URL.parse(serviceUrl);
  if (!url?.hostname) return undefined;
  const port = Number(url.port || defaultPort);
  return (await isListening(url.hostname, port)) ? undefined : `${url.hostname}:${port}`;
}
