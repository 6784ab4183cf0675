import { getAdapter } from 'axios';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { createMemoryTransport, MEMORY_BASE_URL } from '@/test/api/memory-transport';

import { runSimulation } from './simulation';
import { World } from './world';

/** Runs one seed against `serverUrl`, or against a new in-memory server. A failure lists its events. */
export async function runSeed(seed: number, serverUrl?: string): Promise<void> {
  const world = new World(seed);
  const adapter = serverUrl
    ? getAdapter('http')
    : createMemoryTransport(createMemoryServer({ getNow: world.getNow, createId: world.createId })).adapter;
  try {
    await runSimulation(world, { url: serverUrl ?? MEMORY_BASE_URL, adapter });
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${String(cause)}\n${world.events.join('\n')}`, { cause });
  }
}
