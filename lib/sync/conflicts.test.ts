import type { Job } from '@/lib/database/rows';
import { SAMPLE_CLIENT } from '@/test/database/sample-values';
import { createMemoryAccount, createTestDevice, type TestDevice } from '@/test/sync/test-device';

import { dismissConflict, listConflicts, restoreConflict } from './conflicts';

let first: TestDevice;
let second: TestDevice;
let job: Job;

async function syncBoth() {
  for (const device of [first, second, first]) await device.engine.syncNow();
}

async function getConflictId() {
  return (await listConflicts(first.database, job.id))[0]!.id;
}

beforeEach(async () => {
  const { api } = await createMemoryAccount();
  [first, second] = [await createTestDevice(api), await createTestDevice(api)];
  job = await first.insertJob();
  await syncBoth();
});

describe('after both devices edit the notes', () => {
  beforeEach(async () => {
    await first.updateJob(job, { notes: 'Earlier' });
    await second.updateJob(job, { notes: 'Later' });
    await syncBoth();
  });

  test('the job lists the losing value beside the current row', async () => {
    expect(await listConflicts(first.database, job.id)).toMatchObject([
      { losingValues: { notes: 'Earlier' }, currentRow: { notes: 'Later' } },
    ]);
  });

  test('another job lists nothing', async () => {
    expect(await listConflicts(first.database, (await first.insertJob()).id)).toEqual([]);
  });

  test.each([
    { resolveConflict: restoreConflict, notes: 'Earlier' },
    { resolveConflict: dismissConflict, notes: 'Later' },
  ])(
    '$resolveConflict.name leaves $notes and no conflict on the other device',
    async ({ resolveConflict, notes }) => {
      await resolveConflict(first.database, await getConflictId());
      await syncBoth();

      expect(await second.listJobs()).toMatchObject([{ notes }]);
      expect(await listConflicts(second.database)).toEqual([]);
    },
  );
});

test('restoring an edit that a delete never saw undeletes the row', async () => {
  await first.updateJob(job, { notes: 'Unseen' });
  await second.database.write((transaction) => transaction.softDelete('jobs', job.id));
  await syncBoth();

  await restoreConflict(first.database, await getConflictId());

  expect(await first.listJobs()).toMatchObject([{ notes: 'Unseen', deletedAt: null }]);
});

test('a job lists the conflicts of its client', async () => {
  await first.database.write(async (transaction) => {
    const client = await transaction.insert('clients', SAMPLE_CLIENT);
    await transaction.update('jobs', job, { clientId: client.id });
    await transaction.update('clients', client, { phone: '555 0100' });
    await transaction.update('clients', client, { phone: '555 0101' });
  });

  expect(await listConflicts(first.database, job.id)).toMatchObject([
    { losingValues: { phone: '555 0100' } },
  ]);
});
