import { randomUUID } from 'node:crypto';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { createSyncEngine } from '@/lib/sync/sync-engine';
import { createMemoryApiClient, MEMORY_BASE_URL } from '@/test/api/memory-transport';
import { signUpTestAccount } from '@/test/api/test-account';
import { openTestDatabase } from '@/test/database/open-test-database';
import {
  createClipBytes,
  createMemoryClipStore,
  createMemoryFetch,
  insertRun,
} from '@/test/measuring/memory-clips';

import { ClipQueue } from './clip-queue';
import { createClipTransfer } from './clip-transfer';

const CLIP_ID = randomUUID();
const CLIP_BYTES = createClipBytes('voice');

let server;
let account;

beforeEach(async () => {
  server = createMemoryServer();
  account = await signUpTestAccount(createMemoryApiClient(server));
});

async function createDevice() {
  const database = await openTestDatabase();
  const clips = createMemoryClipStore();
  const uploadLog = { listIds: jest.fn(), saveIds: jest.fn() };
  const fetchClip = jest.fn(createMemoryFetch(server));
  const timers = new Set();
  const queue = new ClipQueue({
    database,
    clips,
    transfer: createClipTransfer(fetchClip, MEMORY_BASE_URL, account.token),
    uploadLog,
    scheduler: {
      getRandom: () => 1,
      setTimer(callback, delayMs) {
        const timer = { callback, delayMs };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    },
  });
  const engine = createSyncEngine({ database, api: account.api });
  const listRetryDelays = () => [...timers].map(({ delayMs }) => delayMs);
  return { database, clips, queue, engine, fetchClip, uploadLog, listRetryDelays };
}

/** A device with one saved calculation that references `CLIP_ID`, pushed but with no clip uploaded. */
async function createRecordingDevice() {
  const device = await createDevice();
  await device.clips.writeClip(CLIP_ID, CLIP_BYTES);
  await insertRun(device.database, [CLIP_ID]);
  await device.engine.syncNow();
  return device;
}

async function createSecondDevice() {
  const device = await createDevice();
  await device.engine.syncNow();
  return device;
}

/** Sends the requests for single clips to `respond`, and the request for the list to the server. */
function interceptClipRequests(fetchClip, respond) {
  fetchClip.mockImplementation((url, request) =>
    (url.endsWith('/audio') ? createMemoryFetch(server) : respond)(url, request),
  );
}

function listServerClipIds() {
  return [...server.createBackup().accounts.get(account.user.id).clips.keys()];
}

it('moves a clip to another device intact', async () => {
  await (await createRecordingDevice()).queue.transferClips();
  const { queue, clips } = await createSecondDevice();

  await queue.transferClips();

  expect(new Uint8Array(await (await clips.readClip(CLIP_ID)).arrayBuffer())).toEqual(CLIP_BYTES);
});

it('does not upload a clip that no saved calculation references', async () => {
  const { queue, clips } = await createRecordingDevice();
  await clips.writeClip(randomUUID(), CLIP_BYTES);

  await queue.transferClips();

  expect(listServerClipIds()).toEqual([CLIP_ID]);
});

it('uploads a clip once', async () => {
  const { queue, fetchClip } = await createRecordingDevice();

  await queue.transferClips();
  await queue.transferClips();

  expect(fetchClip.mock.calls.filter(([, { method }]) => method === 'PUT')).toHaveLength(1);
});

it('logs an upload', async () => {
  const { queue, uploadLog } = await createRecordingDevice();

  await queue.transferClips();

  expect(uploadLog.saveIds).toHaveBeenLastCalledWith([CLIP_ID]);
});

it('retries when a captive portal answers for the list', async () => {
  const { queue, fetchClip, listRetryDelays } = await createRecordingDevice();
  fetchClip.mockResolvedValueOnce(new Response('<html>Accept the terms</html>'));

  await queue.transferClips();

  expect(listRetryDelays()).toEqual([1_000]);
});

it('uploads when a calculation is saved', async () => {
  const { queue, clips, database, fetchClip } = await createDevice();
  await clips.writeClip(CLIP_ID, CLIP_BYTES);
  queue.start();
  await queue.transferClips();
  const request = new Promise((resolve) => interceptClipRequests(fetchClip, async (url) => resolve(url)));

  await insertRun(database, [CLIP_ID]);

  expect(await request).toBe(`${MEMORY_BASE_URL}/audio/${CLIP_ID}`);
});

it('sends nothing while offline', async () => {
  const { queue, fetchClip } = await createRecordingDevice();

  queue.setOnline(false);
  await queue.transferClips();

  expect(fetchClip).not.toHaveBeenCalled();
});

it('doubles the retry delay while the server is unreachable', async () => {
  const { queue, listRetryDelays } = await createRecordingDevice();
  server.setSwitches({ isOffline: true });

  await queue.transferClips();
  await queue.transferClips();
  await queue.transferClips();

  expect(listRetryDelays()).toEqual([4_000]);
});

it('does not retry with a refused token', async () => {
  const { queue, listRetryDelays } = await createRecordingDevice();
  server.setSwitches({ isUnauthorized: true });

  await queue.transferClips();

  expect(listRetryDelays()).toEqual([]);
});

it('retries a clip that the other device has not uploaded yet', async () => {
  await createRecordingDevice();
  const { queue, listRetryDelays } = await createSecondDevice();

  await queue.transferClips();

  expect(listRetryDelays()).toEqual([1_000]);
});

it('stops polling for a clip that never arrives', async () => {
  await createRecordingDevice();
  const { queue, listRetryDelays } = await createSecondDevice();

  for (let passIndex = 0; passIndex < 12; passIndex++) await queue.transferClips();

  expect(listRetryDelays()).toEqual([]);
});

it('does not store the page of a captive portal as the clip', async () => {
  await createRecordingDevice();
  const { queue, clips, fetchClip } = await createSecondDevice();
  interceptClipRequests(fetchClip, async () => new Response('<html>Accept the terms</html>'));

  await queue.transferClips();

  expect(await clips.listIds()).toEqual([]);
});

it('reports a clip over 10 MiB, and uploads the next one', async () => {
  const { queue, clips, database } = await createDevice();
  const oversizedId = randomUUID();
  await clips.writeClip(oversizedId, createClipBytes('x'.repeat(10 * 1024 * 1024)));
  await clips.writeClip(CLIP_ID, CLIP_BYTES);
  await insertRun(database, [oversizedId, CLIP_ID]);

  await queue.transferClips();

  expect(queue.store.getState().rejectedIds).toEqual([oversizedId]);
  expect(listServerClipIds()).toEqual([CLIP_ID]);
});

it('uploads again by itself after a server restore', async () => {
  const backup = server.createBackup();
  const { queue, engine, fetchClip } = await createRecordingDevice();
  queue.start();
  await queue.transferClips();
  server.restoreBackup(backup);
  const upload = new Promise((resolve) =>
    interceptClipRequests(fetchClip, (url, request) =>
      createMemoryFetch(server)(url, request).finally(resolve),
    ),
  );

  await engine.syncNow();
  await upload;

  expect(listServerClipIds()).toEqual([CLIP_ID]);
});

it('uploads again after a restore of a backup that has the row but not its clip', async () => {
  const { queue } = await createRecordingDevice();
  const backup = server.createBackup();
  await queue.transferClips();
  server.restoreBackup(backup);

  await queue.transferClips();

  expect(listServerClipIds()).toEqual([CLIP_ID]);
});

it('does not store a download that finishes after it was stopped', async () => {
  await (await createRecordingDevice()).queue.transferClips();
  const { queue, clips, fetchClip } = await createSecondDevice();
  interceptClipRequests(fetchClip, (url, request) =>
    createMemoryFetch(server)(url, request).finally(() => void queue.stop()),
  );

  await queue.transferClips();

  expect(await clips.listIds()).toEqual([]);
});
