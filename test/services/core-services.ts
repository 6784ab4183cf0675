import { randomUUID } from 'node:crypto';

import type { MemoryServer } from '@/dev/memory-server/memory-server';
import type { CoreServices, NetworkService } from '@/lib/services/core-services';
import { createMemoryTransport, MEMORY_BASE_URL } from '@/test/api/memory-transport';
import { createNodeDatabaseService } from '@/test/database/node-database-service';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Real SQLite in memory, and an API client connected to `server`. Links are `jest.fn` spies. */
export function createFakeCoreServices(server: MemoryServer, network: NetworkService): CoreServices {
  const secrets = new Map<string, string>();
  let clipboardText = '';
  return {
    config: { apiBaseUrl: MEMORY_BASE_URL, appVersion: '1.2.3' },
    transport: createMemoryTransport(server),
    databases: createNodeDatabaseService(),
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      delete: async (key) => void secrets.delete(key),
    },
    network,
    clipboard: {
      getText: async () => clipboardText,
      setText: async (text) => void (clipboardText = text),
    },
    links: {
      openUrl: jest.fn(async () => {}),
      openWebPage: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    locale: { getUnitSystem: () => 'metric', getRegionCode: () => null },
    orientation: { setRotationAllowed: jest.fn(async () => {}) },
    appearance: { setColorScheme: jest.fn() },
    generateId: () => randomUUID(),
  };
}
