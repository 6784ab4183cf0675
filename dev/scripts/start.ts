// `npm run dev`: the Go server, the mail sink and the app.
import { join } from 'node:path';

import { startExpo } from './expo';
import { DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, startGoServer } from './go-server';
import { startMailSink } from './mail-sink';
import { findDevPorts, getLanHost } from './network';
import { PROJECT_DIRECTORY, requireSuccess, runScript } from './processes';
import { seedTestLogins } from './seed-logins';

runScript(async () => {
  const ports = await findDevPorts();
  await startMailSink(ports);
  const server = await startGoServer({
    ports,
    publicHost: getLanHost(),
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    redisUrl: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    dataDirectory: join(PROJECT_DIRECTORY, '.data'),
  });
  await seedTestLogins(ports);
  await Promise.race([server, startExpo(ports)].map(requireSuccess));
});
