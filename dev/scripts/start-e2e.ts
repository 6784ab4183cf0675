// Playwright's web server: the Go server on a throwaway database, the mail sink and an export of dev/.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { runExpo } from './expo';
import { DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, startGoServer } from './go-server';
import { startMailSink } from './mail-sink';
import { findDevPorts } from './network';
import { addExitHandler, requireSuccess, runScript } from './processes';

/** The URL of `databaseName` on the server that `TEST_DATABASE_URL` names. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function dropDatabase(databaseName: string): void {
  const args = ['--if-exists', '--force', '--maintenance-db', getDatabaseUrl('postgres'), databaseName];
  const { error } = spawnSync('dropdb', args, { stdio: 'inherit' });
  if (error) console.warn(`The database ${databaseName} was not dropped: ${error.message}`);
}

runScript(async () => {
  const ports = await findDevPorts();
  const databaseName = `storypole_e2e_${randomUUID().slice(0, 8)}`;
  const dataDirectory = mkdtempSync(join(tmpdir(), 'storypole-e2e-'));
  const webDirectory = join(dataDirectory, 'web');
  addExitHandler(() => dropDatabase(databaseName));
  addExitHandler(() => rmSync(dataDirectory, { recursive: true, force: true }));

  await startMailSink(ports);
  const [server] = await Promise.all([
    startGoServer({
      ports,
      publicHost: 'localhost',
      databaseUrl: getDatabaseUrl(databaseName),
      redisUrl: process.env.TEST_REDIS_URL ?? `${DEFAULT_REDIS_URL}/1`,
      dataDirectory,
    }),
    requireSuccess(runExpo(['export', '--platform', 'web', '--output-dir', webDirectory])),
  ]);

  const app = new Hono()
    .use(serveStatic({ root: webDirectory }))
    .use(serveStatic({ root: webDirectory, path: 'index.html' }));
  serve({ fetch: app.fetch, port: ports.app, hostname: '127.0.0.1' });
  await requireSuccess(server);
});
