import { PAGE_SIZE } from '@/lib/database/page';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_CLIENT, SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { countJobs, getLatestJob, listJobs } from './job-queries';

let database;
let now;

beforeEach(async () => {
  now = new Date('2026-03-02T07:00:00Z');
  database = await openTestDatabase({ getNow: () => now });
});

const insertRow = (table, values) => database.write((transaction) => transaction.insert(table, values));
const deleteRow = (table, id) => database.write((transaction) => transaction.softDelete(table, id));
const insertJob = (changes) => insertRow('jobs', { ...SAMPLE_JOB, ...changes });
const readJobs = (filter, lastRow = null) =>
  database.read((queries) => listJobs(queries, { status: 'all', ...filter }, lastRow));
const readNames = async (filter) => (await readJobs(filter)).map((job) => job.name).sort();

test.each([
  ['the name, ignoring case and accents', 'CAFE'],
  ['the address', 'hameen'],
  ['the client', 'müller'],
  ['words from several fields, in any order', ' muller,  deck '],
])('search matches %s', async (_name, searchText) => {
  const client = await insertRow('clients', { ...SAMPLE_CLIENT, name: 'Sample Müller' });
  await insertJob({ name: 'Café deck', siteAddress: 'Hämeentie 4', clientId: client.id });
  await insertJob({ name: 'Other deck' });
  expect(await readNames({ searchText })).toEqual(['Café deck']);
});

test.each(['%', '_', "' or 1=1 --"])('search treats %j as text', async (searchText) => {
  await insertJob({});
  expect(await readNames({ searchText })).toEqual([]);
});

test.each([
  ['current', ['active', 'done']],
  ['archived', ['archived']],
  ['all', ['active', 'archived', 'done']],
])('the filter %s lists %j', async (filterStatus, expected) => {
  for (const status of ['active', 'done', 'archived']) await insertJob({ name: status, status });
  expect(await readNames({ status: filterStatus })).toEqual(expected);
});

test('a row totals the live entries of its own job', async () => {
  const job = await insertJob({});
  await insertRow('time_entries', SAMPLE_TIME_ENTRY);
  await insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id, minutes: 60 });
  await insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id, minutes: 30 });
  await deleteRow(
    'time_entries',
    (await insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id })).id,
  );
  expect(await readJobs({})).toMatchObject([{ minutes: 90 }]);
});

test('the job of a deleted client is listed without the client', async () => {
  const client = await insertRow('clients', SAMPLE_CLIENT);
  await insertJob({ clientId: client.id });
  await deleteRow('clients', client.id);
  expect(await readJobs({})).toMatchObject([{ clientName: null }]);
});

test('pages list every job once, even with equal timestamps', async () => {
  for (let index = 0; index < PAGE_SIZE + 5; index++) await insertJob({});
  const firstPage = await readJobs({});
  const secondPage = await readJobs({}, firstPage.at(-1));
  expect(secondPage).toHaveLength(5);
  expect(new Set([...firstPage, ...secondPage].map((job) => job.id)).size).toBe(PAGE_SIZE + 5);
});

test('archived jobs count and deleted jobs do not', async () => {
  await insertJob({ status: 'archived' });
  await deleteRow('jobs', (await insertJob({})).id);
  expect(await database.read(countJobs)).toBe(1);
});

describe('the latest job', () => {
  let olderJob;

  beforeEach(async () => {
    olderJob = await insertJob({ name: 'Older' });
    now = new Date('2026-03-03T07:00:00Z');
    await insertJob({ name: 'Newer' });
  });

  const readLatestName = async () => (await database.read((queries) => getLatestJob(queries, 'all'))).name;

  test('is the most recently updated if there are no entries', async () => {
    expect(await readLatestName()).toBe('Newer');
  });

  test('is the one with the latest entry', async () => {
    await insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: olderJob.id });
    expect(await readLatestName()).toBe('Older');
  });

  test('is never a deleted one', async () => {
    await insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: olderJob.id });
    await deleteRow('jobs', olderJob.id);
    expect(await readLatestName()).toBe('Newer');
  });
});
