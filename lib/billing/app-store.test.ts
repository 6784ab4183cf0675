import { createAppStore } from './app-store';

const MONTHLY = { id: 'storypole.pro.monthly', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' };
const YEARLY = { id: 'storypole.pro.yearly', displayPrice: '$39.99', price: 39.99, currencyCode: 'USD' };
const PURCHASE = { id: '1000', token: 'jws' };

function createStore(overrides = {}) {
  const storeKit = {
    canMakePayments: async () => true,
    getProducts: async () => [YEARLY, MONTHLY],
    purchase: jest.fn(async () => ({ status: 'purchased', purchase: PURCHASE })),
    syncTransactions: jest.fn(async () => 'synced'),
    getCurrentEntitlements: async () => [PURCHASE],
    getUnfinishedTransactions: async () => [PURCHASE],
    finishTransaction: jest.fn(async () => {}),
    ...overrides,
  };
  return { storeKit, store: createAppStore(storeKit) };
}

test('matches prices to plans by product id', async () => {
  expect(await createStore().store.getPrices()).toEqual({
    monthly: { displayPrice: '$4.99', amountMicros: 4_990_000, currencyCode: 'USD' },
    yearly: { displayPrice: '$39.99', amountMicros: 39_990_000, currencyCode: 'USD' },
  });
});

test.each([
  ['payments are restricted', { canMakePayments: async () => false }],
  ['a product is missing', { getProducts: async () => [MONTHLY] }],
])('billing is unavailable when %s', async (_name, overrides) => {
  await expect(createStore(overrides).store.getPrices()).rejects.toMatchObject({
    code: 'billing_unavailable',
  });
});

test('purchases with the user id as the account token', async () => {
  const { store, storeKit } = createStore();
  expect(await store.purchasePlan('yearly', 'user-1')).toEqual(PURCHASE);
  expect(storeKit.purchase).toHaveBeenCalledWith('storypole.pro.yearly', 'user-1');
});

test.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['unavailable', 'billing_unavailable'],
])('purchase status %s rejects with %s', async (status, code) => {
  const { store } = createStore({ purchase: async () => ({ status }) });
  await expect(store.purchasePlan('monthly', 'user-1')).rejects.toMatchObject({ code });
});

test('restore syncs with the App Store and returns the current entitlements', async () => {
  const { store, storeKit } = createStore();
  expect(await store.restorePurchases()).toEqual([PURCHASE]);
  expect(storeKit.syncTransactions).toHaveBeenCalled();
});

test('dismissing the sign-in prompt cancels a restore', async () => {
  const { store } = createStore({ syncTransactions: async () => 'cancelled' });
  await expect(store.restorePurchases()).rejects.toMatchObject({ code: 'cancelled' });
});

test('lists unfinished purchases without a sign-in prompt', async () => {
  const { store, storeKit } = createStore();
  expect(await store.listUnfinishedPurchases()).toEqual([PURCHASE]);
  expect(storeKit.syncTransactions).not.toHaveBeenCalled();
});

test('finishes a purchase by its transaction id', async () => {
  const { store, storeKit } = createStore();
  await store.finishPurchase(PURCHASE);
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('1000');
});
