import { addSeconds } from 'date-fns';

import { getValue } from '@/test/api/test-account';

import { runBillingCommand, START_TRIAL, SUBSCRIBE_YEARLY } from './support/billing';
import { expect, openTab, test } from './support/fixtures';
import { getButton } from './support/jobs';

const LOCKED_STAIRS = 'Stairs, needs Pro';

async function getServerTier(account) {
  return (await getValue(account.api.getEntitlement())).tier;
}

test('acceptance check 10', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'trial', url: '/tools/wall' });
  await expect(page.getByRole('radio', { name: 'Raked', exact: true })).toBeVisible();

  await account.setEntitlement({ tier: 'trial', trialEndsAt: addSeconds(new Date(), 1).toISOString() });
  await expect.poll(() => getServerTier(account)).toBe('free');
  // In a browser, this event is the app's return to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await page.getByRole('radio', { name: 'Raked, needs Pro' }).click();
  await expect(page.getByRole('heading', { name: 'Unlock raked walls' })).toBeVisible();
  await expect(getButton(page, START_TRIAL)).toBeHidden();
});

test.describe('from a locked tool on Home', () => {
  let account;

  test.beforeEach(async ({ page, openApp }) => {
    account = await openApp({ tier: 'free' });
    await getButton(page, LOCKED_STAIRS).click();
    await expect(page.getByRole('heading', { name: 'Unlock the stair calculator' })).toBeVisible();
    await expect(getButton(page, SUBSCRIBE_YEARLY)).toBeVisible();
  });

  test('the trial unlocks the tool', async ({ page }) => {
    await getButton(page, START_TRIAL).click();
    await expect(getButton(page, 'Stairs')).toBeVisible();
    expect(await getServerTier(account)).toBe('trial');
  });

  test('a purchase unlocks the tool, and Settings shows the plan', async ({ page }) => {
    await getButton(page, SUBSCRIBE_YEARLY).click();
    await expect(getButton(page, 'Stairs')).toBeVisible();
    await openTab(page, 'Settings');
    await expect(page.getByText('Pro, yearly')).toBeVisible();
  });

  test('a cancelled purchase changes nothing', async ({ page }) => {
    await runBillingCommand(page, 'Cancelled');
    await getButton(page, SUBSCRIBE_YEARLY).click();
    await expect(getButton(page, SUBSCRIBE_YEARLY)).toBeEnabled();
    await expect(page.getByRole('alert')).toBeHidden();
    await getButton(page, 'Close').click();
    await expect(getButton(page, LOCKED_STAIRS)).toBeVisible();
  });

  test('a failed purchase shows an error and keeps the tier', async ({ page }) => {
    await runBillingCommand(page, 'Unreachable');
    await getButton(page, SUBSCRIBE_YEARLY).click();
    await expect(page.getByRole('alert')).toContainText('reach the store');
    expect(await getServerTier(account)).toBe('free');
  });

  test('a purchase during which the signal is lost is confirmed on reconnection', async ({
    page,
    context,
  }) => {
    await page.route('**/billing/purchases', (route) => route.abort());
    await getButton(page, SUBSCRIBE_YEARLY).click();
    await expect(page.getByRole('alert')).toContainText('No need to buy again');
    await context.setOffline(true);
    await page.unroute('**/billing/purchases');
    await context.setOffline(false);
    await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
  });

  test('Restore unlocks a subscription from another phone', async ({ page }) => {
    await runBillingCommand(page, 'Buy on another phone');
    await getButton(page, 'Restore').click();
    await expect(getButton(page, 'Stairs')).toBeVisible();
    expect(await getServerTier(account)).toBe('pro');
  });
});

test('a double tap on a locked tool opens one Paywall', async ({ page, openApp }) => {
  await openApp({ tier: 'free' });
  await getButton(page, LOCKED_STAIRS).evaluate((button) => {
    button.click();
    button.click();
  });
  await getButton(page, 'Close').click();
  await expect(getButton(page, LOCKED_STAIRS)).toBeVisible();
});
