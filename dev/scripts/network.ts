import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';

import { DEFAULT_API_PORT, getDevPorts, type DevPorts } from '../ports';
import { SetupError } from './processes';

const CONNECT_TIMEOUT_MS = 2_000;

export async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** The ports that start at the `PORT` environment variable. Throws if one is in use. */
export async function findDevPorts(): Promise<DevPorts> {
  const ports = getDevPorts(Number(process.env.PORT ?? DEFAULT_API_PORT));
  for (const port of Object.values(ports)) {
    if (await isListening('localhost', port)) {
      throw new SetupError(
        `Port ${port} is in use. Stop what is using it, or set PORT to the first of four free ports.`,
      );
    }
  }
  return ports;
}

/** The address at which a phone on the same network reaches this machine. */
export function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}
