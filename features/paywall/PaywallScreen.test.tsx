import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeStore } from '@/dev/fakeBilling';
import { openPaywall } from '@/features/entitlement/open-paywall';
import { launchApp, renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

const SUBSCRIBE_YEARLY = 'Subscribe for $39.99 a year';
const START_TRIAL = 'Start 14-day free trial';

/** Opens the Paywall over Settings, whose card shows the plan after it closes. */
async function renderPaywall({ storeMode = 'success', action, ...options } = {}) {
  const store = createFakeStore();
  store.setMode(storeMode);
  const app = await renderApp({
    tier: 'free',
    url: '/settings',
    services: { billingStore: store },
    ...options,
  });
  await act(async () => openPaywall(action));
  return { ...app, store };
}

async function subscribeInMode(store, mode) {
  await screen.findByRole('button', { name: SUBSCRIBE_YEARLY });
  store.setMode(mode);
  await pressButton(SUBSCRIBE_YEARLY);
}

async function expectReturnToSettings(app, planTitle) {
  await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  expect(screen.getByText(planTitle)).toBeOnTheScreen();
}

describe('the offer', () => {
  test.each([
    [{ type: 'openTool', toolId: 'stairs' }, 'Unlock the stair calculator'],
    [{ type: 'createJob', jobCount: 1 }, 'Unlock unlimited jobs'],
    [{ type: 'constructor' }, 'Unlock the whole toolbox'],
  ])('for %j has the headline "%s"', async (action, name) => {
    await renderPaywall({ action });
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test("shows the store's prices and the yearly saving", async () => {
    await renderPaywall();
    expect(await screen.findByRole('radio', { name: /^Yearly, \$39\.99, .*Save 33%$/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Monthly, \$4\.99/ })).not.toBeChecked();
  });

  test('omits a trial that was used', async () => {
    await renderPaywall({ entitlement: { status: 'expired' } });
    await screen.findByRole('button', { name: SUBSCRIBE_YEARLY });
    expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
  });

  test.each(['Terms', 'Privacy'])('links to %s', async (name) => {
    const { services } = await renderPaywall();
    const openWebPage = jest.spyOn(services.links, 'openWebPage');
    await fireEvent.press(screen.getByRole('link', { name }));
    expect(openWebPage).toHaveBeenCalledWith(`${services.config.apiBaseUrl}/${name.toLowerCase()}`);
  });

  test('is replaced by the payment problem of an overdue subscription', async () => {
    await renderPaywall({ entitlement: { plan: 'monthly', status: 'past_due' } });
    expect(screen.getByRole('button', { name: 'Update payment' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });
});

describe('loading prices', () => {
  test('can be cancelled', async () => {
    const app = await renderPaywall({ storeMode: 'slow' });
    await pressButton('Cancel');
    await expectReturnToSettings(app, 'Free plan');
  });

  test('starts again when the Paywall reopens after a store call that never answered', async () => {
    const { store } = await renderPaywall({ storeMode: 'slow' });
    await pressButton('Cancel');
    store.setMode('success');
    await pressButton('Try Pro free');
    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
  });

  test('can be retried after the store was unreachable', async () => {
    const { store } = await renderPaywall({ storeMode: 'unreachable' });
    await screen.findByText(/Can’t reach the store/);
    store.setMode('success');
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
  });
});

describe('the trial', () => {
  test('starts although billing is unavailable', async () => {
    const app = await renderPaywall({ storeMode: 'unavailable' });
    await screen.findByText(/Purchases aren’t available/);
    await pressButton(START_TRIAL);
    await expectReturnToSettings(app, 'Pro trial');
  });

  test('shows an error offline', async () => {
    const app = await renderPaywall();
    await app.setOnline(false);
    await pressButton(START_TRIAL);
    expect(await screen.findByText(/Can’t reach Storypole/)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('buys the selected plan and returns to the previous screen', async () => {
    const app = await renderPaywall();
    await fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe for $4.99 a month');
    await expectReturnToSettings(app, 'Pro, monthly');
  });

  test('that is cancelled leaves the Paywall unchanged', async () => {
    const app = await renderPaywall();
    await subscribeInMode(app.store, 'cancelled');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
    expect(screen.queryByText(/try again/)).toBeNull();
    expect(app.getPathname()).toBe('/paywall');
  });

  test('that is pending unlocks Pro when it is approved', async () => {
    const { store } = await renderPaywall();
    await subscribeInMode(store, 'pending');
    await screen.findByText(/waiting for approval/);
    await act(async () => store.approvePendingPurchases());
    expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  });

  test('that is slow can be cancelled', async () => {
    const { store } = await renderPaywall();
    await subscribeInMode(store, 'slow');
    await pressButton('Cancel');
    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
  });

  test('that completes after the Paywall closed does not navigate', async () => {
    const app = await renderPaywall();
    app.server.setSwitches({ delayMs: 1_500 });
    await pressButton(SUBSCRIBE_YEARLY);
    await pressButton('Close');
    await screen.findByText('Pro, yearly');
    expect(app.getPathname()).toBe('/settings');
  });

  test('asks for a sign-in first if the server refused the session', async () => {
    const app = await renderPaywall();
    const purchasePlan = jest.spyOn(app.store, 'purchasePlan');
    await act(async () => app.server.setSwitches({ isUnauthorized: true }));
    await pressButton('Continue offline');
    await pressButton(SUBSCRIBE_YEARLY);
    expect(app.getPathname()).toBe('/sign-in');
    expect(purchasePlan).not.toHaveBeenCalled();
  });
});

describe('a purchase that the server missed', () => {
  let app;

  beforeEach(async () => {
    app = await renderPaywall();
    const { purchasePlan } = app.store;
    jest.spyOn(app.store, 'purchasePlan').mockImplementation((...parameters) => {
      app.server.setSwitches({ isOffline: true });
      return purchasePlan(...parameters);
    });
    await pressButton(SUBSCRIBE_YEARLY);
    await screen.findByText(/No need to buy again/);
  });

  test('is confirmed at the next launch', async () => {
    await screen.unmount();
    app.server.setSwitches({ isOffline: false });
    await launchApp(app, '/settings');
    expect(await screen.findByText('Pro, yearly')).toBeOnTheScreen();
  });

  test('is confirmed while the app stays open', async () => {
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    app.server.setSwitches({ isOffline: false });
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    expect(await screen.findByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  });

  test('withdraws the trial, which the purchase would waste', async () => {
    await waitFor(() => expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull());
  });

  test('is not offered again when the Paywall reopens', async () => {
    await pressButton('Close');
    await pressButton('Try Pro free');
    expect(await screen.findByRole('button', { name: SUBSCRIBE_YEARLY })).toBeDisabled();
    expect(screen.getByText(/No need to buy again/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await renderPaywall();
    await pressButton('Restore');
    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('unlocks a subscription from another phone', async () => {
    const app = await renderPaywall();
    app.store.addRestorablePurchase('yearly');
    await pressButton('Restore');
    await expectReturnToSettings(app, 'Pro, yearly');
  });
});
