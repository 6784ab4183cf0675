import { screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { useEntitlementStore } from '@/features/entitlement/entitlement-store';
import { ServicesContext } from '@/features/services/services-context';
import { openAccountDatabase } from '@/features/session/account';
import { saveSession } from '@/features/session/session-storage';
import type { Entitlement, Preferences } from '@/lib/api/api-types';
import type { LocalDatabase } from '@/lib/database/local-database';
import type { Services } from '@/lib/services/services';

import { createMemoryApiClient, MEMORY_BASE_URL } from './api/memory-transport';
import { getValue, signUpTestAccount, type TestAccount } from './api/test-account';
import { createTestDevice, type TestDevice } from './test-device';

export interface AccountOptions {
  /** Defaults to `pro`. */
  tier?: Entitlement['tier'];
  /** Further fields of `PUT /dev/entitlement`. */
  entitlement?: Partial<Entitlement>;
  units?: Preferences['units'];
}

export interface RenderAppOptions<Seeded> extends AccountOptions {
  /** A function receives what `seed` returned. */
  url?: string | ((seeded: Seeded) => string);
  /** Replaces members of the fake services. */
  services?: Partial<Services>;
  /** Writes rows before the app starts. */
  seed?: (database: LocalDatabase) => Promise<Seeded>;
}

/** Sets the entitlement of `account` on the server. The app sees it at its next refresh. */
export async function setEntitlement(
  { server }: TestDevice,
  account: TestAccount,
  entitlement: Partial<Entitlement>,
) {
  const response = await server.handleRequest(
    new Request(`${MEMORY_BASE_URL}/dev/entitlement`, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${account.token}` },
      body: JSON.stringify(entitlement),
    }),
  );
  if (!response.ok) throw new Error(`PUT /dev/entitlement failed: ${await response.text()}`);
}

/** Creates an account on the server, and stores its session on `device`. */
export async function signInDevice(device: TestDevice, options: AccountOptions = {}): Promise<TestAccount> {
  const { tier = 'pro', entitlement, units = 'metric' } = options;
  const account = await signUpTestAccount(createMemoryApiClient(device.server));
  const user = await getValue(account.api.updatePreferences({ units, fractionDenominator: 16 }));
  await setEntitlement(device, account, { tier, ...entitlement });
  await saveSession(device.services.secrets, { token: account.token, user });
  return { ...account, user };
}

/** Cold-starts the real routes on `device`, under Jest's fake timers. Stops an app that is running. */
export async function launchApp(device: TestDevice, url = '/') {
  if (!screen.isDetached) await screen.unmount();
  const rendering = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={device.services}>{children}</ServicesContext>,
  });
  await rendering;
  await screen.findAllByRole('heading');
  return { getPathname: rendering.getPathname, getSearchParams: rendering.getSearchParams };
}

/**
 * Starts the app signed in, and resolves once the entitlement has loaded. `database` is a second handle
 * on the app's file: use it for assertions, since a write through it does not refresh the screens.
 */
export async function renderApp<Seeded = undefined>(options: RenderAppOptions<Seeded> = {}) {
  const { url = '/', services, seed } = options;
  const device = createTestDevice(services);
  const account = await signInDevice(device, options);
  const database = await openAccountDatabase(device.services, account.user.id);
  const seeded = (await seed?.(database)) as Seeded;
  const navigation = await launchApp(device, typeof url === 'function' ? url(seeded) : url);
  await waitFor(() => expect(useEntitlementStore.getState().entitlement?.userId).toBe(account.user.id));
  return { ...device, ...navigation, account, database, seeded };
}
