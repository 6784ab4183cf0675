import { PAGE_SIZE } from '@/lib/database/page';
import { addCalendarDays } from '@/lib/time/calendar-date';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { listAllJobEntries } from './job-rows';

test.each([0, PAGE_SIZE, 2 * PAGE_SIZE + 1])(
  'lists all %i entries of a job, oldest first',
  async (entryCount) => {
    const database = await openTestDatabase();
    const dates = Array.from({ length: entryCount }, (_, index) => addCalendarDays('2026-01-01', index));
    const job = await database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB));
    await database.write(async (transaction) => {
      for (const date of dates)
        await transaction.insert('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id, date });
    });

    const entries = await database.read((queries) => listAllJobEntries(queries, job.id));

    expect(entries.map(({ date }) => date)).toEqual(dates);
  },
);
