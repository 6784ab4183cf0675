import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { calculations, clients, jobs } from '@/lib/database/schema';
import * as jobQueries from '@/lib/jobs/job-queries';
import {
  SAMPLE_CALCULATION,
  SAMPLE_CLIENT,
  SAMPLE_JOB,
  SAMPLE_TIME_ENTRY,
} from '@/test/database/sample-values';
import { renderApp } from '@/test/render-app';
import { SAMPLE_DECK_CALCULATION } from '@/test/sample-deck';
import { pressButton, typeText } from '@/test/user-actions';

function seedJob(changes = {}, calculation = SAMPLE_DECK_CALCULATION) {
  return (database) =>
    database.write(async (transaction) => {
      const client = await transaction.insert('clients', { ...SAMPLE_CLIENT, phone: '0491 570 006' });
      const job = await transaction.insert('jobs', { ...SAMPLE_JOB, clientId: client.id, ...changes });
      await transaction.insert('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id });
      await transaction.insert('calculations', { ...calculation, jobId: job.id });
      return job;
    });
}

const renderJob = (options = {}) =>
  renderApp({ seed: seedJob(), url: (job) => `/jobs/${job.id}`, ...options });
const readRows = (app, table) => app.database.read((queries) => queries.select().from(table));

async function chooseJobOption(name) {
  await pressButton('Job options');
  await pressButton(name);
}

describe('the jobs list', () => {
  test('shows the client and the hours of a job', async () => {
    await renderJob({ url: '/jobs' });
    expect(await screen.findByRole('button', { name: /Sample Job/ })).toHaveTextContent(
      /Sample Client.*7 h 30 m/,
    );
  });

  test('hides an archived job until it is searched for', async () => {
    await renderJob({ url: '/jobs', seed: seedJob({ status: 'archived' }) });
    await screen.findByText('No current jobs');
    await typeText('Search jobs', 'sample');
    expect(await screen.findByText('Sample Job')).toBeVisible();
  });

  test('deleting the one job of a free user allows a new one', async () => {
    const app = await renderJob({ tier: 'free', url: '/jobs' });
    await pressButton(/Sample Job/);
    await chooseJobOption(/Delete job/);
    await pressButton('Delete job');
    await screen.findByText('No jobs yet');
    await pressButton('New job');
    expect(app.getPathname()).toBe('/jobs/new');
  });
});

describe('the job editor', () => {
  test('shows an error under the field and keeps the text', async () => {
    await renderApp({ url: '/jobs/new' });
    await typeText('Job name', 'x'.repeat(81));
    await pressButton('Save job');
    expect(await screen.findByText('Too long by 1 character. The limit is 80.')).toBeVisible();
    expect(screen.getByLabelText('Job name')).toHaveDisplayValue('x'.repeat(81));
  });

  test('saves a job with an existing client', async () => {
    const app = await renderJob({ url: '/jobs/new' });
    await typeText('Job name', 'Fence');
    await pressButton('Client: No client');
    await fireEvent.press(await screen.findByRole('radio', { name: /Sample Client/ }));
    await pressButton('Save job');
    await screen.findByRole('heading', { name: 'Fence' });
    expect((await readRows(app, jobs))[1]).toMatchObject({ name: 'Fence', clientId: app.seeded.clientId });
  });

  test('asks before a back action drops typed text, and leaves on Discard', async () => {
    const app = await renderApp({ url: '/jobs' });
    await pressButton('New job');
    await typeText('Job name', 'Fence');
    await act(async () => router.back());
    await screen.findByText('Discard your changes?');
    expect(app.getPathname()).toBe('/jobs/new');
    await pressButton('Discard');
    await waitFor(() => expect(app.getPathname()).toBe('/jobs'));
  });

  test('does not let a free user save a second job through a link', async () => {
    const app = await renderJob({ tier: 'free', url: '/jobs/new' });
    await typeText('Job name', 'Fence');
    await pressButton('Save job');
    await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
    expect(await readRows(app, jobs)).toHaveLength(1);
  });
});

describe('the job detail', () => {
  test('calls the client', async () => {
    const app = await renderJob();
    await pressButton('Call client');
    expect(app.services.links.openUrl).toHaveBeenCalledWith('tel:0491570006');
  });

  test('saves the notes at once when the app goes to the background', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const app = await renderJob();
    await typeText('Notes', 'Gate code 1234');
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener('background')));
    expect(await readRows(app, jobs)).toMatchObject([{ notes: 'Gate code 1234' }]);
  });

  test('unsaved notes do not restore a job that the user deletes', async () => {
    const app = await renderJob();
    await typeText('Notes', 'Gate code 1234');
    await chooseJobOption(/Delete job/);
    await pressButton('Delete job');
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(await readRows(app, jobs)).toMatchObject([
      { notes: 'Gate code 1234', deletedAt: expect.any(String) },
    ]);
  });

  test('lets a free user rewrite existing notes', async () => {
    const app = await renderJob({ tier: 'free', seed: seedJob({ notes: 'Old' }) });
    await typeText('Notes', '');
    await typeText('Notes', 'New');
    await screen.findByText('Saved');
    expect(await readRows(app, jobs)).toMatchObject([{ notes: 'New' }]);
  });

  test('opens the Paywall when a free user adds notes', async () => {
    const app = await renderJob({ tier: 'free' });
    await pressButton(/Add notes/);
    expect(app.getPathname()).toBe('/paywall');
  });

  test.each(['Materials', 'Share job', 'Share timesheet'])(
    'opens the Paywall for %s on the free tier',
    async (label) => {
      const app = await renderJob({ tier: 'free' });
      await chooseJobOption(new RegExp(label));
      expect(app.getPathname()).toBe('/paywall');
    },
  );

  test('renames a calculation', async () => {
    const app = await renderJob({ tier: 'free' });
    await pressButton('Options for Main deck');
    await pressButton(/Rename/);
    await typeText('Calculation name', ' Lower deck ');
    await pressButton('Save');
    await screen.findByText('Lower deck');
    expect(await readRows(app, calculations)).toMatchObject([{ title: 'Lower deck' }]);
  });

  test('duplicates a calculation by opening its tool', async () => {
    const app = await renderJob({ seed: seedJob({}, SAMPLE_CALCULATION) });
    await pressButton('Options for Sample Stairs');
    await pressButton(/Duplicate/);
    const [{ id }] = await readRows(app, calculations);
    expect(app.getPathname()).toBe('/tools/stairs');
    expect(app.getSearchParams()).toMatchObject({ calculationId: id, duplicate: '1' });
  });

  test('explains a calculation of an unknown kind', async () => {
    await renderJob({ seed: seedJob({}, { ...SAMPLE_DECK_CALCULATION, kind: 'arch' }) });
    expect(await screen.findByText('Update Storypole to open this')).toBeVisible();
  });

  test('links to the tools while it has no calculation', async () => {
    const app = await renderApp({
      url: '/jobs',
      seed: (database) => database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB)),
    });
    await pressButton(/Sample Job/);
    await pressButton(/None saved yet/);
    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });
});

