import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { CURRENT_USER_ID_KEY, getAccountKey, getTokenKey } from '@/lib/session/storage-keys';
import { getValue } from '@/test/api/test-account';

import { anonymousApi, createServerAccount, type AccountOptions, type ServerAccount } from './server-account';

export { expect, type ServerAccount };

const BLANK_PATH = '/blank';
const STARTUP_TIMEOUT_MS = 90_000;

export interface OpenAppOptions<Seeded> extends AccountOptions {
  /** A function receives what `seed` returned. */
  url?: string | ((seeded: Seeded) => string);
  /** Puts rows on the server before the app opens. They arrive with the first sync. */
  seed?: (account: ServerAccount) => Promise<Seeded>;
}

export interface AppFixtures {
  /** Creates an account, and opens the app on `page` signed in to it. */
  openApp<Seeded = undefined>(options?: OpenAppOptions<Seeded>): Promise<ServerAccount & { seeded: Seeded }>;
  /** Opens the app on a second device, with its own storage and session. */
  openSecondDevice(account: ServerAccount, url?: string): Promise<Page>;
}

/** Loads `url`, as a cold start does, and waits for the first screen. */
export async function launchApp(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: STARTUP_TIMEOUT_MS });
}

export async function openTab(page: Page, name: 'Tools' | 'Jobs' | 'Time' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Stores a new session of `account` where the app keeps its own. */
async function storeSession(page: Page, account: ServerAccount): Promise<void> {
  const { token, user } = await getValue(anonymousApi.logIn(account.credentials));
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(BLANK_PATH);
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    [CURRENT_USER_ID_KEY]: user.id,
    [getTokenKey(user.id)]: token,
    [getAccountKey(user.id, 'user')]: JSON.stringify(user),
  });
}

async function prepareContext(context: BrowserContext, uncaughtErrors: Error[]): Promise<void> {
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
  // Under `npm run dev`, an edit must not reload the page in mid-test.
  await context.routeWebSocket(/\/(hot|message)(\?|$)/, () => {});
}

export const test = base.extend<AppFixtures & { uncaughtErrors: Error[] }>({
  // Playwright reads a fixture's dependencies from its destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async uncaughtErrors({}, provide) {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },

  async context({ context, uncaughtErrors }, provide) {
    await prepareContext(context, uncaughtErrors);
    await provide(context);
  },

  async openApp({ page }, provide) {
    await provide(async <Seeded>(options: OpenAppOptions<Seeded> = {}) => {
      const { url = '/', seed } = options;
      const account = await createServerAccount(options);
      const seeded = (await seed?.(account)) as Seeded;
      await storeSession(page, account);
      const entitlementResponse = page.waitForResponse('**/entitlement', { timeout: STARTUP_TIMEOUT_MS });
      await Promise.all([
        entitlementResponse,
        launchApp(page, typeof url === 'function' ? url(seeded) : url),
      ]);
      return { ...account, seeded };
    });
  },

  async openSecondDevice({ browser, uncaughtErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (account, url) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, uncaughtErrors);
      const page = await context.newPage();
      await storeSession(page, account);
      await launchApp(page, url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
