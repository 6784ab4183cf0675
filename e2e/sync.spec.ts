import axios from 'axios';

import { SAMPLE_JOB } from '@/test/database/sample-values';

import { getField } from './support/calculator';
import { API_URL } from './support/environment';
import { expect, launchApp, openTab, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/jobs';

function insertJob(account) {
  return account.insertRow('jobs', SAMPLE_JOB);
}

function getJobUrl(job) {
  return `/jobs/${job.id}`;
}

test('acceptance check 7', async ({ page, context, openApp }) => {
  const account = await openApp({ seed: insertJob, url: '/time' });
  await expect(getButton(page, 'Add hours')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Add hours').click();
  await page.getByRole('radio', { name: 'Duration' }).click();
  await getField(page, 'Duration').fill('2');
  await getButton(page, /^Save/).click();
  await openTab(page, 'Tools');
  await expect(getButton(page, 'Sync status: Offline · 1')).toBeVisible();
  expect(await account.listRows('time_entries')).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(() => account.listRows('time_entries'), { timeout: 30_000 })
    .toMatchObject([{ minutes: 120 }]);
  // The badge reads Synced only while the outbox is empty.
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
});

test('notes replaced on another device are restored on both', async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp({ seed: insertJob, url: getJobUrl });
  await expect(getField(page, 'Notes')).toBeVisible();
  await context.setOffline(true);
  await getField(page, 'Notes').fill('Joists at 450');
  await getField(page, 'Notes').blur();

  const secondPage = await openSecondDevice(account, getJobUrl(account.seeded));
  await getField(secondPage, 'Notes').fill('Joists at 400');
  await getField(secondPage, 'Notes').blur();
  await expect.poll(() => account.listRows('jobs')).toMatchObject([{ notes: 'Joists at 400' }]);

  await context.setOffline(false);
  await expect(getField(page, 'Notes')).toHaveValue('Joists at 400');
  await expect(getVisibleText(page, 'Replaced on another device')).toBeVisible();
  await getButton(page, 'Restore').click();

  await expect(getField(page, 'Notes')).toHaveValue('Joists at 450');
  await expect(getField(secondPage, 'Notes')).toHaveValue('Joists at 450');
  await expect(secondPage.getByText('Replaced on another device')).toBeHidden();
});

test('unit preferences arrive on a second device', async ({ page, openApp, openSecondDevice }) => {
  const account = await openApp({ url: '/settings' });
  const secondPage = await openSecondDevice(account, '/settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('radio', { name: '1/8' }).click();
  await expect.poll(() => account.api.getAccount()).toMatchObject({ value: { fractionDenominator: 8 } });

  await getButton(secondPage, 'Sync now').click();
  await expect(secondPage.getByRole('radio', { name: '1/8' })).toBeChecked();
});

test('a cold start without the server opens the saved jobs', async ({ page, openApp }) => {
  await openApp({ seed: insertJob, url: '/jobs' });
  await expect(getVisibleText(page, 'Sample Job')).toBeVisible();
  await page.route(`${API_URL}/**`, () => {});

  await launchApp(page, '/jobs');
  await expect(getVisibleText(page, 'Sample Job')).toBeVisible({ timeout: 10_000 });
});

test('a job lost in a server restore is uploaded again', async ({ page, openApp }) => {
  const account = await openApp({ url: '/jobs' });
  const headers = { Authorization: `Bearer ${account.token}` };
  await axios.post(`${API_URL}/dev/backup`, null, { headers });
  await insertJob(account);
  await expect(getVisibleText(page, 'Sample Job')).toBeVisible();
  await axios.post(`${API_URL}/dev/restore`, null, { headers });

  await openTab(page, 'Settings');
  await getButton(page, 'Sync now').click();
  await expect.poll(() => account.listRows('jobs')).toMatchObject([{ name: 'Sample Job' }]);
});

test('the sync badge opens a scrolled Settings at its top', async ({ page, openApp }) => {
  await openApp({ url: '/settings' });
  const syncHeading = page.getByRole('heading', { name: 'Sync', exact: true });
  await page.getByRole('heading', { name: 'About' }).scrollIntoViewIfNeeded();
  await expect(syncHeading).not.toBeInViewport();

  await openTab(page, 'Tools');
  await getButton(page, /^Sync status/).click();

  await expect(syncHeading).toBeInViewport();
});
