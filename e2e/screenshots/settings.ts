import { SAMPLE_JOB, SAMPLE_TIME_ENTRY } from '@/test/database/sample-values';

import { signUp } from '../support/account-steps';
import { expect, launchApp } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';
import { getMagicLinkPath } from '../support/server-account';

defineScreenshots('settings', {
  async 'settings and account'({ page, openApp, capture }) {
    await openApp({ url: '/settings', units: 'imperial' });
    await expect(page.getByText('Everything is backed up.')).toBeVisible();
    await capture('top');

    await page.getByText('Version').scrollIntoViewIfNeeded();
    await capture('bottom');

    await page.getByRole('button', { name: 'Delete account' }).click();
    await capture('delete-account');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Change password' }).click();
    await capture('password');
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
    await page.getByRole('button', { name: 'Retry' }).first().scrollIntoViewIfNeeded();
    await capture('failed-changes');

    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Retry' }).first().click();
    await page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded();
    await capture('offline');

    await page.getByRole('button', { name: 'Sign out' }).click();
    await capture('sign-out-unsynced');
  },

  async 'earlier account'({ page, openApp, capture }) {
    const { api, credentials } = await openApp();
    await api.deleteAccount();
    await signUp(page, credentials);
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
    await api.requestMagicLink(credentials.email);
    await launchApp(page, await getMagicLinkPath(credentials.email));
    await page.getByRole('button', { name: 'Open Storypole' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture('earlier-work');
  },
});
