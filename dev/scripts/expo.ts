import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';

import type { DevPorts } from '../ports';
import { PROJECT_DIRECTORY, startProcess } from './processes';

/** Runs the Expo CLI on dev/ without its online checks, which need the internet and an account. */
export function runExpo(args: string[]): ChildProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(PROJECT_DIRECTORY, 'dev'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  });
}

/** Serves dev/ to browsers and development builds. */
export function startExpo(ports: DevPorts): ChildProcess {
  console.log(
    `Open http://localhost:${ports.app} in a browser, or scan the code with a development build.\n`,
  );
  return runExpo(['start', '--port', String(ports.app), '--dev-client', '--scheme', 'storypole']);
}
