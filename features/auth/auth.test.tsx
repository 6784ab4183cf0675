import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMemoryApiClient } from '@/test/api/memory-transport';
import { createCredentials, getValue, signUpTestAccount } from '@/test/api/test-account';
import { SAMPLE_JOB } from '@/test/database/sample-values';
import { launchApp, renderApp } from '@/test/render-app';
import { createTestDevice } from '@/test/test-device';
import { openTab, pressButton, submitCredentials, typeText } from '@/test/user-actions';

function insertJob(database) {
  return database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB));
}

async function launchSignedOut(services?) {
  const device = createTestDevice(services);
  return { ...device, ...(await launchApp(device)), api: createMemoryApiClient(device.server) };
}

async function requestLinkPath(device, email) {
  await getValue(createMemoryApiClient(device.server).requestMagicLink(email));
  return `/magic?token=${device.magicLinks.at(-1).token}`;
}

async function refuseSession(app) {
  await act(() => app.server.setSwitches({ isUnauthorized: true }));
  await screen.findByText('Sign in again');
  app.server.setSwitches({ isUnauthorized: false });
}

describe('password', () => {
  test('a fresh install opens Sign-in without Continue offline', async () => {
    const app = await launchSignedOut();
    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.queryByText('Continue offline')).toBeNull();
  });

  test('sign-up takes the unit system from the locale', async () => {
    const app = await launchSignedOut({
      locale: { getUnitSystem: () => 'imperial', getRegionCode: () => 'US' },
    });
    await pressButton('Create an account');
    await submitCredentials(createCredentials(), 'Create account');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    await openTab('Settings');
    expect(await screen.findByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  test('sign-up with a taken email says to sign in', async () => {
    const { credentials } = await signUpTestAccount((await launchSignedOut()).api);
    await pressButton('Create an account');
    await submitCredentials(credentials, 'Create account');
    expect(await screen.findByText(/already has an account/)).toBeVisible();
  });

  test('a wrong password is shown, and the typed email is kept', async () => {
    const { credentials } = await signUpTestAccount((await launchSignedOut()).api);
    await submitCredentials({ ...credentials, password: 'another password' });
    expect(await screen.findByText(/email and password don’t match/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(credentials.email);
  });

  test('the email typed at Sign-in is kept for sign-up', async () => {
    await launchSignedOut();
    await typeText('Email', 'name+site@example.com');
    await pressButton('Create an account');
    await screen.findByText('Create your account');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('name+site@example.com');
  });

  test('an edit clears only the error of its own field', async () => {
    await launchSignedOut();
    await pressButton('Sign in');
    await typeText('Email', 'n');
    expect(screen.queryByText('Enter your email.')).toBeNull();
    expect(screen.getByText('Enter a password.')).toBeVisible();
  });

  test('a change of password that completes after its screen closed does not navigate', async () => {
    const app = await renderApp({ url: '/password' });
    await typeText('Current password', app.account.credentials.password);
    await typeText('New password', 'a new password');
    app.server.setSwitches({ delayMs: 3_000 });
    await pressButton('Save password');
    await pressButton('Back');
    await act(() => router.push('/jobs/new'));
    await screen.findByText('Password saved');
    expect(app.getPathname()).toBe('/jobs/new');
  });

  test('sign-in without signal says so', async () => {
    await (await launchSignedOut()).setOnline(false);
    await submitCredentials(createCredentials());
    expect(await screen.findByText(/Check your signal/)).toBeVisible();
  });

  test('a change of password needs the current one', async () => {
    await renderApp({ url: '/password' });
    await typeText('Current password', 'not the password');
    await typeText('New password', 'a new password');
    await pressButton('Save password');
    expect(await screen.findByText('That isn’t your current password.')).toBeVisible();
  });
});

describe('magic link', () => {
  test('a link opened from Check your email leaves nothing under Home', async () => {
    const app = await launchSignedOut();
    await typeText('Email', 'name@example.com');
    await pressButton('Email me a sign-in link');
    await screen.findByText('Check your email');
    await act(() => router.push(`/magic?token=${app.magicLinks[0].token}`));
    await pressButton('Open Storypole');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(router.canGoBack()).toBe(false);
  });

  test('a link on a cold start resets a forgotten password', async () => {
    const app = await renderApp();
    const { email } = app.account.credentials;
    await launchApp(app, await requestLinkPath(app, email));
    await pressButton('Set a new password');
    await typeText('New password', 'a new password');
    await pressButton('Save password');
    await screen.findByText('Password saved');
    expect(await app.account.api.logIn({ email, password: 'a new password' })).toMatchObject({ ok: true });
  });

  test('a reset that starts at Change password returns to Settings', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressButton(/Change password/);
    await pressButton('Forgot it? Email me a link');
    await screen.findByText('Check your email');
    await act(() => router.push(`/magic?token=${app.magicLinks.at(-1).token}`));
    await pressButton('Set a new password');
    await typeText('New password', 'a new password');
    await pressButton('Save password');
    await screen.findByText('Password saved');
    expect(app.getPathname()).toBe('/settings');
  });

  test('an expired link leads back to Sign-in', async () => {
    const device = createTestDevice();
    const linkPath = await requestLinkPath(device, 'name@example.com');
    jest.setSystemTime(Date.now() + 16 * 60_000);
    const app = await launchApp(device, linkPath);
    await screen.findByText('This link has expired');
    await pressButton('Back to sign-in');
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('a link whose session cannot be stored leads back to Sign-in', async () => {
    const device = createTestDevice();
    const linkPath = await requestLinkPath(device, 'name@example.com');
    jest.spyOn(device.services.secrets, 'set').mockRejectedValue(new Error('Keychain is unavailable'));
    const app = await launchApp(device, linkPath);
    await screen.findByText('Couldn’t sign you in');
    await pressButton('Back to sign-in');
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('a link opened a second time says that the user is still signed in', async () => {
    const device = createTestDevice();
    const linkPath = await requestLinkPath(device, 'name@example.com');
    await launchApp(device, linkPath);
    await screen.findByText('You’re signed in');
    await launchApp(device, linkPath);
    expect(await screen.findByText('You’re still signed in.')).toBeVisible();
  });

  test('a link opened without signal works on a retry', async () => {
    const device = createTestDevice();
    const linkPath = await requestLinkPath(device, 'name@example.com');
    await device.setOnline(false);
    await launchApp(device, linkPath);
    await screen.findByText('Couldn’t check this link');
    await device.setOnline(true);
    await pressButton('Try again');
    expect(await screen.findByText('You’re signed in')).toBeVisible();
  });

  test.each([
    ['Keep this account', 'Sample Job'],
    ['Switch account', 'No jobs yet'],
  ])('a link for another account asks first: %s', async (choice, expectedText) => {
    const app = await renderApp({ seed: insertJob });
    const linkPath = await requestLinkPath(app, 'other@example.com');
    await act(() => router.push(linkPath));
    await pressButton(choice);
    if (choice === 'Switch account') await pressButton('Open Storypole');
    await openTab('Jobs');
    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

describe('refused session', () => {
  test('signing in again returns to the open editor with its text', async () => {
    const app = await renderApp({ url: '/jobs/new' });
    await typeText('Job name', 'Half typed');
    await refuseSession(app);
    await submitCredentials(app.account.credentials);
    expect(await screen.findByLabelText('Job name')).toHaveDisplayValue('Half typed');
  });

  test('a cold start offers Continue offline, with the data intact', async () => {
    const app = await renderApp({ seed: insertJob });
    await refuseSession(app);
    await launchApp(app);
    await pressButton('Continue offline');
    expect(await screen.findByLabelText('Sync status: Signed out')).toBeVisible();
    await openTab('Jobs');
    expect(await screen.findByText('Sample Job')).toBeVisible();
  });

  test.each([
    ['a cold start', launchApp],
    [
      'a running app',
      async (app, path) => {
        await act(() => router.push(path));
        return app;
      },
    ],
  ])('Continue offline opens Home after an invalid link in %s', async (_name, openLink) => {
    const app = await renderApp();
    await refuseSession(app);
    const { getPathname } = await openLink(app, '/magic?token=invalid');
    await pressButton('Back to sign-in');
    await pressButton('Continue offline');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(getPathname()).toBe('/');
  });

  test('another account sees nothing of the first', async () => {
    const app = await renderApp({ seed: insertJob, url: '/jobs' });
    const other = await signUpTestAccount(createMemoryApiClient(app.server));
    await refuseSession(app);
    await submitCredentials(other.credentials);
    await openTab('Jobs');
    expect(await screen.findByText('No jobs yet')).toBeVisible();
    expect((await getValue(other.api.pullRows({}))).rows).toEqual([]);
  });
});

describe('account lost in a server restore', () => {
  async function loseAccount() {
    const app = await renderApp({ seed: insertJob });
    await act(() => app.server.restoreBackup(createTestDevice().server.createBackup()));
    await screen.findByText('Sign in again');
    return app;
  }

  test('a proven email can upload the earlier file', async () => {
    const app = await loseAccount();
    await launchApp(app, await requestLinkPath(app, app.account.user.email));
    await pressButton('Open Storypole');
    await pressButton('Add to this account');
    await screen.findByText('Earlier work added');
    await waitFor(() => {
      const [account] = app.server.createBackup().accounts.values();
      expect([...account.rows.values()]).toMatchObject([{ row: { name: 'Sample Job' } }]);
    });
  });

  test('an email that is proven from Settings gets the offer once', async () => {
    const app = await loseAccount();
    await pressButton('Create an account');
    await submitCredentials(app.account.credentials, 'Create account');
    await openTab('Settings');
    await pressButton(/Earlier work on this phone/);
    await pressButton('Email me a link');
    await screen.findByText('Check your email');
    await act(() => router.push(`/magic?token=${app.magicLinks.at(-1).token}`));
    await pressButton('Open Storypole');
    await pressButton('Add to this account');
    await screen.findByText('Earlier work added');
    expect(screen.queryByText('Bring back your earlier work?')).toBeNull();
  });

  test('an unproven email cannot', async () => {
    const app = await loseAccount();
    await pressButton('Create an account');
    await submitCredentials(app.account.credentials, 'Create account');
    await openTab('Settings');
    await pressButton(/Earlier work on this phone/);
    expect(await screen.findByText('Confirm your email')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add to this account' })).toBeNull();
  });
});
