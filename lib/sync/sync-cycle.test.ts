import type { MemoryServer } from '@/dev/memory-server/memory-server';
import type { ApiClient } from '@/lib/api/api-client';
import { createFailure, createSuccess } from '@/lib/result';
import { SAMPLE_CALCULATION } from '@/test/database/sample-values';
import { createMemoryAccount, createTestDevice, type TestDevice } from '@/test/sync/test-device';

import { importLocalRows } from './reupload';

const TOO_LARGE = createFailure({ kind: 'server', status: 413, code: 'body_too_large', message: 'limit' });
const TIMEOUT = createFailure({ kind: 'unreachable', message: 'timeout', isTimeout: true });

let server: MemoryServer;
let api: ApiClient;
let device: TestDevice;

beforeEach(async () => {
  ({ server, api } = await createMemoryAccount());
  device = await createTestDevice(api);
});

async function listJobsOnFreshInstall(accountApi = api) {
  const freshDevice = await createTestDevice(accountApi);
  await freshDevice.engine.syncNow();
  return freshDevice.listJobs();
}

describe('push', () => {
  test('an unreachable server leaves the entry with its attempts and error', async () => {
    await device.insertJob();
    server.setSwitches({ isOffline: true });

    await device.engine.syncNow();
    await device.engine.syncNow();

    expect(await device.listOutbox()).toMatchObject([
      { attempts: 2, lastError: 'Network Error', failedAt: null },
    ]);
  });

  test('a 413 halves the batch', async () => {
    await Promise.all([1, 2, 3, 4].map(() => device.insertJob()));
    const push = jest.spyOn(device.api, 'pushMutations').mockResolvedValueOnce(TOO_LARGE);

    await device.engine.syncNow();

    expect(push.mock.calls.map(([request]) => request.mutations.length)).toEqual([4, 2, 2]);
  });

  test('a 413 for a single entry marks it failed', async () => {
    await device.insertJob();
    jest.spyOn(device.api, 'pushMutations').mockResolvedValue(TOO_LARGE);

    expect(await device.engine.syncNow()).toMatchObject({ state: 'failed', failedCount: 1, pendingCount: 0 });
  });

  test('two edits of a row that are each too large become one failed entry', async () => {
    await device.updateJob(await device.insertJob(), { notes: 'Order screws' });
    const push = jest.spyOn(device.api, 'pushMutations');
    // The timeout ends a cycle that would otherwise push the two entries in turn forever.
    push.mockImplementation(async () => (push.mock.calls.length < 20 ? TOO_LARGE : TIMEOUT));

    await device.engine.syncNow();

    expect(await device.listOutbox()).toMatchObject([
      { payload: { notes: 'Order screws' }, baseValues: null, failedAt: expect.any(String) },
    ]);
  });

  test.each([
    { textLength: 200_000, expectedCounts: [2, 2] },
    { textLength: 900_000, expectedCounts: [1, 1, 1, 1] },
  ])(
    'four entries of $textLength characters are pushed in batches of $expectedCounts',
    async ({ textLength, expectedCounts }) => {
      const values = { ...SAMPLE_CALCULATION, results: { text: 'x'.repeat(textLength) } };
      for (let index = 0; index < 4; index++) {
        await device.database.write((transaction) => transaction.insert('calculations', values));
      }
      const push = jest.spyOn(device.api, 'pushMutations');

      await device.engine.syncNow();

      expect(push.mock.calls.map(([request]) => request.mutations.length)).toEqual(expectedCounts);
    },
  );

  test('an edit made during the request is pushed too', async () => {
    const job = await device.insertJob();
    jest.spyOn(device.api, 'pushMutations').mockImplementationOnce(async (request) => {
      await device.updateJob(job, { notes: 'Typed meanwhile' });
      return api.pushMutations(request);
    });

    await device.engine.syncNow();

    expect(await listJobsOnFreshInstall()).toMatchObject([{ notes: 'Typed meanwhile' }]);
  });

  test('a response without the results removes no entry', async () => {
    await device.insertJob();
    jest.spyOn(device.api, 'pushMutations').mockResolvedValue(createSuccess({ headVersion: 1, results: [] }));

    expect(await device.engine.syncNow()).toMatchObject({ state: 'offline', pendingCount: 1 });
  });
});

