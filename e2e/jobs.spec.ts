import { PAGE_SIZE } from '@/lib/database/page';
import { SAMPLE_JOB } from '@/test/database/sample-values';

import { getField } from './support/calculator';
import { expect, launchApp, test } from './support/fixtures';
import { chooseJobOption, getButton, getVisibleText, insertDeckJob } from './support/jobs';

test('acceptance check 2', async ({ page, openApp }) => {
  await openApp({ tier: 'free', url: '/jobs' });
  await getButton(page, 'New job').click();
  await getField(page, 'Job name').fill('First job');
  await getButton(page, 'Save job').click();
  await expect(page.getByRole('heading', { name: 'First job' })).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'New job').click();
  await expect(page).toHaveURL(/\/paywall/);
  await expect(page.getByRole('heading', { name: /^Unlock/ })).toBeVisible();
});

test('a job, its client and its notes are saved offline and sync on reconnection', async ({
  page,
  context,
  openApp,
}) => {
  const account = await openApp({ url: '/jobs' });
  await context.setOffline(true);
  await getButton(page, 'New job').click();
  await getField(page, 'Job name').fill('Café fit-out');
  await getButton(page, 'New client').click();
  await getField(page, 'Client name').fill('Sample Client');
  await getField(page, 'Phone').fill('0491 570 006');
  await getButton(page, 'Save job').click();
  await expect(getButton(page, 'Call client')).toBeVisible();
  await getField(page, 'Notes').pressSequentially('Key is with the barista');
  await getButton(page, 'Back').click();
  await page.getByLabel('Search jobs').fill('CAFE sample');
  await expect(getButton(page, /Café fit-out.*Sample Client/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => account.listRows('jobs'))
    .toMatchObject([{ name: 'Café fit-out', notes: 'Key is with the barista' }]);
  expect(await account.listRows('clients')).toMatchObject([{ phone: '0491 570 006' }]);
});

test('Undo brings back a deleted job with its hours and calculations', async ({ page, openApp }) => {
  await openApp({ seed: insertDeckJob, url: '/jobs' });
  await getButton(page, /Sample St deck.*21 h 30 m/).click();
  await chooseJobOption(page, 'Delete job');
  await expect(page.getByText('3 time entries (21 h 30 m) and 1 saved calculation')).toBeVisible();
  await getButton(page, 'Delete job').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();

  await getButton(page, 'Undo').click();
  await getButton(page, /Sample St deck.*21 h 30 m/).click();
  await expect(page.getByText('Main deck')).toBeVisible();
});

test('an open editor keeps what another device saves to another field', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
  await chooseJobOption(page, 'Edit job');
  await getField(page, 'Job name').fill('Renamed deck');

  const secondPage = await openSecondDevice(account, `/jobs/${account.seeded.id}`);
  await chooseJobOption(secondPage, 'Archive');
  await expect.poll(() => account.listRows('jobs')).toMatchObject([{ status: 'archived' }]);

  await getButton(page, 'Save job').click();
  await expect
    .poll(() => account.listRows('jobs'))
    .toMatchObject([{ name: 'Renamed deck', status: 'archived' }]);
  expect(await account.listRows('conflicts')).toEqual([]);
});

test('notes are saved while the field still has the focus', async ({ page, openApp }) => {
  const account = await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
  await getField(page, 'Notes').fill('Order 20 more boards');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await launchApp(page, `/jobs/${account.seeded.id}`);
  await expect(getField(page, 'Notes')).toHaveValue('Order 20 more boards');
});

test('scrolling the list reaches the jobs of a later page', async ({ page, openApp }) => {
  await openApp({
    url: '/jobs',
    async seed(account) {
      for (let index = 0; index < PAGE_SIZE + 10; index++) {
        await account.insertRow('jobs', { ...SAMPLE_JOB, name: `Job number ${index}` });
      }
    },
  });
  await getVisibleText(page, `Job number ${PAGE_SIZE + 9}`).hover();
  await expect(page.getByText('Job number 0')).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Job number 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('notes that another device replaced are restored from the job', async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
  await getField(page, 'Notes').waitFor();
  await context.setOffline(true);
  await getField(page, 'Notes').fill('Typed offline');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  const secondPage = await openSecondDevice(account, `/jobs/${account.seeded.id}`);
  await getField(secondPage, 'Notes').fill('Typed later');
  await expect.poll(() => account.listRows('jobs')).toMatchObject([{ notes: 'Typed later' }]);

  await context.setOffline(false);
  await expect(getField(page, 'Notes')).toHaveValue('Typed later');
  await getButton(page, /^Restore/).click();
  await expect(getField(secondPage, 'Notes')).toHaveValue('Typed offline');
});
