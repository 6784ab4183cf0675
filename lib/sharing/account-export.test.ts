import type { User } from '@/lib/api/api-types';
import { openTestDatabase } from '@/test/database/open-test-database';
import {
  SAMPLE_CALCULATION,
  SAMPLE_CLIENT,
  SAMPLE_JOB,
  SAMPLE_TIME_ENTRY,
} from '@/test/database/sample-values';

import { exportAccountData } from './account-export';

const USER = { id: 'user', email: 'user@example.com', createdAt: '2026-01-01T00:00:00.000Z' } as User;

async function exportAfter(write) {
  const database = await openTestDatabase();
  await database.write(write);
  return JSON.parse(await database.read((queries) => exportAccountData(queries, USER, new Date())));
}

test('exports the unsynced rows of every table', async () => {
  const { tables } = await exportAfter(async (transaction) => {
    await transaction.insert('clients', SAMPLE_CLIENT);
    const job = await transaction.insert('jobs', SAMPLE_JOB);
    await transaction.insert('calculations', { ...SAMPLE_CALCULATION, jobId: job.id });
    await transaction.insert('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id });
  });

  expect(tables).toMatchObject({
    clients: [SAMPLE_CLIENT],
    jobs: [SAMPLE_JOB],
    calculations: [{ inputs: SAMPLE_CALCULATION.inputs }],
    time_entries: [{ minutes: 450, running: false }],
    conflicts: [],
  });
});

test('exports a deleted row with its deletion time', async () => {
  const { tables } = await exportAfter(async (transaction) => {
    const client = await transaction.insert('clients', SAMPLE_CLIENT);
    await transaction.softDelete('clients', client.id);
  });

  expect(tables.clients).toMatchObject([{ deletedAt: expect.any(String) }]);
});