describe('clients', () => {
  test('an edit shows in the list', async () => {
    await renderJob({ url: '/clients' });
    await pressButton(/Sample Client/);
    await pressButton('Edit client');
    await typeText('Client name', 'Renamed Client');
    await pressButton('Save client');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /Renamed Client/ })).toHaveTextContent(/Sample Job/);
  });

  test('deleting a client keeps their job', async () => {
    const app = await renderJob({ url: '/clients' });
    await pressButton(/Sample Client/);
    await pressButton('Delete client');
    await pressButton('Delete client');
    await screen.findByText('No clients yet');
    expect(await readRows(app, clients)).toMatchObject([{ deletedAt: expect.any(String) }]);
    expect(await readRows(app, jobs)).toMatchObject([{ deletedAt: null }]);
  });
});

test('Save to job preselects the latest job', async () => {
  const app = await renderJob({ url: '/tools/stairs' });
  await pressButton('Save to job');
  await typeText('Calculation name', 'Back steps');
  await pressButton('Save');
  await screen.findByText('Saved to Sample Job');
  expect((await readRows(app, calculations))[1]).toMatchObject({ title: 'Back steps', jobId: app.seeded.id });
});

test('Save to job recovers from a failed read of the jobs', async () => {
  await renderJob({ url: '/tools/stairs' });
  jest.spyOn(jobQueries, 'getLatestJob').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressButton('Save to job');
  await pressButton('Try again');
  expect(await screen.findByRole('radio', { name: /Sample Job/ })).toBeChecked();
});
