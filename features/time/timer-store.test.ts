import { deleteJob } from '@/lib/jobs/job-mutations';
import { startTimer, stopTimer } from '@/lib/time/timer';
import { createMemoryAccount, createTestDevice } from '@/test/sync/test-device';

import { createTimerStore } from './timer-store';

let api;
let device;
let job;
let store;
let stopWatching;

/** Resolves to the store's timer after the reads that are already queued. */
async function waitForTimer() {
  await device.database.read(async () => undefined);
  return store.getState().timer;
}

beforeEach(async () => {
  ({ api } = await createMemoryAccount());
  device = await createTestDevice(api);
  job = await device.insertJob();
  await device.database.write((transaction) => startTimer(transaction, job.id));
  store = createTimerStore(device.database);
  stopWatching = store.watchDatabase();
  await waitForTimer();
});

test('loads the timer that was running before the store was created', () => {
  expect(store.getState()).toMatchObject({ isLoading: false, timer: { jobId: job.id, running: true } });
});

test('has no timer after a stop', async () => {
  await device.database.write(stopTimer);
  expect(await waitForTimer()).toBeNull();
});

test('has the new name of a renamed job', async () => {
  await device.updateJob(job, { name: 'Renamed' });
  expect(await waitForTimer()).toMatchObject({ jobName: 'Renamed' });
});

test('has no timer after its job is deleted', async () => {
  await device.database.write((transaction) => deleteJob(transaction, job.id));
  expect(await waitForTimer()).toBeNull();
});

test('has no timer after pulling a stop from another device', async () => {
  const otherDevice = await createTestDevice(api);
  await device.engine.syncNow();
  await otherDevice.engine.syncNow();
  await otherDevice.database.write(stopTimer);
  await otherDevice.engine.syncNow();
  await device.engine.syncNow();
  expect(await waitForTimer()).toBeNull();
});

test('keeps the same object after an unrelated commit', async () => {
  const expected = store.getState().timer;
  await device.updateJob(job, { notes: 'Gate code 1234' });
  expect(await waitForTimer()).toBe(expected);
});

test('keeps the timer if a read fails', async () => {
  jest.spyOn(device.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  await device.updateJob(job, { name: 'Renamed' });
  expect(await waitForTimer()).toMatchObject({ jobName: job.name });
});

test('finishes loading if the first read fails', async () => {
  jest.spyOn(device.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  store = createTimerStore(device.database);
  store.watchDatabase();
  await waitForTimer();
  expect(store.getState()).toEqual({ isLoading: false, timer: null });
});

test('ignores commits after unsubscribing', async () => {
  stopWatching();
  await device.database.write(stopTimer);
  expect(await waitForTimer()).toMatchObject({ running: true });
});
