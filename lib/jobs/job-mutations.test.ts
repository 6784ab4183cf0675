import { addHours } from 'date-fns';

import { getJobTimeTotal, getRunningTimer } from '@/lib/time/entry-queries';
import { startTimer } from '@/lib/time/timer';
import { openTestDatabase } from '@/test/database/open-test-database';
import { SAMPLE_CALCULATION, SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { countJobCalculations, getCalculation } from './calculation-queries';
import { createJobDraft, validateJobDraft } from './job-draft';
import { deleteJob, restoreJob, saveCalculationToJob, saveJob, updateJob } from './job-mutations';
import { countJobs, getJobWithClient } from './job-queries';

let database;
let now;
let job;
let entry;

/** Each write happens an hour after the previous one. */
function write(operation) {
  now = addHours(now, 1);
  return database.write(operation);
}

function readContents() {
  return database.read(async (queries) => ({
    jobCount: await countJobs(queries),
    minutes: (await getJobTimeTotal(queries, job.id)).minutes,
    calculationCount: await countJobCalculations(queries, job.id),
  }));
}

function saveDraft(baseJob, changes) {
  const { value } = validateJobDraft({ ...createJobDraft(baseJob), ...changes });
  return write((transaction) => saveJob(transaction, baseJob, value));
}

beforeEach(async () => {
  now = new Date('2026-03-02T07:00:00Z');
  database = await openTestDatabase({ getNow: () => now });
  await write(async (transaction) => {
    job = await transaction.insert('jobs', SAMPLE_JOB);
    entry = await transaction.insert('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id });
    await saveCalculationToJob(transaction, job, SAMPLE_CALCULATION);
  });
});

test('deleting a job deletes its hours and calculations', async () => {
  await write((transaction) => deleteJob(transaction, job.id));
  expect(await readContents()).toEqual({ jobCount: 0, minutes: 0, calculationCount: 0 });
});

test('restoring a job brings back its hours and calculations', async () => {
  await write((transaction) => deleteJob(transaction, job.id));
  await write((transaction) => restoreJob(transaction, job.id));
  expect(await readContents()).toEqual({ jobCount: 1, minutes: 450, calculationCount: 1 });
});

test('restoring a job leaves an entry that was deleted earlier', async () => {
  await write((transaction) => transaction.softDelete('time_entries', entry.id));
  await write((transaction) => deleteJob(transaction, job.id));
  await write((transaction) => restoreJob(transaction, job.id));
  expect((await readContents()).minutes).toBe(0);
});

test('the timer of a deleted job comes back stopped, with its minutes', async () => {
  await write((transaction) => startTimer(transaction, job.id));
  await write((transaction) => deleteJob(transaction, job.id));
  await write((transaction) => restoreJob(transaction, job.id));
  expect(await database.read(getRunningTimer)).toBeNull();
  expect((await readContents()).minutes).toBe(510);
});

test('deleting a job leaves the timer of another job running', async () => {
  await write((transaction) => startTimer(transaction, 'other'));
  await write((transaction) => deleteJob(transaction, job.id));
  expect(await database.read(getRunningTimer)).toMatchObject({ jobId: 'other' });
});

test('an edit keeps a field that changed after the editor loaded the job', async () => {
  await write((transaction) => updateJob(transaction, job, { status: 'done' }));
  expect(await saveDraft(job, { name: 'Renamed' })).toMatchObject({ name: 'Renamed', status: 'done' });
});

test('an edit of a job that was deleted meanwhile restores all of it', async () => {
  await write((transaction) => deleteJob(transaction, job.id));
  await saveDraft(job, { name: 'Renamed' });
  expect(await readContents()).toEqual({ jobCount: 1, minutes: 450, calculationCount: 1 });
});

test('a new job is saved with its new client, trimmed', async () => {
  const newClient = { name: ' Sample Client ', phone: '', email: 'client@example.com ' };
  const { id } = await saveDraft(null, { name: ' Deck ', siteAddress: ' ', newClient });
  expect(await database.read((queries) => getJobWithClient(queries, id))).toMatchObject({
    job: { name: 'Deck', siteAddress: null },
    client: { name: 'Sample Client', phone: null, email: 'client@example.com' },
  });
});

test('an invalid draft reports the errors of the job and of its new client', () => {
  const newClient = { name: ' ', phone: 'none', email: 'client@' };
  expect(validateJobDraft({ ...createJobDraft(null), name: 'x'.repeat(82), newClient }).error).toEqual({
    name: 'Too long by 2 characters. The limit is 80.',
    newClient: {
      name: 'Type the client’s name.',
      phone: 'Type the number in digits.',
      email: 'Type it like name@example.com.',
    },
  });
});

test('saving a calculation to a name creates that job', async () => {
  const { id } = await write((transaction) =>
    saveCalculationToJob(transaction, { name: 'Steps' }, SAMPLE_CALCULATION),
  );
  const { jobId } = await database.read((queries) => getCalculation(queries, id));
  expect((await database.read((queries) => getJobWithClient(queries, jobId))).job.name).toBe('Steps');
});
