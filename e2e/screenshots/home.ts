import { SAMPLE_JOB } from '@/test/database/sample-values';

import { getField } from '../support/calculator';
import { expect } from '../support/fixtures';
import { getButton, insertTimer } from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('home', {
  async 'free user'({ page, openApp, capture }) {
    await openApp({ tier: 'free' });
    await capture('free');

    await getButton(page, 'Timber order, needs Pro').scrollIntoViewIfNeeded();
    await capture('free-bottom');

    await getField(page, 'Search tools').fill('gap');
    await capture('matches');

    await getField(page, 'Search tools').fill('plumbing');
    await capture('no-matches');
  },

  async trial({ page, openApp, capture }) {
    await openApp({ tier: 'trial' });
    await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
    await capture('trial');
  },

  async 'Pro user'({ page, openApp, capture }) {
    const account = await openApp();
    await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
    await capture('pro');

    const job = await account.insertRow('jobs', { ...SAMPLE_JOB, name: 'Sample St deck' });
    await insertTimer(account, job.id, 134);
    await expect(page.getByText(/On the clock/)).toBeVisible();
    await capture('timer');

    await page.context().setOffline(true);
    await getButton(page, /^Stop/).click();
    await expect(getButton(page, 'Sync status: Offline · 1')).toBeVisible();
    await capture('offline');
  },

  async syncing({ page, openApp, capture }) {
    await page.route('**/sync/pull*', () => {});
    await openApp();
    await expect(getButton(page, 'Sync status: Syncing')).toBeVisible();
    await capture('syncing');
  },

  async 'failed sync'({ page, openApp, capture }) {
    const failure = { code: 'internal_error', message: 'internal error' };
    await page.route('**/sync/pull*', (route) => route.fulfill({ status: 500, json: failure }));
    await openApp();
    await expect(getButton(page, 'Sync status: Sync failed')).toBeVisible();
    await capture('sync-failed');
  },

  async 'ended session'({ page, openApp, capture }) {
    const { api } = await openApp();
    await api.deleteAccount();
    await getButton(page, 'Continue offline').click();
    await expect(getButton(page, 'Sync status: Signed out')).toBeVisible();
    await capture('signed-out');
  },
});
