// `npm run dev:memory`: the app against the in-memory server, without Go, PostgreSQL or Redis.

import { startExpo } from './expo';
import { printSignInLink } from './mail-sink';
import { findDevPorts } from './network';
import { requireSuccess, runScript } from './processes';
import { seedTestLogins } from './seed-logins';
import { SWITCHES_PATH } from '../memory-server/memory-server';
import { startMemoryServer } from '../memory-server/start-memory-server';

runScript(async () => {
  const ports = await findDevPorts();
  const { url } = await startMemoryServer({
    port: ports.api,
    host: '0.0.0.0',
    onMagicLink: (link) => printSignInLink(link, ports),
  });
  await seedTestLogins(ports);
  console.log(
    `Switches (delayMs, isOffline, isUnauthorized): curl -X PUT ${url}${SWITCHES_PATH} -d '{"isOffline":true}'`,
  );
  await requireSuccess(startExpo(ports));
});
