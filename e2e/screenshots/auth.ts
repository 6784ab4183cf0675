import { createCredentials } from '@/test/api/test-account';

import { requestMagicLink } from '../support/account-steps';
import { expect, launchApp } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';
import { getMagicLinkPath } from '../support/server-account';

defineScreenshots('auth', {
  async 'sign-in and sign-up'({ page, capture }) {
    await launchApp(page);
    await capture('sign-in');

    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(page.getByText('Enter your email.')).toBeVisible();
    await capture('sign-in-invalid');

    await page.getByRole('button', { name: 'Create an account' }).click();
    await expect(page.getByText('Create your account')).toBeVisible();
    await capture('sign-up');
  },

  async 'magic link'({ page, capture }) {
    const { email } = createCredentials();
    await launchApp(page);
    await requestMagicLink(page, email);
    await capture('check-email');

    const linkPath = await getMagicLinkPath(email);
    await launchApp(page, linkPath);
    await expect(page.getByText('You’re signed in')).toBeVisible();
    await capture('magic-link-signed-in');

    await launchApp(page, linkPath);
    await expect(page.getByText('This link was already used')).toBeVisible();
    await capture('magic-link-used');
  },

  async 'ended session'({ page, openApp, capture }) {
    const account = await openApp();
    await account.api.deleteAccount();
    await expect(page.getByRole('button', { name: 'Continue offline' })).toBeVisible();
    await capture('session-ended');
  },

  async 'storage failure'({ page, openApp, capture }) {
    await openApp();
    // A browser lets only one tab open the database.
    await page.goto('about:blank');
    await launchApp(await page.context().newPage());
    await launchApp(page);
    await expect(page.getByText('Couldn’t open your jobs')).toBeVisible();
    await capture('storage-failure');
  },

  async 'unknown link'({ page, capture }) {
    await launchApp(page, '/no-such-page');
    await capture('not-found');
  },
});
