import AsyncStorage from '@react-native-async-storage/async-storage';

import { ENTITLEMENTS, USER_ID } from '@/test/entitlements';

import {
  loadEntitlement,
  refreshEntitlement,
  saveEntitlement,
  unloadEntitlement,
  useEntitlementStore,
} from './entitlement-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const CACHE_KEY = `account:${USER_ID}:entitlement`;
const { getState } = useEntitlementStore;

function createBilling(
  getEntitlement,
  retryUnconfirmedPurchases = async () => ({ hasUnconfirmedPurchase: false }),
) {
  return { getEntitlement, retryUnconfirmedPurchases };
}

const OFFLINE_BILLING = createBilling(() => Promise.reject(new Error('Network Error')));

/** Starts a refresh, and returns the function that completes it with an entitlement. */
function startDeferredRefresh() {
  let resolveRequest;
  const refresh = refreshEntitlement(
    createBilling(() => new Promise((resolve) => (resolveRequest = resolve))),
  );
  return (entitlement) => {
    resolveRequest(entitlement);
    return refresh;
  };
}

beforeEach(async () => {
  unloadEntitlement();
  await AsyncStorage.clear();
});

test('a refreshed entitlement is loaded at the next launch', async () => {
  await loadEntitlement(USER_ID);
  await refreshEntitlement(createBilling(async () => ENTITLEMENTS.pro));
  unloadEntitlement();
  await loadEntitlement(USER_ID);
  expect(getState()).toMatchObject({ entitlement: ENTITLEMENTS.pro, isLoading: false });
});

test('offline, a tier that was checked years ago stays', async () => {
  const staleEntitlement = {
    ...ENTITLEMENTS.pro,
    periodEndsAt: '2020-02-01T00:00:00.000Z',
    checkedAt: '2020-01-01T00:00:00.000Z',
  };
  await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(staleEntitlement));
  await loadEntitlement(USER_ID);
  await refreshEntitlement(OFFLINE_BILLING);
  expect(getState().entitlement).toEqual(staleEntitlement);
});

test('a request that fails before the cache is read does not end loading', async () => {
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 0, JSON.stringify(ENTITLEMENTS.pro))),
  );
  const loadedTiers = new Set();
  const unsubscribe = useEntitlementStore.subscribe(({ isLoading, entitlement }) => {
    if (!isLoading) loadedTiers.add(entitlement?.tier);
  });
  await Promise.all([loadEntitlement(USER_ID), refreshEntitlement(OFFLINE_BILLING)]);
  unsubscribe();
  expect([...loadedTiers]).toEqual(['pro']);
});

test.each(['{', '{"tier":"pro"}'])('the invalid cache %s grants nothing', async (json) => {
  await AsyncStorage.setItem(CACHE_KEY, json);
  await loadEntitlement(USER_ID);
  await refreshEntitlement(OFFLINE_BILLING);
  expect(getState()).toMatchObject({ entitlement: undefined, isLoading: false });
});

test("an account does not load another account's cache", async () => {
  await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(ENTITLEMENTS.pro));
  await loadEntitlement('other-user');
  expect(getState().entitlement).toBeUndefined();
});

test('a response that was requested before a purchase does not undo it', async () => {
  await loadEntitlement(USER_ID);
  const completeRefresh = startDeferredRefresh();
  saveEntitlement(ENTITLEMENTS.pro);
  await completeRefresh(ENTITLEMENTS.free);
  expect(getState().entitlement).toEqual(ENTITLEMENTS.pro);
});

test('a response that arrives after sign-out is not cached', async () => {
  await loadEntitlement(USER_ID);
  const completeRefresh = startDeferredRefresh();
  unloadEntitlement();
  await completeRefresh(ENTITLEMENTS.pro);
  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});

test('a refresh applies a purchase that the server had not confirmed', async () => {
  await loadEntitlement(USER_ID);
  await refreshEntitlement(
    createBilling(
      async () => ENTITLEMENTS.free,
      async () => ({ entitlement: ENTITLEMENTS.pro, hasUnconfirmedPurchase: false }),
    ),
  );
  expect(getState().entitlement).toEqual(ENTITLEMENTS.pro);
});
