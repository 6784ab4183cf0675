import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { startSmtpListener } from '@/dev/scripts/smtp-listener';

const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';
const REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/1';
const START_TIMEOUT_MS = 60_000;

/** A cold Go build on a busy machine takes minutes. */
export const GO_SERVER_SETUP_TIMEOUT_MS = 600_000;

const runProgram = promisify(execFile);

export interface GoServer {
  url: string;
  databaseUrl: string;
  /** The token of the latest sign-in link that was mailed to `email`. */
  getMagicLinkToken(email: string): string | undefined;
  /** Ends the process with SIGKILL, and starts it again on the same port and database. */
  killAndRestart(): Promise<void>;
  /** Also drops the database and removes the audio directory. */
  stop(): Promise<void>;
}

/** Builds and starts server/dev on a free port, with a new database. Run it from the project root. */
export async function startGoServer(): Promise<GoServer> {
  const directory = await mkdtemp(join(tmpdir(), 'storypole-server-'));
  const executable = join(directory, 'server');
  await runProgram('go', ['-C', 'server', 'build', '-o', executable, './dev']);

  const databaseName = `storypole_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: databaseName }).href;
  const tokensByEmail = new Map<string, string | null>();
  const mailServer = await startSmtpListener(0, (link) =>
    tokensByEmail.set(link.email, new URL(link.url).searchParams.get('token')),
  );
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: mailServer.url,
    AUDIO_DIRECTORY: join(directory, 'audio'),
  };
  let child: ChildProcess;

  async function startProcess(): Promise<void> {
    child = spawn(executable, { env: environment });
    await waitUntilHealthy(child, url);
  }

  async function stop(): Promise<void> {
    await killProcess(child);
    await mailServer.stop();
    await rm(directory, { recursive: true });
    await runProgram('psql', [
      '-c',
      `drop database if exists ${databaseName} with (force)`,
      ADMIN_DATABASE_URL,
    ]);
  }

  await startProcess().catch(async (error: unknown) => {
    await stop().catch(() => undefined);
    throw error;
  });
  return {
    url,
    databaseUrl,
    getMagicLinkToken: (email) => tokensByEmail.get(email) ?? undefined,
    killAndRestart: () => killProcess(child).then(startProcess),
    stop,
  };
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilHealthy(child: ChildProcess, url: string): Promise<void> {
  let recentOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (recentOutput = (recentOutput + chunk).slice(-4000)));
  }
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/healthz`).catch(() => null);
    if (response?.ok) return;
    await sleep(50);
  }
  throw new Error(
    `The Go server did not start. Check TEST_DATABASE_URL and TEST_REDIS_URL.\n${recentOutput}`,
  );
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}
