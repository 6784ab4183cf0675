import { runBillingCommand, START_TRIAL, SUBSCRIBE_YEARLY } from '../support/billing';
import { expect } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const PURCHASE_REFUSALS = [
  { state: 'purchase-invalid', status: 422, code: 'purchase_invalid', text: 'couldn’t verify that purchase' },
  { state: 'purchase-expired', status: 422, code: 'purchase_expired', text: 'That subscription has ended' },
  {
    state: 'purchase-other-account',
    status: 409,
    code: 'purchase_owned_by_another_account',
    text: 'belongs to another Storypole account',
  },
];

defineScreenshots('paywall', {
  async checkout({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/paywall?feature=stairs' });
    const subscribeButton = page.getByRole('button', { name: SUBSCRIBE_YEARLY });
    await expect(subscribeButton).toBeVisible();
    await capture('offer');

    await runBillingCommand(page, 'Slow');
    await subscribeButton.click();
    await expect(page.getByText('Waiting for the store…')).toBeVisible();
    await capture('purchasing');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await runBillingCommand(page, 'Unreachable');
    await subscribeButton.click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('purchase-failed');

    await runBillingCommand(page, 'Pending');
    await subscribeButton.click();
    await expect(page.getByText('waiting for approval')).toBeVisible();
    await capture('pending');

    await runBillingCommand(page, 'Approve pending');
    await expect(page.getByText('You have Pro')).toBeVisible();
    await capture('subscribed');

    await runBillingCommand(page, 'Payment failed');
    await expect(page.getByRole('heading', { name: 'Pro is paused' })).toBeVisible();
    await capture('payment-failed');
  },

  async 'unconfirmed purchase'({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/paywall?feature=createJob' });
    await page.route('**/billing/purchases', (route) => route.abort());
    await page.getByRole('button', { name: SUBSCRIBE_YEARLY }).click();
    await expect(page.getByText('No need to buy again')).toBeVisible();
    await capture('unconfirmed');
  },

  async 'refused purchase'({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/paywall?feature=stairs' });
    for (const { state, status, code, text } of PURCHASE_REFUSALS) {
      await page.route('**/billing/purchases', (route) =>
        route.fulfill({ status, json: { code, message: code } }),
      );
      await page.getByRole('button', { name: SUBSCRIBE_YEARLY }).click();
      await expect(page.getByText(text)).toBeVisible();
      await capture(state);
    }
  },

  async 'unanswered requests'({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/paywall?feature=stairs' });
    const trialButton = page.getByRole('button', { name: START_TRIAL });
    await page.route('**/trial', (route) => route.abort());
    await trialButton.click();
    await expect(page.getByText('Can’t reach Storypole')).toBeVisible();
    await capture('server-unreachable');

    await runBillingCommand(page, 'Slow');
    await page.getByRole('button', { name: SUBSCRIBE_YEARLY }).click();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await expect(page.getByText('Stopped waiting')).toBeVisible();
    await capture('stopped-waiting');
  },

  async 'trial used on another device'({ page, openApp, capture }) {
    const { api } = await openApp({ tier: 'free', url: '/paywall?feature=stairs' });
    await api.startTrial();
    await page.getByRole('button', { name: START_TRIAL }).click();
    await expect(page.getByText('already had its free trial')).toBeVisible();
    await capture('trial-unavailable');
  },

  async 'expired trial'({ page, openApp, capture }) {
    await openApp({
      tier: 'free',
      entitlement: { status: 'expired' },
      url: '/paywall?feature=addConcreteSegment',
    });
    await expect(page.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeVisible();
    await capture('offer-after-trial');

    await page.getByRole('button', { name: 'Restore' }).click();
    await expect(page.getByText('Nothing to restore')).toBeVisible();
    await capture('nothing-to-restore');
  },

  async 'prices and trial'({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/settings' });
    const openButton = page.getByRole('button', { name: 'Try Pro free' });
    await runBillingCommand(page, 'Slow');
    await openButton.click();
    await expect(page.getByText('Loading prices…')).toBeVisible();
    await capture('loading');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await runBillingCommand(page, 'Unavailable');
    await openButton.click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('billing-unavailable');

    await page.getByRole('button', { name: START_TRIAL }).click();
    await expect(page.getByText('Pro trial', { exact: true })).toBeVisible();
    await capture('settings-trial');

    await runBillingCommand(page, 'Success');
    await page.getByRole('button', { name: 'See Pro plans' }).click();
    await expect(page.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeVisible();
    await capture('offer-in-trial');
  },
});
