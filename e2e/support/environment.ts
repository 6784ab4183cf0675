import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { getDevPorts, getDevUrl } from '@/dev/ports';

/** Not the ports of `npm run dev`, so that both can run at once. */
export const E2E_PORTS = getDevPorts(Number(process.env.E2E_PORT ?? 8180));

/** `E2E_APP_URL` names a running `npm run dev`. Without it, Playwright starts its own servers. */
export const IS_APP_EXTERNAL = process.env.E2E_APP_URL !== undefined;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${E2E_PORTS.app}`;
export const API_URL = getDevUrl(APP_URL, 'api');
export const INBOX_URL = getDevUrl(APP_URL, 'inbox');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or else a Chromium on PATH. Undefined selects the one that Playwright installs. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}
