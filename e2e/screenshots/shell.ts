import type { Page } from '@playwright/test';

import { SAMPLE_JOB } from '@/test/database/sample-values';

import { signIn } from '../support/account-steps';
import { injectDatabaseFault } from '../support/database-faults';
import { expect, launchApp, openTab } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';
import { createServerAccount } from '../support/server-account';

/** Signs in while each SQL text that matches `pattern` is rewritten on its way to SQLite's worker. */
async function signInWithRewrittenSql(page: Page, pattern: RegExp, replacement: string): Promise<void> {
  const { credentials } = await createServerAccount();
  await launchApp(page);
  await injectDatabaseFault(page, { pattern, effect: { replacement } });
  await signIn(page, credentials);
}

defineScreenshots('shell', {
  async crash({ page, openApp, capture }) {
    await openApp({ tier: 'free', seed: (account) => account.insertRow('jobs', SAMPLE_JOB) });
    // The Paywall formats a price while it renders.
    await page.evaluate(() => {
      Intl.NumberFormat = function () {
        throw new Error('Intl.NumberFormat is broken by this scenario');
      };
    });
    await getButton(page, 'Stairs, needs Pro').click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await capture('crash');

    await getButton(page, 'Restart Storypole').click();
    await openTab(page, 'Jobs');
    await expect(getVisibleText(page, 'Sample Job')).toBeVisible();
  },

  async 'unreadable storage'({ page, openApp, capture }) {
    await openApp();
    // A browser lets only one tab open the database.
    await page.goto('about:blank');
    await launchApp(await page.context().newPage());
    await launchApp(page);
    await expect(page.getByText('Couldn’t open your jobs')).toBeVisible();
    await capture('storage-unreadable');
  },

  async 'full disk'({ page, capture }) {
    await signInWithRewrittenSql(page, /^CREATE TABLE/, 'pragma max_page_count = 1; $&');
    await expect(page.getByText('Your phone is out of storage')).toBeVisible();
    await capture('storage-full');

    await getButton(page, 'Sign out').click();
    await capture('storage-sign-out');
  },

  async 'failed migration'({ page, capture }) {
    await signInWithRewrittenSql(page, /pragma user_version =/, 'drop table missing; $&');
    await expect(page.getByText('The update didn’t finish')).toBeVisible();
    await capture('storage-migration-failed');
  },

  async 'file of a newer version'({ page, capture }) {
    await signInWithRewrittenSql(page, /^pragma user_version$/, 'select 999');
    await expect(page.getByText('Update Storypole')).toBeVisible();
    await capture('storage-newer-version');
  },

  async 'unknown link'({ page, capture }) {
    await launchApp(page, '/no-such-page');
    await capture('not-found');
  },
});
