import { getAdapter } from 'axios';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { createMemoryTransport, MEMORY_BASE_URL } from '@/test/api/memory-transport';
import { createMemoryFetch } from '@/test/measuring/memory-clips';

import { runSimulation } from './simulation';
import { World, type SimulatedServer } from './world';

/** Runs one seed against `serverUrl`, or against a new in-memory server. A failure lists its events. */
export async function runSeed(seed: number, serverUrl?: string): Promise<void> {
  const world = new World(seed);
  const server = serverUrl
    ? { url: serverUrl, adapter: getAdapter('http'), fetchClip: fetch }
    : createSimulatedServer(world);
  try {
    await runSimulation(world, server);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${String(cause)}\n${world.events.join('\n')}`, { cause });
  }
}

function createSimulatedServer({ getNow, createId }: World): SimulatedServer {
  const server = createMemoryServer({ getNow, createId });
  return {
    url: MEMORY_BASE_URL,
    adapter: createMemoryTransport(server).adapter,
    fetchClip: createMemoryFetch(server),
  };
}
