import { SAMPLE_JOB } from '@/test/database/sample-values';

import { getField } from './support/calculator';
import { expect, launchApp, openTab, test } from './support/fixtures';
import {
  chooseJobOption,
  getButton,
  getVisibleText,
  insertDeckJob,
  insertTimer,
  pickDateTime,
} from './support/jobs';

function insertJob(account) {
  return account.insertRow('jobs', SAMPLE_JOB);
}

test('acceptance check 8', async ({ page, openApp }) => {
  const account = await openApp({
    url: '/jobs',
    seed: async (account) => ({
      first: await account.insertRow('jobs', { ...SAMPLE_JOB, name: 'First job' }),
      second: await account.insertRow('jobs', { ...SAMPLE_JOB, name: 'Second job' }),
    }),
  });
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  await getButton(page, /^First job/).click();
  await getButton(page, 'Start timer').click();
  await expect(getButton(page, 'Stop timer')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.clock.setFixedTime(startMs + 90 * 60_000);
  await getButton(page, /^Second job/).click();
  await getButton(page, 'Start timer').click();
  await expect(page.getByText('Previous timer stopped. 1 h 30 m saved.')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^First job.*1 h 30 m/)).toBeVisible();
  await expect
    .poll(() => account.listRows('time_entries'))
    .toMatchObject([
      { jobId: account.seeded.first.id, running: false, minutes: 90 },
      { jobId: account.seeded.second.id, running: true },
    ]);
});

test('a timer survives a restart and shows on Home', async ({ page, openApp }) => {
  await openApp({ seed: insertJob, url: '/time' });
  await getButton(page, 'Start timer').click();
  await expect(getButton(page, 'Stop timer')).toBeVisible();

  await launchApp(page, '/');
  await expect(page.getByText('On the clock · Sample Job')).toBeVisible();
  await getButton(page, 'Stop timer').click();
  await expect(page.getByText('On the clock')).toBeHidden();
});

test('a double tap on Start leaves the timer running', async ({ page, openApp }) => {
  const account = await openApp({ seed: insertJob, url: '/time' });
  await page.clock.setFixedTime(Date.now());
  await getButton(page, 'Start timer').click();
  await getButton(page, 'Stop timer').click();
  await openTab(page, 'Jobs');
  await expect(page.getByRole('img', { name: 'On the clock' })).toBeVisible();
  await expect.poll(() => account.listRows('time_entries')).toMatchObject([{ running: true }]);
});

test.describe('in Helsinki', () => {
  test.use({ timezoneId: 'Europe/Helsinki' });

  test('hours across the end of summer time are saved offline, then synced', async ({
    page,
    context,
    openApp,
  }) => {
    const account = await openApp({ seed: insertJob, url: (job) => `/jobs/${job.id}` });
    await getButton(page, 'Add hours').click();
    await context.setOffline(true);
    await pickDateTime(page, 'Date', '2022-10-30');
    await pickDateTime(page, 'Start', '03:05');
    await pickDateTime(page, 'End', '06:00');
    await getField(page, 'Task').fill('Night shift');
    await getButton(page, 'Save 3 h 55 m').click();
    await expect(getButton(page, /^Night shift.*3 h 55 m/)).toBeVisible();

    await context.setOffline(false);
    await expect
      .poll(() => account.listRows('time_entries'))
      .toMatchObject([{ date: '2022-10-30', minutes: 235 }]);
  });
});

test('a timer left running for 30 hours is corrected', async ({ page, openApp }) => {
  const account = await openApp({
    url: '/time',
    seed: async (account) => insertTimer(account, (await insertJob(account)).id, 30 * 60),
  });
  await getButton(page, 'Stop timer').click();
  await expect(page.getByText('This timer ran for over 24 hours')).toBeVisible();
  await pickDateTime(page, 'Start', '07:00');
  await pickDateTime(page, 'End', '15:30');
  await getButton(page, 'Save 8 h 30 m').click();
  await expect
    .poll(() => account.listRows('time_entries'))
    .toMatchObject([{ id: account.seeded.id, minutes: 510 }]);
});

test('hours logged offline to a job that another device deleted can restore it', async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp({ seed: insertDeckJob, url: '/time' });
  await getButton(page, 'Add hours').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Duration' }).click();
  await getField(page, 'Duration').fill('2');
  await getButton(page, 'Save 2 h 00 m').click();

  const secondPage = await openSecondDevice(account, `/jobs/${account.seeded.id}`);
  await chooseJobOption(secondPage, 'Delete job');
  await getButton(secondPage, 'Delete job').click();
  await expect.poll(() => account.listRows('jobs')).toMatchObject([{ deletedAt: expect.any(String) }]);

  await context.setOffline(false);
  await getButton(page, /2 h 00 m.*Deleted on another device/).click();
  await getButton(page, 'Restore job').click();
  await expect(getVisibleText(page, '23 h 30 m')).toBeVisible();
  await openTab(secondPage, 'Jobs');
  await expect(getButton(secondPage, /Sample St deck.*23 h 30 m/)).toBeVisible();
});
