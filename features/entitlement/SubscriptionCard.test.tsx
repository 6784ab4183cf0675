import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { AppState } from 'react-native';

import { launchApp, renderApp, setEntitlement } from '@/test/render-app';

async function renderThenExpireOnServer() {
  const app = await renderApp({ tier: 'pro', url: '/settings' });
  await setEntitlement(app, app.account, { tier: 'free', status: 'expired' });
  return app;
}

test('shows the days left in a trial', async () => {
  await renderApp({ tier: 'trial', url: '/settings' });
  expect(screen.getByText(/^14 days left/)).toBeOnTheScreen();
});

test('opens the subscription page of the store that bills the account', async () => {
  const { services } = await renderApp({ entitlement: { store: 'play' }, url: '/settings' });
  const openWebPage = jest.spyOn(services.links, 'openWebPage');
  await fireEvent.press(screen.getByRole('button', { name: 'Manage subscription' }));
  expect(openWebPage).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

test('refreshes on reconnection', async () => {
  const app = await renderThenExpireOnServer();
  await app.setOnline(false);
  await app.setOnline(true);
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test('refreshes on foreground', async () => {
  AppState.addEventListener.mockClear();
  await renderThenExpireOnServer();
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'change',
  );
  await act(async () => changeListeners.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test('keeps the last known tier after a launch 8 days later, offline', async () => {
  const app = await renderThenExpireOnServer();
  await app.setOnline(false);
  jest.setSystemTime(addDays(new Date(), 8));
  await launchApp(app, '/settings');
  expect(await screen.findByText('Pro, monthly')).toBeOnTheScreen();
});
