import { createPlayStore, RESPONSE_CODES } from './play-store';

const NETWORK_ERROR = 12;
const { ok } = RESPONSE_CODES;

const NEW_PURCHASE = { purchaseToken: 'new', isPurchased: true, isAcknowledged: false };
const ACKNOWLEDGED_PURCHASE = { purchaseToken: 'acknowledged', isPurchased: true, isAcknowledged: true };
const PENDING_PURCHASE = { purchaseToken: 'pending', isPurchased: false, isAcknowledged: false };

function createOffer(basePlanId, offerId, priceAmountMicros) {
  const offerToken = `${basePlanId}:${offerId ?? 'base'}`;
  const formattedPrice = `$${priceAmountMicros / 1_000_000}`;
  return { basePlanId, offerId, offerToken, formattedPrice, priceAmountMicros, priceCurrencyCode: 'USD' };
}

const OFFERS = [
  createOffer('yearly', 'promotion', 9_990_000),
  createOffer('yearly', null, 39_990_000),
  createOffer('monthly', null, 4_990_000),
];

function createStore({
  outcome = { responseCode: ok, purchases: [NEW_PURCHASE] },
  purchases = [],
  ...overrides
} = {}) {
  const listeners = new Set();
  const emitResult = (result) => listeners.forEach((listener) => listener(result));
  const play = {
    connect: jest.fn(async () => ok),
    queryOffers: async () => ({ responseCode: ok, offers: OFFERS }),
    // The event precedes the promise, which is the order that a late listener would miss.
    launchBillingFlow: jest.fn(async () => {
      emitResult(outcome);
      return ok;
    }),
    queryPurchases: async () => ({ responseCode: ok, purchases }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  };
  return { play, listeners, emitResult, store: createPlayStore(play, async (userId) => `hash:${userId}`) };
}

test('prices come from the base plans, not from promotional offers', async () => {
  expect(await createStore().store.getPrices()).toEqual({
    monthly: { displayPrice: '$4.99', amountMicros: 4_990_000, currencyCode: 'USD' },
    yearly: { displayPrice: '$39.99', amountMicros: 39_990_000, currencyCode: 'USD' },
  });
});

test('billing is unavailable when Play offers no plans', async () => {
  const { store } = createStore({ queryOffers: async () => ({ responseCode: ok, offers: [] }) });
  await expect(store.getPrices()).rejects.toMatchObject({ code: 'billing_unavailable' });
});

test('concurrent calls share one connection attempt', async () => {
  const { store, play } = createStore();
  await Promise.all([store.getPrices(), store.listUnfinishedPurchases()]);
  expect(play.connect).toHaveBeenCalledTimes(1);
});

test('connects again after a failed attempt', async () => {
  const { store, play } = createStore();
  play.connect.mockResolvedValueOnce(NETWORK_ERROR);
  await expect(store.getPrices()).rejects.toMatchObject({ code: 'store_unreachable' });
  await expect(store.getPrices()).resolves.toHaveProperty('monthly');
});

test('purchases the base plan with the hashed user id', async () => {
  const { store, play } = createStore();
  expect(await store.purchasePlan('yearly', 'user-1')).toMatchObject({ token: 'new' });
  expect(play.launchBillingFlow).toHaveBeenCalledWith('yearly:base', 'hash:user-1');
});

test.each([
  [RESPONSE_CODES.userCanceled, [], 'cancelled'],
  [RESPONSE_CODES.billingUnavailable, [], 'billing_unavailable'],
  [RESPONSE_CODES.itemAlreadyOwned, [], 'already_owned'],
  [NETWORK_ERROR, [], 'store_unreachable'],
  [ok, [PENDING_PURCHASE], 'pending'],
])('purchase response %d with %j rejects with %s', async (responseCode, purchases, code) => {
  const { store } = createStore({ outcome: { responseCode, purchases } });
  await expect(store.purchasePlan('monthly', 'user-1')).rejects.toMatchObject({ code });
});

test('a purchase sheet that fails to open rejects and removes its listener', async () => {
  const { store, listeners } = createStore({ launchBillingFlow: async () => NETWORK_ERROR });
  await expect(store.purchasePlan('monthly', 'user-1')).rejects.toMatchObject({ code: 'store_unreachable' });
  expect(listeners.size).toBe(0);
});

test('only a paid, unacknowledged purchase is unfinished', async () => {
  const { store } = createStore({ purchases: [NEW_PURCHASE, ACKNOWLEDGED_PURCHASE, PENDING_PURCHASE] });
  expect(await store.listUnfinishedPurchases()).toMatchObject([{ token: 'new' }]);
});

test('restore returns every paid purchase', async () => {
  const { store } = createStore({ purchases: [NEW_PURCHASE, ACKNOWLEDGED_PURCHASE, PENDING_PURCHASE] });
  expect(await store.restorePurchases()).toMatchObject([{ token: 'new' }, { token: 'acknowledged' }]);
});

test('restore reports a payment that is still pending', async () => {
  const { store } = createStore({ purchases: [PENDING_PURCHASE] });
  await expect(store.restorePurchases()).rejects.toMatchObject({ code: 'pending' });
});

test('subscribers are notified of purchases, not of cancellations', () => {
  const { store, emitResult } = createStore();
  const listener = jest.fn();
  store.subscribe(listener);
  emitResult({ responseCode: RESPONSE_CODES.userCanceled, purchases: [] });
  emitResult({ responseCode: ok, purchases: [NEW_PURCHASE] });
  expect(listener).toHaveBeenCalledTimes(1);
});
