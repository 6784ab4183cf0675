import { CURRENT_USER_ID_KEY } from '@/lib/session/storage-keys';
import { createCredentials } from '@/test/api/test-account';

import { fillCredentials, requestMagicLink, signIn } from '../support/account-steps';
import { expect, launchApp } from '../support/fixtures';
import { getButton } from '../support/jobs';
import { defineScreenshots } from '../support/screenshots';
import { anonymousApi, createServerAccount, getMagicLinkPath } from '../support/server-account';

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

    await fillCredentials(page, (await createServerAccount()).credentials);
    await getButton(page, 'Create account').click();
    await expect(page.getByText('already has an account')).toBeVisible();
    await capture('sign-up-email-taken');
  },

  async 'failed sign-in'({ page, capture }) {
    await launchApp(page);
    await signIn(page, createCredentials());
    await expect(page.getByText('email and password don’t match')).toBeVisible();
    await capture('sign-in-refused');

    await page.context().setOffline(true);
    await getButton(page, 'Sign in').click();
    await expect(page.getByText('Check your signal')).toBeVisible();
    await capture('sign-in-offline');

    await page.context().setOffline(false);
    await page.route('**/auth/login', () => {});
    await getButton(page, 'Sign in').click();
    await capture('sign-in-loading');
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

  async 'magic link without signal'({ page, capture }) {
    await page.route('**/auth/magic/verify', (route) => route.abort());
    await launchApp(page, '/magic?token=unused');
    await expect(page.getByText('Couldn’t check this link')).toBeVisible();
    await capture('magic-link-offline');

    await page.route('**/auth/magic/verify', () => {});
    await getButton(page, 'Try again').click();
    await capture('magic-link-loading');
  },

  async 'refused magic link'({ page, capture }) {
    await launchApp(page, '/magic?token=unknown');
    await expect(page.getByText('This link doesn’t work')).toBeVisible();
    await capture('magic-link-invalid');

    const failure = { code: 'magic_link_expired', message: 'token has expired' };
    await page.route('**/auth/magic/verify', (route) => route.fulfill({ status: 410, json: failure }));
    await launchApp(page, '/magic?token=expired');
    await expect(page.getByText('This link has expired')).toBeVisible();
    await capture('magic-link-expired');
  },

  async 'session that cannot be stored'({ page, capture }) {
    await page.addInitScript((failingKey) => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function (key, value) {
        if (key === failingKey) throw new Error(`Write of key "${key}" failed`);
        setItem.call(this, key, value);
      };
    }, CURRENT_USER_ID_KEY);
    const { credentials } = await createServerAccount();
    await launchApp(page);
    await signIn(page, credentials);
    await expect(page.getByText('could not be saved on this phone')).toBeVisible();
    await capture('sign-in-unsaved');

    await anonymousApi.requestMagicLink(credentials.email);
    await launchApp(page, await getMagicLinkPath(credentials.email));
    await expect(page.getByText('Couldn’t sign you in')).toBeVisible();
    await capture('magic-link-unsaved');
  },

  async 'magic link of another account'({ page, openApp, capture }) {
    await openApp();
    const { email } = createCredentials();
    await anonymousApi.requestMagicLink(email);
    await launchApp(page, await getMagicLinkPath(email));
    await expect(page.getByText('Switch account?')).toBeVisible();
    await capture('magic-link-switch');
  },

  async 'ended session'({ page, openApp, capture }) {
    const account = await openApp();
    await account.api.deleteAccount();
    await expect(page.getByRole('button', { name: 'Continue offline' })).toBeVisible();
    await capture('session-ended');
  },
});
