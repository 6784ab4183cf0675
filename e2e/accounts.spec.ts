import { createCredentials } from '@/test/api/test-account';
import { SAMPLE_JOB } from '@/test/database/sample-values';

import { requestMagicLink, signIn, signOut, signUp } from './support/account-steps';
import { getField } from './support/calculator';
import { expect, launchApp, openTab, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/jobs';
import { anonymousApi, createServerAccount, getMagicLinkPath } from './support/server-account';

function insertJob(account) {
  return account.insertRow('jobs', SAMPLE_JOB);
}

test('acceptance check 1', async ({ page }) => {
  await launchApp(page);
  await signUp(page, createCredentials());
  await openTab(page, 'Jobs');
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('a magic link signs in from a cold start, and sets a password', async ({ page }) => {
  const credentials = createCredentials();
  await launchApp(page);
  await requestMagicLink(page, credentials.email);

  await launchApp(page, await getMagicLinkPath(credentials.email));
  await getButton(page, 'Set a password').click();
  await getField(page, 'New password').fill(credentials.password);
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('tab', { name: 'Tools' })).toBeVisible();
  expect(await anonymousApi.logIn(credentials)).toMatchObject({ ok: true });
});

test('a magic link works once', async ({ page }) => {
  const { email } = createCredentials();
  await anonymousApi.requestMagicLink(email);
  const linkPath = await getMagicLinkPath(email);
  await anonymousApi.verifyMagicLink({ token: linkPath.split('token=')[1] });

  await launchApp(page, linkPath);
  await expect(page.getByText('This link was already used')).toBeVisible();
  await getButton(page, 'Back to sign-in').click();
  await expect(getField(page, 'Email')).toBeVisible();
});

test('a 401 leads to Sign-in, and work done offline syncs after it', async ({ page, openApp }) => {
  const account = await openApp({ seed: insertJob, url: (job) => `/jobs/${job.id}` });
  await expect(getField(page, 'Notes')).toBeVisible();
  const password = 'changed on another device';
  await account.api.setPassword({ password, currentPassword: account.credentials.password });

  await getButton(page, 'Continue offline').click();
  await getField(page, 'Notes').fill('Typed while signed out');
  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in to sync').click();
  await signIn(page, { ...account.credentials, password });

  await expect.poll(() => account.listRows('jobs')).toMatchObject([{ notes: 'Typed while signed out' }]);
});

test('two accounts on one phone see only their own jobs', async ({ page, openApp }) => {
  const first = await openApp({ seed: insertJob, url: '/jobs' });
  await expect(getVisibleText(page, 'Sample Job')).toBeVisible();
  const second = await createServerAccount();

  await signOut(page);
  await signIn(page, second.credentials);
  await openTab(page, 'Jobs');
  await expect(page.getByText('No jobs yet')).toBeVisible();
  expect(await second.listRows('jobs')).toEqual([]);

  await signOut(page);
  await page.route('**/sync/pull*', (route) => route.abort());
  await signIn(page, first.credentials);
  await openTab(page, 'Jobs');
  await expect(getVisibleText(page, 'Sample Job')).toBeVisible();
});

test('deleting the account removes it from the server and the phone', async ({ page, openApp }) => {
  const account = await openApp({ seed: insertJob, url: '/settings' });
  await getButton(page, /Delete account/).click();
  await page.getByRole('switch', { name: 'I know this can’t be undone' }).click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  expect(await anonymousApi.logIn(account.credentials)).toMatchObject({
    error: { code: 'invalid_credentials' },
  });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.user.id);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a new account is imperial', async ({ page }) => {
    await launchApp(page);
    await signUp(page, createCredentials());
    await openTab(page, 'Settings');
    await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });
});
