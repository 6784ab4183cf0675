import { startMemoryServer } from '@/dev/memory-server/start-memory-server';
import { GO_SERVER_SETUP_TIMEOUT_MS, startGoServer } from '@/test/api/go-server';

import { describeAccounts } from './account-contract';
import { describeAudio } from './audio-contract';
import { describeBilling } from './billing-contract';
import { ContractClient, type ContractServer } from './contract-client';
import { describeEvents } from './events-contract';
import { describeMerge } from './merge-contract';
import { describeSync } from './sync-contract';

async function startMemoryServerWithInbox() {
  const tokensByEmail = new Map<string, string>();
  const server = await startMemoryServer({
    port: 0,
    onMagicLink: ({ email, token }) => tokensByEmail.set(email, token),
  });
  return { ...server, getMagicLinkToken: (email: string) => tokensByEmail.get(email) };
}

describe.each([
  ['the in-memory server', startMemoryServerWithInbox],
  ['the Go server', startGoServer],
])('%s', (_name, startServer) => {
  // Filled in before the first test; the suites below are declared earlier.
  const server = {} as ContractServer & { stop?: () => Promise<void> };
  const anonymous = new ContractClient(server);

  beforeAll(async () => void Object.assign(server, await startServer()), GO_SERVER_SETUP_TIMEOUT_MS);
  afterAll(() => server.stop?.());

  describe('accounts', () => describeAccounts(anonymous));
  describe('billing', () => describeBilling(anonymous));
  describe('sync', () => describeSync(anonymous));
  describe('merge', () => describeMerge(anonymous));
  describe('events', () => describeEvents(anonymous));
  describe('audio', () => describeAudio(anonymous));
});
