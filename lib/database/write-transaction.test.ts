import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_CALCULATION, SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import type { LocalDatabase } from './local-database';
import type { Job } from './rows';
import { conflicts, jobs, outbox } from './schema';

let database: LocalDatabase;
let job: Job;
let now: Date;

beforeEach(async () => {
  now = new Date('2026-03-02T09:00:00.000Z');
  database = await openTestDatabase({ getNow: () => now });
  job = await database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB));
});

const listEntries = () => database.read((queries) => queries.select().from(outbox).orderBy(outbox.id));
const listConflicts = () => database.read((queries) => queries.select().from(conflicts));
const getLastEntry = async () => (await listEntries()).at(-1);
const updateJob = (changes: Partial<Job>) =>
  database.write((transaction) => transaction.update('jobs', job, changes));

test('insert enqueues the whole row without base values', async () => {
  expect(await listEntries()).toEqual([
    expect.objectContaining({ table: 'jobs', rowId: job.id, op: 'upsert', payload: job, baseValues: null }),
  ]);
});

test('JSON columns survive a round trip', async () => {
  const values = { ...SAMPLE_CALCULATION, inputs: { label: `"';--\\ 🪚`, lengths: [0.1 + 0.2, 1e-7] } };

  const stored = await database.write(async (transaction) =>
    transaction.findRow('calculations', (await transaction.insert('calculations', values)).id),
  );

  expect(stored).toMatchObject({ ...values, createdAt: now.toISOString() });
});

test('update enqueues the previous value of each changed field', async () => {
  await updateJob({ ...SAMPLE_JOB, notes: 'Order screws' });

  expect((await getLastEntry())?.baseValues).toEqual({ notes: '' });
  expect(await listConflicts()).toEqual([]);
});

test('a value that an editor replaces without having loaded it becomes a conflict', async () => {
  await updateJob({ notes: 'Written meanwhile' });

  await updateJob({ notes: 'From a stale editor' });

  expect(await listConflicts()).toMatchObject([
    { jobId: job.id, losingValues: { notes: 'Written meanwhile' } },
  ]);
});

test('saving the value that another edit already stored causes no conflict', async () => {
  await updateJob({ status: 'done' });

  await updateJob({ status: 'done' });

  expect(await listConflicts()).toEqual([]);
});

test('update keeps a concurrent change to a field that the editor left alone', async () => {
  await updateJob({ notes: 'Written meanwhile' });

  const updated = await updateJob({ ...SAMPLE_JOB, status: 'done' });

  expect(updated).toMatchObject({ status: 'done', notes: 'Written meanwhile' });
});

test('update without a change enqueues nothing', async () => {
  await updateJob({ ...SAMPLE_JOB, siteAddress: undefined });

  expect(await listEntries()).toHaveLength(1);
});

test('a change to one time field names the whole group', async () => {
  await database.write(async (transaction) => {
    const entry = await transaction.insert('time_entries', SAMPLE_TIME_ENTRY);
    await transaction.update('time_entries', entry, { minutes: 60 });
  });

  const { jobId, task, ...timeFields } = SAMPLE_TIME_ENTRY;
  expect((await getLastEntry())?.baseValues).toEqual(timeFields);
});

test('updatedAt advances when the clock goes back', async () => {
  now = new Date('2020-01-01T00:00:00.000Z');

  expect((await updateJob({ name: 'Deck' })).updatedAt).toBe('2026-03-02T09:00:00.001Z');
});

test('softDelete enqueues a delete', async () => {
  await database.write((transaction) => transaction.softDelete('jobs', job.id));

  expect(await getLastEntry()).toMatchObject({
    op: 'delete',
    payload: { deletedAt: now.toISOString() },
    baseValues: { deletedAt: null },
  });
});

test('restore undoes softDelete', async () => {
  await database.write((transaction) => transaction.softDelete('jobs', job.id));

  const restored = await database.write((transaction) => transaction.restore('jobs', job.id));

  expect(restored.deletedAt).toBeNull();
});

test('saving onto a deleted row undeletes it', async () => {
  await database.write((transaction) => transaction.softDelete('jobs', job.id));

  await updateJob({ name: 'Deck' });

  expect(await getLastEntry()).toMatchObject({
    payload: { deletedAt: null },
    baseValues: { name: 'Sample Job', deletedAt: now.toISOString() },
  });
});

test('NUL and lone surrogates are replaced, and emoji are kept', async () => {
  expect((await updateJob({ notes: 'a\0b\uD83Dc🪚' })).notes).toBe('a\uFFFDb\uFFFDc🪚');
});

test('searchText holds the folded name and address', async () => {
  await updateJob({ name: 'CAFÉ  Søren’s', siteAddress: 'Große Straße\n1' });

  const [row] = await database.read((queries) => queries.select().from(jobs));

  expect(row?.searchText).toBe("cafe soren's grosse strasse 1");
});
