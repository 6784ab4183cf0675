/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "Europe/Helsinki"}
 */
import { outbox, timeEntries } from '@/lib/database/schema';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { createEntryDraft } from './entry-draft';
import { restoreTimeEntry, updateTimeEntry } from './entry-mutations';
import {
  getJobTimeTotal,
  getRunningTimer,
  getTimeEntry,
  listEntriesNeedingEndTime,
  listWeekEntries,
} from './entry-queries';
import { startTimer, stopTimer } from './timer';
import { validateEntryDraft } from './validate-entry';
import { summarizeWeek } from './week-summary';

let database;
let now;

beforeEach(async () => {
  database = await openTestDatabase({ getNow: () => now });
});

function writeAt(timestamp, operation) {
  now = new Date(timestamp);
  return database.write(operation);
}

async function startTimerAt(timestamp, jobId = 'first') {
  return (await writeAt(timestamp, (transaction) => startTimer(transaction, jobId))).started;
}

function readEntry(id) {
  return database.read((queries) => getTimeEntry(queries, id));
}

function saveEdit(entry, changes) {
  const { value } = validateEntryDraft({ ...createEntryDraft(entry), ...changes }, entry, now);
  return database.write((transaction) => updateTimeEntry(transaction, entry, value));
}

async function readWeek(weekStart) {
  return summarizeWeek(weekStart, await database.read((queries) => listWeekEntries(queries, weekStart)));
}

test('starting a second timer stops the first with its minutes saved', async () => {
  const first = await startTimerAt('2026-03-02T07:00+02:00');
  const second = await startTimerAt('2026-03-02T08:30+02:00', 'second');
  expect(await readEntry(first.id)).toMatchObject({ running: false, minutes: 90, endAt: second.startAt });
  expect(await database.read(getRunningTimer)).toMatchObject({ id: second.id });
});

test('the first timer keeps running if the second cannot be stored', async () => {
  const first = await startTimerAt('2026-03-02T07:00+02:00');
  await expect(startTimerAt('2026-03-02T08:30+02:00', null)).rejects.toThrow('NOT NULL');
  expect(await readEntry(first.id)).toEqual(first);
  expect(await database.read((queries) => queries.$count(outbox))).toBe(1);
});

test('starting the same job twice logs one entry', async () => {
  await startTimerAt('2026-03-02T07:00:00+02:00');
  await startTimerAt('2026-03-02T07:00:01+02:00');
  expect(await database.read((queries) => queries.$count(timeEntries))).toBe(1);
});

test('23:50 to 00:10 is 20 minutes counted once, in the week of its start', async () => {
  await startTimerAt('2026-03-08T23:50+02:00');
  await writeAt('2026-03-09T00:10+02:00', stopTimer);
  expect((await readWeek('2026-03-02')).days.map((day) => day.minutes)).toEqual([0, 0, 0, 0, 0, 0, 20]);
  expect((await readWeek('2026-03-09')).minutes).toBe(0);
});

test('the date of a timer is the local date of its start', async () => {
  expect((await startTimerAt('2026-03-03T00:30+02:00')).date).toBe('2026-03-03');
});

test('a timer from 03:05 summer time to 06:00 winter time is 235 minutes', async () => {
  await startTimerAt('2022-10-30T03:05+03:00');
  expect((await writeAt('2022-10-30T06:00+02:00', stopTimer)).minutes).toBe(235);
});

describe('a timer stopped after the clock was set back past its start', () => {
  let entry;

  beforeEach(async () => {
    await startTimerAt('2026-03-02T07:00+02:00');
    entry = await writeAt('2026-03-02T06:00+02:00', stopTimer);
  });

  test('does not end before its start', () => {
    expect(entry).toMatchObject({ endAt: entry.startAt, minutes: 0 });
  });

  test('is listed as needing an end time', async () => {
    expect(await database.read(listEntriesNeedingEndTime)).toMatchObject([{ id: entry.id }]);
  });

  test('opens in the editor without an end', () => {
    expect(createEntryDraft(entry)).toMatchObject({ startTime: '07:00', endTime: null });
  });
});

test('a timer stopped within seconds does not need an end time', async () => {
  await startTimerAt('2026-03-02T07:00:00+02:00');
  await writeAt('2026-03-02T07:00:05+02:00', stopTimer);
  expect(await database.read(listEntriesNeedingEndTime)).toEqual([]);
});

describe('a timer left running for 30 hours', () => {
  let entry;

  beforeEach(async () => {
    await startTimerAt('2026-03-02T07:00+02:00');
    entry = await writeAt('2026-03-03T13:00+02:00', stopTimer);
  });

  test('keeps its start and end, and stays out of the total', async () => {
    expect(entry).toMatchObject({ startAt: '2026-03-02T05:00:00.000Z', endAt: '2026-03-03T11:00:00.000Z' });
    expect(await database.read((queries) => getJobTimeTotal(queries, 'first'))).toEqual({
      minutes: 0,
      entryCount: 1,
    });
  });

  test('is listed as needing an end time', async () => {
    expect(await database.read(listEntriesNeedingEndTime)).toMatchObject([{ id: entry.id }]);
  });

  test('is corrected, not lost', async () => {
    await saveEdit(entry, { endTime: '15:30' });
    expect((await readWeek('2026-03-02')).minutes).toBe(510);
    expect(await database.read(listEntriesNeedingEndTime)).toEqual([]);
  });
});

test('stopping with two timers running ends the earlier at the start of the later', async () => {
  const earlier = await startTimerAt('2026-03-02T06:00Z');
  const pulledTimer = { ...SAMPLE_TIME_ENTRY, endAt: null, minutes: 0, breakMinutes: 0, running: true };
  await database.write((transaction) => transaction.insert('time_entries', pulledTimer));
  expect((await writeAt('2026-03-02T09:00Z', stopTimer)).minutes).toBe(120);
  expect(await readEntry(earlier.id)).toMatchObject({ running: false, minutes: 60 });
});

test('restoring a deleted timer does not leave two running', async () => {
  const first = await startTimerAt('2026-03-02T07:00+02:00');
  await database.write((transaction) => transaction.softDelete('time_entries', first.id));
  await startTimerAt('2026-03-02T07:45+02:00', 'second');
  await database.write((transaction) => restoreTimeEntry(transaction, first.id));
  expect(await readEntry(first.id)).toMatchObject({ deletedAt: null, running: false, minutes: 45 });
});

test.each([
  ['task', { task: 'Decking' }, 120],
  ['start', { startTime: '06:30' }, 150],
])(
  'editing the %s of a timer that was stopped meanwhile leaves it stopped',
  async (_name, changes, expectedMinutes) => {
    const timer = await startTimerAt('2026-03-02T07:00+02:00');
    await writeAt('2026-03-02T09:00+02:00', stopTimer);
    expect(await saveEdit(timer, changes)).toMatchObject({ running: false, minutes: expectedMinutes });
  },
);
