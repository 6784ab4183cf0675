import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openAccountDatabase } from '@/features/session/account';
import { getDatabaseFileName } from '@/lib/database/local-database';
import { getTokenKey } from '@/lib/session/storage-keys';
import { getValue } from '@/test/api/test-account';
import { SAMPLE_CALCULATION, SAMPLE_JOB } from '@/test/database/sample-values';
import { launchApp, renderApp, signInDevice } from '@/test/render-app';
import { createTestDevice } from '@/test/test-device';
import { openTab, pressButton, submitCredentials } from '@/test/user-actions';
import { waitForAsync } from '@/test/wait-for-async';

function insertJob(database, changes = {}) {
  return database.write((transaction) => transaction.insert('jobs', { ...SAMPLE_JOB, ...changes }));
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function listServerJobs({ account }) {
  const { rows } = await getValue(account.api.pullRows({}));
  return rows.filter(({ table }) => table === 'jobs').map(({ row }) => row);
}

/** Opens Settings without signal, with one job in the outbox. */
async function launchWithUnsyncedJob() {
  const device = createTestDevice();
  const account = await signInDevice(device);
  await insertJob(await openAccountDatabase(device.services, account.user.id));
  await device.setOnline(false);
  await launchApp(device, '/settings');
  return { ...device, account };
}

describe('preferences', () => {
  test('units changed without signal survive a restart, then reach the account', async () => {
    const app = await launchWithUnsyncedJob();
    await pressControl('radio', 'Imperial');
    await pressControl('radio', '1/8');
    await launchApp(app, '/settings');
    expect(screen.getByRole('radio', { name: '1/8' })).toBeChecked();
    await app.setOnline(true);
    await waitForAsync(async () =>
      expect(await getValue(app.account.api.getAccount())).toMatchObject({
        units: 'imperial',
        fractionDenominator: 8,
      }),
    );
  });

  test('units changed on another device arrive with the next sync', async () => {
    const app = await renderApp({ url: '/settings' });
    await screen.findByText('Your jobs and hours are backed up.');
    await app.account.api.updatePreferences({ units: 'imperial', fractionDenominator: 4 });
    jest.setSystemTime(Date.now() + 1_000);
    await pressButton('Sync now');
    expect(await screen.findByRole('radio', { name: '1/4' })).toBeChecked();
  });

  test('inches only changes how lengths read', async () => {
    await renderApp({ url: '/settings', units: 'imperial' });
    await pressControl('switch', 'Inches only');
    expect(screen.getByText('Lengths read like 92 11/16″')).toBeVisible();
  });

  test('the theme survives a restart', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressControl('radio', 'Dark');
    await launchApp(app, '/settings');
    expect(app.services.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
    expect(await AsyncStorage.getItem('theme')).toBe('dark');
  });
});

describe('sync', () => {
  test('the pending count shows offline, and clears on reconnection', async () => {
    const app = await launchWithUnsyncedJob();
    await screen.findByText('Offline · 1');
    await app.setOnline(true);
    await screen.findByText('Your jobs and hours are backed up.');
    expect(await listServerJobs(app)).toHaveLength(1);
  });

  test('a rejected row shows its reason, and Discard removes it', async () => {
    await renderApp({
      url: '/settings',
      seed: (database) => insertJob(database, { siteAddress: 'x'.repeat(501) }),
    });
    await screen.findByText(/The server refused its address/);
    await pressButton('Discard');
    await pressButton('Discard change');
    expect(await screen.findByText('Your jobs and hours are backed up.')).toBeVisible();
  });

  test('Retry pushes a rejected row again', async () => {
    const app = await launchWithUnsyncedJob();
    const { handleRequest } = app.server;
    const proxy = jest
      .spyOn(app.server, 'handleRequest')
      .mockImplementation(async (request) =>
        request.url.endsWith('/sync/push') ? new Response('', { status: 413 }) : handleRequest(request),
      );
    await app.setOnline(true);
    await screen.findByText(/too large to sync/);
    proxy.mockRestore();
    await pressButton('Retry');
    await waitForAsync(async () => expect(await listServerJobs(app)).toHaveLength(1));
  });
});

describe('conflicts', () => {
  /** Another device writes `changes` to a synced job, without having seen its notes. */
  async function createConflict(changes) {
    const app = await renderApp({
      url: '/settings',
      seed: (database) => insertJob(database, { notes: 'Mine' }),
    });
    await screen.findByText('Your jobs and hours are backed up.');
    const payload = { ...app.seeded, notes: '', ...changes, updatedAt: new Date().toISOString() };
    const baseValues = changes.deletedAt ? { deletedAt: null } : { notes: '' };
    const mutation = {
      mutationId: randomUUID(),
      table: 'jobs',
      rowId: payload.id,
      op: 'upsert',
      payload,
      baseValues,
    };
    await act(() => getValue(app.account.api.pushMutations({ lastHeadVersion: 0, mutations: [mutation] })));
    await screen.findByText('Mine');
    return app;
  }

  async function expectServerJob(app, expected) {
    await waitForAsync(async () => expect(await listServerJobs(app)).toMatchObject([expected]));
  }

  test('Restore brings back the replaced value, and can be undone', async () => {
    const app = await createConflict({ notes: 'Theirs' });
    await pressButton('Restore');
    await expectServerJob(app, { notes: 'Mine' });
    await pressButton('Undo');
    await expectServerJob(app, { notes: 'Theirs' });
    expect(await screen.findByText('Replaced on another device')).toBeVisible();
  });

  test('Dismiss keeps the current value', async () => {
    const app = await createConflict({ notes: 'Theirs' });
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText('Mine')).toBeNull());
    await expectServerJob(app, { notes: 'Theirs' });
  });

  test('Restore brings back a job that was deleted with unseen notes', async () => {
    const app = await createConflict({ deletedAt: new Date().toISOString() });
    await pressButton('Restore');
    await expectServerJob(app, { notes: 'Mine', deletedAt: null });
  });
});

