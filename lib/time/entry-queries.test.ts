import { PAGE_SIZE } from '@/lib/database/page';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { listJobEntries, listRecentTasks, listWeekEntries } from './entry-queries';
import { suggestTasks } from './task-suggestions';
import { summarizeWeek } from './week-summary';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function insertEntry(changes) {
  return database.write((transaction) =>
    transaction.insert('time_entries', { ...SAMPLE_TIME_ENTRY, ...changes }),
  );
}

async function readWeek() {
  return summarizeWeek(
    '2026-03-02',
    await database.read((queries) => listWeekEntries(queries, '2026-03-02')),
  );
}

test('a week totals each job over its seven days, largest first', async () => {
  await insertEntry({ jobId: 'small', date: '2026-03-08', minutes: 60 });
  await insertEntry({ jobId: 'large', date: '2026-03-02', minutes: 50 });
  await insertEntry({ jobId: 'large', date: '2026-03-04', minutes: 40 });
  await insertEntry({ jobId: 'small', date: '2026-03-01' });
  await insertEntry({ jobId: 'small', date: '2026-03-09' });
  expect((await readWeek()).jobs).toMatchObject([
    { jobId: 'large', minutes: 90 },
    { jobId: 'small', minutes: 60 },
  ]);
});

test('a week keeps the hours of a job that another device deleted', async () => {
  const job = await database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB));
  await insertEntry({ jobId: job.id });
  const { deletedAt } = await database.write((transaction) => transaction.softDelete('jobs', job.id));
  expect((await readWeek()).jobs).toEqual([
    { jobId: job.id, jobName: 'Sample Job', jobDeletedAt: deletedAt, minutes: 450 },
  ]);
});

test('pages list every entry of a job once, with and without start times', async () => {
  const entryCount = PAGE_SIZE + 15;
  for (let index = 0; index < entryCount; index++) {
    await insertEntry({
      date: `2026-03-0${1 + (index % 2)}`,
      ...(index % 3 ? { startAt: null, endAt: null } : {}),
    });
  }
  const readPage = (lastRow) =>
    database.read((queries) => listJobEntries(queries, SAMPLE_TIME_ENTRY.jobId, lastRow));
  const firstPage = await readPage(null);
  const entries = [...firstPage, ...(await readPage(firstPage.at(-1)))];
  expect(entries).toHaveLength(entryCount);
  expect(new Set(entries.map((entry) => entry.id)).size).toBe(entryCount);
});

test('suggests the tasks of the job before those of other jobs, each once', async () => {
  await insertEntry({ jobId: 'other', date: '2026-03-05', task: 'Skirting' });
  await insertEntry({ jobId: 'this', date: '2026-03-04', task: 'Lay boards' });
  await insertEntry({ jobId: 'this', date: '2026-03-03', task: 'lay Boards' });
  await insertEntry({ jobId: 'this', date: '2026-03-02', task: '' });
  const tasks = await database.read((queries) => listRecentTasks(queries, 'this'));
  expect(suggestTasks(tasks, '')).toEqual(['Lay boards', 'Skirting']);
});

test('narrows the suggestions to the typed text', () => {
  expect(suggestTasks(['Façade battens', 'Skirting', 'Facade'], 'facade')).toEqual(['Façade battens']);
});
