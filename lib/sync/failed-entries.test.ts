import type { ApiClient } from '@/lib/api/api-client';
import type { Job } from '@/lib/database/rows';
import { createFailure } from '@/lib/result';
import { createMemoryAccount, createTestDevice, type TestDevice } from '@/test/sync/test-device';

import { discardFailedEntry, listFailedEntries, retryFailedEntry } from './failed-entries';

const INVALID_NAME = 'x'.repeat(81);

let api: ApiClient;
let device: TestDevice;
let job: Job;

beforeEach(async () => {
  ({ api } = await createMemoryAccount());
  device = await createTestDevice(api);
  job = await device.insertJob();
  await device.engine.syncNow();
});

async function syncAndGetFailedId() {
  await device.engine.syncNow();
  return (await listFailedEntries(device.database))[0]!.mutationId;
}

test('a rejected edit is listed with its reason, and later entries proceed', async () => {
  await device.updateJob(job, { name: INVALID_NAME });
  await device.insertJob();

  const status = await device.engine.syncNow();

  expect(status).toMatchObject({ state: 'failed', failedCount: 1, pendingCount: 0 });
  expect(await listFailedEntries(device.database)).toMatchObject([
    { rowId: job.id, errorCode: 'invalid_row' },
  ]);
});

test('several rejected edits of a row are listed once', async () => {
  await device.updateJob(await device.updateJob(job, { name: INVALID_NAME }), { notes: 'Order screws' });

  await device.engine.syncNow();

  expect(await listFailedEntries(device.database)).toMatchObject([
    { baseValues: { name: job.name, notes: '' } },
  ]);
});

test.each([
  ['before', false],
  ['after', true],
])('a correction made %s the rejection also delivers the rejected fields', async (_when, isSyncedFirst) => {
  const edited = await device.updateJob(job, { name: INVALID_NAME, notes: 'Order screws' });
  if (isSyncedFirst) await device.engine.syncNow();

  await device.updateJob(edited, { name: 'Deck' });

  expect(await device.engine.syncNow()).toMatchObject({ state: 'synced' });
  expect(await device.listJobs()).toMatchObject([{ name: 'Deck', notes: 'Order screws' }]);
});

test('a retried entry is pushed again', async () => {
  await device.updateJob(job, { notes: 'Order screws' });
  jest
    .spyOn(device.api, 'pushMutations')
    .mockResolvedValueOnce(
      createFailure({ kind: 'server', status: 413, code: 'body_too_large', message: '' }),
    );

  await retryFailedEntry(device.database, await syncAndGetFailedId());

  expect(await device.engine.syncNow()).toMatchObject({ state: 'synced' });
  expect(await device.listJobs()).toMatchObject([{ notes: 'Order screws' }]);
});

test('discarding an edit reveals the value that another device wrote meanwhile', async () => {
  const otherDevice = await createTestDevice(api);
  await otherDevice.engine.syncNow();
  await otherDevice.updateJob(job, { name: 'Deck' });
  await otherDevice.engine.syncNow();
  await device.updateJob(job, { name: INVALID_NAME });

  await discardFailedEntry(device.database, await syncAndGetFailedId());
  await device.engine.syncNow();

  expect(await device.listJobs()).toMatchObject([{ name: 'Deck' }]);
});

test('discarding a row that never synced removes it', async () => {
  await device.insertJob({ name: INVALID_NAME });

  await discardFailedEntry(device.database, await syncAndGetFailedId());

  expect(await device.listJobs()).toMatchObject([job]);
});
