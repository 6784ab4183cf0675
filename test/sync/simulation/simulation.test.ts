import { GO_SERVER_SETUP_TIMEOUT_MS, startGoServer, type GoServer } from '@/test/api/go-server';

import { runSeed } from './run-seed';

const listSeeds = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

describe('against the in-memory server', () => {
  test.each(listSeeds(20))('seed %i keeps the invariants', (seed) => runSeed(seed));
});

describe('against the Go server', () => {
  let server: GoServer;

  beforeAll(async () => {
    server = await startGoServer();
  }, GO_SERVER_SETUP_TIMEOUT_MS);
  afterAll(() => server?.stop());

  test.each(listSeeds(5))('seed %i keeps the invariants', (seed) => runSeed(seed, server.url));
});