describe('leaving', () => {
  async function expectNoLocalData({ services, account: { user } }) {
    await waitForAsync(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(await services.secrets.get(getTokenKey(user.id))).toBeNull();
    const connection = await services.databases.open(getDatabaseFileName(user.id));
    expect(await connection.query('select name from sqlite_master', [])).toEqual([]);
  }

  test('sign-out revokes the session, and offers no Continue offline', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressButton(/Sign out/);
    await screen.findByText('All your work is synced.');
    await pressButton(/Sign out/);
    await screen.findByText('Welcome');
    expect(screen.queryByText('Continue offline')).toBeNull();
    await waitForAsync(async () => expect(await app.account.api.getAccount()).toMatchObject({ ok: false }));
  });

  test('sign-out warns about unsynced work, which syncs after the next sign-in', async () => {
    const app = await launchWithUnsyncedJob();
    await pressButton(/Sign out/);
    await screen.findByText(/1 change not synced yet/);
    await pressButton('Sign out anyway');
    await screen.findByText('Welcome');
    await app.setOnline(true);
    await submitCredentials(app.account.credentials);
    await waitForAsync(async () => expect(await listServerJobs(app)).toHaveLength(1));
  });

  test('sign-out counts a voice clip that the server lacks as unsynced', async () => {
    const audioId = randomUUID();
    const calculation = { ...SAMPLE_CALCULATION, kind: 'running', inputs: { segments: [{ audioId }] } };
    const app = await renderApp({
      url: '/settings',
      seed: (database) => database.write((transaction) => transaction.insert('calculations', calculation)),
    });
    await screen.findByText('Your jobs and hours are backed up.');
    await app.setOnline(false);
    await app.services.openClipStore(app.account.user.id).writeClip(audioId, new Uint8Array(8));
    await pressButton(/Sign out/);
    expect(await screen.findByText(/1 change not synced yet/)).toBeVisible();
  });

  test('erasing the copy of an account that the server lost warns that it may be the only one', async () => {
    const app = await renderApp({ url: '/settings', seed: insertJob });
    await screen.findByText('Your jobs and hours are backed up.');
    await act(() => app.server.restoreBackup(createTestDevice().server.createBackup()));
    await pressButton('Continue offline');
    await pressButton(/Sign out/);
    await pressControl('switch', 'Erase this phone’s copy');
    expect(await screen.findByText(/may have the only copy/)).toBeVisible();
    expect(screen.queryByText('All your work is synced.')).toBeNull();
  });

  test('a removal that was interrupted is completed at the next start', async () => {
    const app = await renderApp({ url: '/settings', seed: insertJob });
    jest.spyOn(app.services.databases, 'delete').mockRejectedValueOnce(new Error('The app was killed'));
    await pressButton(/Delete account/);
    await pressControl('switch', 'I know this can’t be undone');
    await pressButton('Delete everything');
    await screen.findByText('Welcome');
    await launchApp(app);
    await expectNoLocalData(app);
  });

  test('sign-out can erase the local copy', async () => {
    const app = await renderApp({ url: '/settings', seed: insertJob });
    await pressButton(/Sign out/);
    await screen.findByText('All your work is synced.');
    await pressControl('switch', 'Erase this phone’s copy');
    await pressButton(/Sign out/);
    await screen.findByText('Welcome');
    await expectNoLocalData(app);
  });

  test('deletion warns a subscriber, and removes the account from the server and the phone', async () => {
    const app = await renderApp({ url: '/settings', seed: insertJob });
    await pressButton(/Delete account/);
    await screen.findByText(/the App Store will keep billing you/);
    await pressControl('switch', 'I know this can’t be undone');
    await pressButton('Delete everything');
    await screen.findByText('Your account is deleted');
    expect(app.server.createBackup().accounts.size).toBe(0);
    await expectNoLocalData(app);
  });

  test('deletion without signal erases nothing', async () => {
    await launchWithUnsyncedJob();
    await pressButton(/Delete account/);
    await pressControl('switch', 'I know this can’t be undone');
    await pressButton('Delete everything');
    await screen.findByText(/Check your signal/);
    await pressButton('Close');
    await openTab('Jobs');
    expect(await screen.findByText('Sample Job')).toBeVisible();
  });
});
