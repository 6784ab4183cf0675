import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';
import { launchApp, renderApp } from '@/test/render-app';
import { createCalculation, NEWER_CALCULATION } from '@/test/sample-calculations';
import { pressButton, typeText } from '@/test/user-actions';

const DECK = createCalculation('deck', 'Main deck');
const SLAB = createCalculation('concrete', 'Footings');

function renderJob(
  getUrl: (jobId: string) => string,
  calculations: (typeof DECK)[] = [],
  tier: 'free' | 'pro' = 'pro',
) {
  return renderApp({
    tier,
    url: (job) => getUrl(job.id),
    seed: (database) =>
      database.write(async (transaction) => {
        const job = await transaction.insert('jobs', { ...SAMPLE_JOB, notes: 'Gate code 1234' });
        for (const row of calculations) await transaction.insert('calculations', { ...row, jobId: job.id });
        await transaction.insert('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id });
        return job;
      }),
  });
}

const getMaterialsUrl = (jobId: string) => `/jobs/${jobId}/materials`;
const getShareUrl = (jobId: string) => `/share/job?jobId=${jobId}`;
const getTimesheetUrl = (jobId: string) => `/share/timesheet?jobId=${jobId}`;
const press = async (role, name: string) => fireEvent.press(await screen.findByRole(role, { name }));

/** The argument of the first call of `spy`. */
async function waitForShare(spy) {
  await waitFor(() => expect(spy).toHaveBeenCalled());
  return spy.mock.calls[0][0];
}

describe('a calculator', () => {
  test('shares a PDF on Letter paper in imperial', async () => {
    const app = await renderApp({ url: '/tools/stairs', tier: 'pro', units: 'imperial' });

    await pressButton('Share');
    await pressButton(/PDF cut sheet/);

    expect(await waitForShare(app.services.documents.shareFile)).toMatchObject({
      format: 'pdf',
      name: 'Stairs - Cut sheet',
      paper: { widthPt: 612, heightPt: 792 },
    });
  });

  test('shares nothing while there is no result', async () => {
    await renderApp({ url: '/tools/wall', tier: 'pro' });
    await typeText('Wall length', '');

    await pressButton('Share');

    expect(await screen.findByText(/no result to share yet/)).toBeOnTheScreen();
  });

  test('opens the Paywall for a free user', async () => {
    const app = await renderApp({ url: '/tools/wall', tier: 'free' });

    await pressButton('Share, needs Pro');

    expect(app.getPathname()).toBe('/paywall');
  });
});

describe('materials', () => {
  test('are empty for a job without calculations', async () => {
    await renderJob(getMaterialsUrl);

    expect(await screen.findByText('Nothing to order yet')).toBeOnTheScreen();
  });

  test('lead from their empty state to the calculators', async () => {
    const app = await renderJob(getMaterialsUrl);

    await pressButton('Open a calculator');

    expect(app.getPathname()).toBe('/');
  });

  test('keep a calculation left out after a restart', async () => {
    const app = await renderJob(getMaterialsUrl, [DECK, SLAB]);
    await press('radio', 'Calculations');
    await press('switch', 'Footings');

    await launchApp(app, getMaterialsUrl(app.seeded.id));

    expect(await screen.findByText('Left out of this list: “Footings”.')).toBeOnTheScreen();
    expect(screen.queryByText('By truck')).toBeNull();
  });

  test('name a calculation that cannot be read', async () => {
    await renderJob(getMaterialsUrl, [NEWER_CALCULATION]);

    expect(await screen.findByText(/“Entry arch” is left out/)).toBeOnTheScreen();
  });
});

describe('a job', () => {
  test('is shared without the notes once they are switched off', async () => {
    const app = await renderJob(getShareUrl, [DECK]);
    await press('switch', 'Notes');

    await pressButton('Share Text');

    const { text } = await waitForShare(app.services.documents.shareText);
    expect(text).toContain('Main deck');
    expect(text).not.toContain('Gate code');
  });

  test('whose text is too long for a message is shared as a file', async () => {
    const longDeck = createCalculation('deck', 'Long deck', {
      spanMm: 99000,
      boardWidthMm: 40,
      boardCount: 2000,
    });
    const app = await renderJob(getShareUrl, [longDeck, longDeck, longDeck]);

    await pressButton('Share Text');

    expect(await waitForShare(app.services.documents.shareFile)).toMatchObject({ format: 'txt' });
  });

  test('shows a failure to share', async () => {
    const app = await renderJob(getShareUrl);
    jest.mocked(app.services.documents.shareFile).mockRejectedValueOnce(new Error('No space left on device'));

    await pressButton('Share PDF');

    expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('opens one share sheet at a time', async () => {
    const app = await renderJob(getShareUrl);
    jest.mocked(app.services.documents.shareFile).mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Share PDF');
    await pressButton('Share Text');

    expect(app.services.documents.shareText).not.toHaveBeenCalled();
  });
});

describe('a timesheet', () => {
  test.each([
    ['a job', getTimesheetUrl],
    ['a week', () => '/share/timesheet?weekStart=2026-03-02'],
  ])('for %s is shared as CSV', async (_scope, getUrl) => {
    const app = await renderJob(getUrl);

    await pressButton('Share CSV');

    const { text } = await waitForShare(app.services.documents.shareFile);
    expect(text).toContain('2026-03-02,Sample Job,Framing');
  });

  test('is empty for a week without hours', async () => {
    await renderJob(() => '/share/timesheet?weekStart=2026-03-09');

    expect(await screen.findByText('No hours to share')).toBeOnTheScreen();
  });
});

describe('a free user', () => {
  test.each([
    ['materials', getMaterialsUrl],
    ['job sharing', getShareUrl],
    ['the timesheet', getTimesheetUrl],
  ])('finds %s locked', async (_name, getUrl) => {
    const app = await renderJob(getUrl, [DECK], 'free');

    await pressButton('See Pro');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('exports their data from Settings', async () => {
    const app = await renderJob(() => '/settings', [], 'free');

    await pressButton(/Export my data/);

    const { text } = await waitForShare(app.services.documents.shareFile);
    expect(JSON.parse(text).tables.jobs).toMatchObject([{ name: 'Sample Job' }]);
  });
});
