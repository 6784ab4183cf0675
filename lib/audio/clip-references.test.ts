import { randomUUID } from 'node:crypto';

import { openTestDatabase } from '@/test/database/open-test-database';
import {
  createClipBytes,
  createMemoryClipStore,
  createRunInputs,
  insertRun,
} from '@/test/measuring/memory-clips';

import { deleteOrphanClips, findClipIds } from './clip-references';

const CLIP_ID = randomUUID();

let database;
let clips;

beforeEach(async () => {
  database = await openTestDatabase();
  clips = createMemoryClipStore();
  await clips.writeClip(CLIP_ID, createClipBytes('voice'));
});

async function listClipsAfterSweep(draft) {
  await deleteOrphanClips(clips, database, async () => draft);
  return clips.listIds();
}

it('deletes a clip that nothing references', async () => {
  expect(await listClipsAfterSweep(createRunInputs([]))).toEqual([]);
});

it('keeps a clip of the working list', async () => {
  expect(await listClipsAfterSweep(createRunInputs([CLIP_ID]))).toEqual([CLIP_ID]);
});

it('keeps a clip of a saved calculation', async () => {
  await insertRun(database, [CLIP_ID]);

  expect(await listClipsAfterSweep()).toEqual([CLIP_ID]);
});

it('keeps a clip of a deleted calculation', async () => {
  const { id } = await insertRun(database, [CLIP_ID]);
  await database.write((transaction) => transaction.softDelete('calculations', id));

  expect(await listClipsAfterSweep()).toEqual([CLIP_ID]);
});

it('keeps a clip that only a conflict references', async () => {
  const losingValues = { inputs: createRunInputs([CLIP_ID]) };
  const conflict = {
    table: 'calculations',
    rowId: randomUUID(),
    jobId: null,
    reason: 'overwritten',
    losingValues,
  };
  await database.write((transaction) => transaction.insert('conflicts', conflict));

  expect(await listClipsAfterSweep()).toEqual([CLIP_ID]);
});

it('deletes nothing if the working list cannot be read', async () => {
  await expect(
    deleteOrphanClips(clips, database, () => Promise.reject(new Error('unreadable'))),
  ).rejects.toThrow();

  expect(await clips.listIds()).toEqual([CLIP_ID]);
});

it('finds a clip in the inputs of a newer version', () => {
  expect(findClipIds({ schemaVersion: 2, runs: [{ notes: [{ audioId: CLIP_ID }] }] })).toEqual([CLIP_ID]);
});

it('ignores an audioId that is not a UUID', () => {
  expect(findClipIds({ segments: [{ audioId: '../other' }] })).toEqual([]);
});
