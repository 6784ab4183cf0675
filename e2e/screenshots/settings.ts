import { SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { signUp } from '../support/account-steps';
import { getField } from '../support/calculator';
import { expect, launchApp, openTab } from '../support/fixtures';
import { getButton } from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';
import { getMagicLinkPath } from '../support/server-account';

defineScreenshots('settings', {
  async 'settings and account'({ page, openApp, capture }) {
    await openApp({ url: '/settings', units: 'imperial' });
    await expect(page.getByText('Your jobs and hours are backed up.')).toBeVisible();
    await capture('top');

    await page.getByText('Version').scrollIntoViewIfNeeded();
    await capture('bottom');

    await page.getByRole('button', { name: 'Delete account' }).click();
    await capture('delete-account');

    await page.route('**/account', (route) => route.abort());
    await page.getByRole('switch', { name: 'I know this can’t be undone' }).click();
    await getButton(page, 'Delete everything').click();
    await expect(page.getByText('Check your signal')).toBeVisible();
    await capture('delete-account-offline');

    await getButton(page, 'Close').click();
    await getButton(page, /Sign out/).click();
    await expect(page.getByText('All your work is synced.')).toBeVisible();
    await capture('sign-out');

    await getButton(page, 'Close').click();
    await page.getByRole('button', { name: 'Change password' }).click();
    await capture('password');

    await getField(page, 'New password').fill('short');
    await getButton(page, 'Save password').click();
    await capture('password-invalid');
  },

  async 'failed sync'({ page, openApp, capture }) {
    const failure = { code: 'internal_error', message: 'internal error' };
    await page.route(/\/(sync\/pull|entitlement$)/, (route) => route.fulfill({ status: 500, json: failure }));
    await openApp({ url: '/settings' });
    await expect(page.getByText('Sync failed')).toBeVisible();
    await capture('sync-failed');
  },

  async 'ended session'({ page, openApp, capture }) {
    const { api } = await openApp({ url: '/settings', tier: 'free' });
    await api.deleteAccount();
    await getButton(page, 'Continue offline').click();
    await capture('signed-out');

    await getButton(page, /Sign out/).click();
    await page.getByRole('switch', { name: 'Erase this phone’s copy' }).click();
    await capture('sign-out-erase');
  },

  async 'unsynced work'({ page, openApp, capture }) {
    await openApp({
      url: '/settings',
      async seed(account) {
        const job = await account.insertRow('jobs', {
          ...SAMPLE_JOB,
          notes: 'Gate code 4417. Joists at 450.',
        });
        await account.insertRow('jobs', { ...SAMPLE_JOB, id: job.id, notes: 'Joists at 400, not 450.' });
        const entry = await account.insertRow('time_entries', { ...SAMPLE_TIME_ENTRY, jobId: job.id });
        await account.insertRow('time_entries', { ...entry, breakMinutes: 60, minutes: 420 });
      },
    });
    await page.getByRole('button', { name: 'Restore' }).first().scrollIntoViewIfNeeded();
    await capture('conflicts');

    const refusal = { code: 'body_too_large', message: 'the request body is over the limit' };
    await page.route('**/sync/push', (route) => route.fulfill({ status: 413, json: refusal }));
    await page.getByRole('button', { name: 'Restore' }).last().click();
    await page.getByText('Restored').click();
    await expect(page.getByText('The server refused 2 changes')).toBeVisible();
    await openTab(page, 'Settings');
    await capture('failed-changes');

    await getButton(page, 'Discard').first().click();
    await capture('discard-change');
    await getButton(page, 'Cancel').click();

    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Retry' }).first().click();
    await openTab(page, 'Settings');
    await capture('offline');

    await page.getByRole('button', { name: 'Sign out' }).click();
    await capture('sign-out-unsynced');
  },

  async 'earlier account'({ page, openApp, capture }) {
    const { api, credentials } = await openApp();
    await api.deleteAccount();
    await signUp(page, credentials);
    await openTab(page, 'Settings');
    await getButton(page, /Earlier work on this phone/).click();
    await capture('earlier-work-unconfirmed');

    await api.requestMagicLink(credentials.email);
    await launchApp(page, await getMagicLinkPath(credentials.email));
    await page.getByRole('button', { name: 'Open Storypole' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('earlier-work');

    await getButton(page, 'Erase it from this phone').click();
    await capture('earlier-work-erase');
  },
});
