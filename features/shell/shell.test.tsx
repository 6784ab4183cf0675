import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getDatabaseFileName } from '@/lib/database/local-database';
import { SAMPLE_JOB } from '@/test/database/sample-values';
import { launchApp, renderApp, signInDevice } from '@/test/render-app';
import { createTestDevice } from '@/test/test-device';
import { findTab, openTab, pressButton, typeText } from '@/test/user-actions';

function insertJob(database) {
  return database.write((transaction) => transaction.insert('jobs', SAMPLE_JOB));
}

/** Makes every script fail with `message`, until the returned spy is restored. */
function failScripts({ services: { databases } }, message) {
  const { open } = databases;
  return jest.spyOn(databases, 'open').mockImplementation(async (fileName) => ({
    ...(await open(fileName)),
    execute: () => Promise.reject(new Error(message)),
  }));
}

test('a cold start does not wait for a server that never answers', async () => {
  const app = await renderApp({ seed: insertJob });
  jest.spyOn(app.server, 'handleRequest').mockReturnValue(new Promise(() => {}));
  await launchApp(app, '/jobs');
  expect(await screen.findByText('Sample Job')).toBeVisible();
});

test('the app starts locked to portrait', async () => {
  const { services } = await renderApp();
  expect(services.orientation.setRotationAllowed).toHaveBeenCalledWith(false);
});

test('a return to the foreground syncs', async () => {
  const app = await renderApp();
  await screen.findByLabelText('Sync status: Synced');
  const handleRequest = jest.spyOn(app.server, 'handleRequest');
  await act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  await waitFor(() => expect(handleRequest.mock.calls.map(([{ url }]) => url).join()).toMatch('/sync/pull'));
});

test.each([
  ['database or disk is full', 'Your phone is out of storage'],
  ['duplicate column name', 'The update didn’t finish'],
])('a migration that fails with "%s" is explained, and can be retried', async (message, title) => {
  const device = createTestDevice();
  await signInDevice(device);
  const failingOpen = failScripts(device, message);
  await launchApp(device);
  expect(screen.getByText(title)).toBeVisible();
  failingOpen.mockRestore();
  await pressButton('Try again');
  expect(await findTab('Tools')).toBeSelected();
});

test('signing out of an account that cannot be opened asks first', async () => {
  const device = createTestDevice();
  await signInDevice(device);
  failScripts(device, 'database or disk is full');
  await launchApp(device);
  await pressButton('Sign out');
  await screen.findByText(/You need signal to sign in again/);
  await pressButton('Sign out');
  expect(await screen.findByText('Welcome')).toBeVisible();
});

test('a save on a full disk says so, and keeps the typed text', async () => {
  const app = await renderApp();
  failScripts(app, 'database or disk is full');
  await launchApp(app, '/jobs/new');
  await typeText('Job name', 'Sample Job');
  await pressButton(/^(Save|Create)/);
  expect(await screen.findByText(/your phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Sample Job');
});

test('a file of a newer app version is left intact', async () => {
  const app = await renderApp({ seed: insertJob });
  const connection = await app.services.databases.open(getDatabaseFileName(app.account.user.id));
  await connection.execute('pragma user_version = 999');
  await launchApp(app);
  expect(screen.getByText('Update Storypole')).toBeVisible();
  expect(await connection.query('select name from jobs', [])).toEqual([['Sample Job']]);
});

test('after a screen crashes, a restart opens Home', async () => {
  const app = await renderApp();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(app.services.config, 'appVersion', {
    get() {
      throw new Error('Settings failed to render');
    },
  });
  await openTab('Settings');
  await screen.findByText('Something went wrong');
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  await pressButton('Restart Storypole');
  expect(await findTab('Tools')).toBeSelected();
  logError.mockRestore();
});

test('an unknown link leads to Home', async () => {
  const device = createTestDevice();
  await signInDevice(device);
  const app = await launchApp(device, '/no-such-page');
  await pressButton('Open Storypole');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
