import { act } from '@testing-library/react-native';

import { createMemoryServer, type MagicLink, type MemoryServer } from '@/dev/memory-server/memory-server';
import type { Services } from '@/lib/services/services';

import { createFakeBillingServices } from './services/billing-services';
import { createFakeCoreServices, createFakeNetwork } from './services/core-services';
import { createFakeDocumentServices } from './services/document-services';
import { createFakeMeasuringServices } from './services/measuring-services';
import { createFakePickerServices } from './services/picker-services';

/** A phone without the app running, and the server that it talks to. */
export interface TestDevice {
  services: Services;
  server: MemoryServer;
  /** Every sign-in link that the server has mailed. */
  magicLinks: MagicLink[];
  /** Switches both the reported connectivity and the server's reachability. */
  setOnline(isOnline: boolean): Promise<void>;
}

export function createTestDevice(serviceOverrides: Partial<Services> = {}): TestDevice {
  const magicLinks: MagicLink[] = [];
  const server = createMemoryServer({ onMagicLink: (link) => magicLinks.push(link) });
  const network = createFakeNetwork();
  return {
    server,
    magicLinks,
    services: {
      ...createFakeCoreServices(server, network),
      ...createFakeBillingServices(),
      ...createFakePickerServices(),
      ...createFakeMeasuringServices(),
      ...createFakeDocumentServices(),
      ...serviceOverrides,
    },
    async setOnline(isOnline) {
      server.setSwitches({ isOffline: !isOnline });
      await act(async () => network.setOnline(isOnline));
    },
  };
}
