import type { Page } from '@playwright/test';

import type { LogInRequest } from '@/lib/api/api-types';

import { expect, openTab } from './fixtures';

export async function fillCredentials(page: Page, { email, password }: LogInRequest): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

/** Starts on Sign-in. */
export async function signIn(page: Page, credentials: LogInRequest): Promise<void> {
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Starts on Sign-in. */
export async function signUp(page: Page, credentials: LogInRequest): Promise<void> {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Create account' }).click();
}

/** Starts on a tab. */
export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
}

/** Starts on Sign-in. */
export async function requestMagicLink(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}
