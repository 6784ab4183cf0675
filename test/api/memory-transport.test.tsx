import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_JOB } from '@/test/database/sample-values';

import { createMemoryApiClient } from './memory-transport';
import { signUpTestAccount } from './test-account';

test('a row syncs through the in-memory server with the globals of a phone', async () => {
  const { api } = await signUpTestAccount(createMemoryApiClient(createMemoryServer()));
  const database = await openTestDatabase();
  await database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB));

  const status = await createSyncEngine({ database, api }).syncNow();

  expect(status).toMatchObject({ state: 'synced', failure: null, pendingCount: 0 });
});
