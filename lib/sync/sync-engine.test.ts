import type { MemoryServer } from '@/dev/memory-server/memory-server';
import type { ApiClient } from '@/lib/api/api-client';
import type { ApiFailure } from '@/lib/api/api-failure';
import { createFailure } from '@/lib/result';
import { createMemoryAccount, createTestDevice, type TestDevice } from '@/test/sync/test-device';

let server: MemoryServer;
let api: ApiClient;
let device: TestDevice;

beforeEach(async () => {
  ({ server, api } = await createMemoryAccount());
  device = await createTestDevice(api);
  // Without socket events, each test controls every trigger.
  jest.spyOn(device.api, 'streamSyncEvents').mockReturnValue(() => undefined);
});

const waitUntilSynced = () => device.waitForStatus(({ state }) => state === 'synced');
const waitUntilFailed = () =>
  device.waitForStatus(({ failure, isSyncing }) => failure !== null && !isSyncing);
const listDelays = () => [...device.timers].map((timer) => timer.delayMs);
const failPulls = (failure: ApiFailure) =>
  jest.spyOn(device.api, 'pullRows').mockResolvedValue(createFailure(failure));

function fireTimers() {
  [...device.timers].forEach((timer) => timer.fire());
}

async function startEngine() {
  device.engine.start();
  await device.waitForStatus(
    ({ isSyncing, lastSyncedAt, failure }) => !isSyncing && !!(lastSyncedAt ?? failure),
  );
}

test('a write is pushed without a request to sync', async () => {
  await startEngine();

  await device.insertJob();
  await waitUntilSynced();

  expect(await api.pullRows({})).toMatchObject({ value: { rows: [{ table: 'jobs' }] } });
});

test('an edit on another device arrives through the socket', async () => {
  const listener = await createTestDevice(api);
  listener.engine.start();
  await listener.engine.syncNow();
  const jobsChanged = new Promise((resolve) => listener.database.subscribe(resolve));

  const job = await device.insertJob();
  await device.engine.syncNow();
  await jobsChanged;

  expect(await listener.listJobs()).toMatchObject([job]);
});

test('offline, writes are counted and nothing is sent', async () => {
  const push = jest.spyOn(device.api, 'pushMutations');
  device.engine.setOnline(false);
  device.engine.start();

  await Promise.all([device.insertJob(), device.waitForStatus(({ pendingCount }) => pendingCount === 1)]);

  expect(device.engine.getStatus().state).toBe('offline');
  expect(push).not.toHaveBeenCalled();
});

test('reconnection empties the outbox', async () => {
  device.engine.setOnline(false);
  device.engine.start();
  await device.insertJob();

  device.engine.setOnline(true);
  await waitUntilSynced();

  expect(await device.listOutbox()).toEqual([]);
});

test('syncNow tries even when the device reports no connection', async () => {
  device.engine.setOnline(false);
  await device.insertJob();

  expect(await device.engine.syncNow()).toMatchObject({ pendingCount: 0, failure: null });
});

test('the retry delay doubles up to its maximum', async () => {
  server.setSwitches({ isOffline: true });
  await startEngine();

  const delays = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    delays.push(...listDelays());
    fireTimers();
    await waitUntilFailed();
  }

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('reconnection resets the retry delay', async () => {
  server.setSwitches({ isOffline: true });
  await startEngine();
  await device.engine.syncNow();

  device.engine.setOnline(false);
  device.engine.setOnline(true);
  await waitUntilFailed();

  expect(listDelays()).toEqual([500]);
});

test('Retry-After delays the retry and holds back other triggers', async () => {
  const pull = failPulls({
    kind: 'server',
    status: 429,
    code: 'rate_limited',
    message: '',
    retryAfterSeconds: 90,
  });
  await startEngine();

  device.engine.requestSync();
  await new Promise(setImmediate);

  expect(listDelays()).toEqual([90_000]);
  expect(pull).toHaveBeenCalledTimes(1);
});

test('a 401 stops the engine and erases nothing', async () => {
  const onUnauthorized = jest.fn();
  device = await createTestDevice(api, { onUnauthorized });
  await device.insertJob();
  server.setSwitches({ isUnauthorized: true });

  await startEngine();
  await new Promise(setImmediate);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(device.timers.size).toBe(0);
  expect(await device.listOutbox()).toHaveLength(1);
});

test('a dropped socket reconnects', async () => {
  device = await createTestDevice(api);
  const openSocket = jest.spyOn(device.api, 'streamSyncEvents');
  await startEngine();

  server.restoreBackup(server.createBackup());
  await new Promise(setImmediate);
  fireTimers();

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('concurrent requests share one sync', async () => {
  const pull = jest.spyOn(device.api, 'pullRows');

  await Promise.all([device.engine.syncNow(), device.engine.syncNow(), device.engine.syncNow()]);

  expect(pull).toHaveBeenCalledTimes(1);
});

test('stop aborts the request in flight without reporting a failure', async () => {
  const pullStarted = new Promise<void>((notifyStarted) => {
    jest.spyOn(device.api, 'pullRows').mockImplementation(async (_request, signal) => {
      notifyStarted();
      await new Promise((resolve) => signal?.addEventListener('abort', resolve));
      return createFailure({ kind: 'unreachable', message: 'canceled' });
    });
  });
  device.engine.start();
  await pullStarted;

  await device.engine.stop();

  expect(device.engine.getStatus()).toMatchObject({ isSyncing: false, failure: null });
  expect(device.timers.size).toBe(0);
});

test('a database error is reported, not thrown', async () => {
  await device.database.close();

  expect(await device.engine.syncNow()).toMatchObject({
    state: 'failed',
    failure: { kind: 'local', cause: { reason: 'closed' } },
  });
});