describe('pull', () => {
  test('a pulled row keeps an edit made during the request', async () => {
    const job = await device.insertJob();
    jest.spyOn(device.api, 'pullRows').mockImplementationOnce(async (request) => {
      await device.updateJob(job, { notes: 'Typed meanwhile' });
      return api.pullRows(request);
    });

    await device.engine.syncNow();

    expect(await device.listJobs()).toMatchObject([{ notes: 'Typed meanwhile' }]);
  });

  test('a delete from another device does not hide an edit that is still in the outbox', async () => {
    const job = await device.insertJob();
    await device.engine.syncNow();
    const second = await createTestDevice(api);
    await second.engine.syncNow();
    await second.database.write((transaction) => transaction.softDelete('jobs', job.id));
    await second.engine.syncNow();
    await device.updateJob(job, { name: 'x'.repeat(81) });

    await device.engine.syncNow();

    expect(await device.listJobs()).toMatchObject([{ deletedAt: null }]);
  });

  test('a delete that is still in the outbox takes in no content that it never saw', async () => {
    const job = await device.insertJob();
    await device.engine.syncNow();
    const second = await createTestDevice(api);
    await second.engine.syncNow();
    await second.updateJob(job, { notes: 'Unseen' });
    await second.engine.syncNow();
    const deletedJob = await device.database.write((transaction) => transaction.softDelete('jobs', job.id));
    jest.spyOn(device.api, 'pushMutations').mockResolvedValue(TOO_LARGE);

    await device.engine.syncNow();

    expect(await device.listJobs()).toMatchObject([{ notes: '', deletedAt: deletedJob.deletedAt }]);
  });

  test('a pull that fails midway keeps its pages and resumes after them', async () => {
    const jobs = await Promise.all([device.insertJob(), device.insertJob()]);
    await device.engine.syncNow();
    const second = await createTestDevice(api);
    const pull = jest
      .spyOn(second.api, 'pullRows')
      .mockImplementationOnce((request) => api.pullRows({ ...request, limit: 1 }))
      .mockResolvedValueOnce(TIMEOUT);

    await second.engine.syncNow();
    await second.engine.syncNow();

    expect(await pull.mock.results[2]?.value).toMatchObject({ value: { rows: [{ row: jobs[1] }] } });
    expect(await second.listJobs()).toMatchObject(jobs);
  });

  test('a timeout halves the page, so that a slow link makes progress', async () => {
    const pull = jest.spyOn(device.api, 'pullRows').mockResolvedValueOnce(TIMEOUT);

    await device.engine.syncNow();
    await device.engine.syncNow();

    expect(pull.mock.calls.map(([request]) => request.limit)).toEqual([2000, 1000]);
  });
});

describe('after the server is restored from a backup', () => {
  beforeEach(async () => {
    device = await createTestDevice(api);
    const backup = server.createBackup();
    await device.insertJob();
    await device.engine.syncNow();
    server.restoreBackup(backup);
  });

  test('the device uploads its rows again', async () => {
    await device.engine.syncNow();

    expect(await listJobsOnFreshInstall()).toEqual(await device.listJobs());
  });

  test('the file of a lost account uploads to a new account, without duplicates', async () => {
    const successorApi = (await createMemoryAccount()).api;
    const successor = await createTestDevice(successorApi);

    await importLocalRows(device.database, successor.database);
    const rowCount = await importLocalRows(device.database, successor.database);
    await successor.engine.syncNow();

    expect(rowCount).toBe(1);
    expect(await listJobsOnFreshInstall(successorApi)).toEqual(await device.listJobs());
  });
});
