import { act, screen } from '@testing-library/react-native';

import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { jobs } from '@/lib/database/schema';
import { WriteTransaction } from '@/lib/database/write-transaction';
import { deleteJob } from '@/lib/jobs/job-mutations';
import { SAMPLE_JOB } from '@/test/database/sample-values';
import { renderApp } from '@/test/render-app';
import { createTestDevice } from '@/test/sync/test-device';
import { pressButton, typeText } from '@/test/user-actions';
import { waitForAsync } from '@/test/wait-for-async';

let app;
let otherDevice;

const readJobs = () => app.database.read((queries) => queries.select().from(jobs));

function writeOnOtherDevice(operation) {
  return act(async () => {
    await otherDevice.database.write(operation);
    await otherDevice.engine.syncNow();
  });
}

const replaceNotes = (transaction) => transaction.update('jobs', app.seeded, { notes: 'Remote' });
const deleteSeededJob = (transaction) => deleteJob(transaction, app.seeded.id);

beforeEach(async () => {
  app = await renderApp({
    seed: (database) => database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB)),
    url: (job) => `/jobs/${job.id}`,
  });
  otherDevice = await createTestDevice(app.account.api);
  await waitForAsync(async () => {
    await otherDevice.engine.syncNow();
    expect(await otherDevice.listJobs()).toHaveLength(1);
  });
});

afterEach(() => otherDevice.engine.stop());

test('notes from another device appear in the open job', async () => {
  await writeOnOtherDevice(replaceNotes);
  expect(await screen.findByDisplayValue('Remote')).toBeVisible();
});

test('notes that arrive during typing are kept beside the typed text', async () => {
  await typeText('Notes', 'Typed');
  await writeOnOtherDevice(replaceNotes);
  expect(await screen.findByText('Remote')).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed');
});

test('typing restores a job that another device deletes meanwhile', async () => {
  await typeText('Notes', 'Typed');
  await writeOnOtherDevice(deleteSeededJob);
  await waitForAsync(async () =>
    expect(await readJobs()).toMatchObject([{ notes: 'Typed', deletedAt: null }]),
  );
});

test('notes over the limit survive a deletion on another device', async () => {
  const text = 'x'.repeat(MAX_NOTES_LENGTH + 1);
  await typeText('Notes', text);
  await writeOnOtherDevice(deleteSeededJob);
  await pressButton('Restore job');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(text);
});

test('leaving with notes over the limit asks first', async () => {
  await typeText('Notes', 'x'.repeat(MAX_NOTES_LENGTH + 1));
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a NUL in pasted notes is saved as a replacement character', async () => {
  await typeText('Notes', 'Gate\0code 🔨');
  await waitForAsync(async () => expect(await readJobs()).toMatchObject([{ notes: 'Gate\uFFFDcode 🔨' }]));
});

describe('after a failed save', () => {
  beforeEach(async () => {
    jest.spyOn(WriteTransaction.prototype, 'update').mockRejectedValueOnce(new Error('disk I/O error'));
    await typeText('Notes', 'Typed');
    await screen.findByText('These notes aren’t saved yet.');
  });

  test('the retry button saves the notes', async () => {
    await pressButton('Try saving again');
    await screen.findByText('Saved');
    expect(await readJobs()).toMatchObject([{ notes: 'Typed' }]);
  });

  test('leaving right after further typing asks first', async () => {
    await typeText('Notes', 'Typed more');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});
