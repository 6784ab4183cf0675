import { createFakeStore } from '@/dev/fakeBilling';
import { createFailure, createSuccess } from '@/lib/result';
import { ENTITLEMENTS, USER_ID } from '@/test/entitlements';

import { BillingError, getBillingErrorCode } from './billing-error';
import { createBillingService } from './billing-service';
import { createUnavailableStore } from './billing-store';

const UNREACHABLE = createFailure({ kind: 'unreachable', message: 'Network Error' });

function createRefusal(code) {
  return createFailure({ kind: 'server', status: 409, code, message: code });
}

function createService(store = createFakeStore()) {
  const api = {
    getEntitlement: jest.fn(async () => createSuccess(ENTITLEMENTS.free)),
    startTrial: jest.fn(async () => createSuccess(ENTITLEMENTS.trial)),
    submitPurchase: jest.fn(async () => createSuccess(ENTITLEMENTS.pro)),
  };
  return { api, store, billing: createBillingService({ store, api, userId: USER_ID }) };
}

describe('startPurchase', () => {
  test("submits the store's token and returns the server's entitlement", async () => {
    const { billing, api } = createService();
    expect(await billing.startPurchase('yearly')).toEqual(ENTITLEMENTS.pro);
    expect(api.submitPurchase).toHaveBeenCalledWith({
      store: 'app_store',
      token: expect.stringMatching(/^fake:yearly:/),
    });
  });

  test('takes no payment while the server is unreachable', async () => {
    const { billing, store, api } = createService();
    api.getEntitlement.mockResolvedValue(UNREACHABLE);
    await expect(billing.startPurchase('yearly')).rejects.toMatchObject({ code: 'server_unreachable' });
    expect(await store.restorePurchases()).toEqual([]);
  });

  test('takes no payment from an account that subscribed on another device', async () => {
    const { billing, store, api } = createService();
    api.getEntitlement.mockResolvedValue(createSuccess(ENTITLEMENTS.pro));
    expect(await billing.startPurchase('yearly')).toEqual(ENTITLEMENTS.pro);
    expect(await store.restorePurchases()).toEqual([]);
  });

  test('finishes a confirmed purchase', async () => {
    const { billing, store } = createService();
    await billing.startPurchase('yearly');
    expect(await store.listUnfinishedPurchases()).toEqual([]);
  });

  test('succeeds when finishing fails', async () => {
    const { billing, store } = createService();
    jest.spyOn(store, 'finishPurchase').mockRejectedValue(new Error('StoreKit failure'));
    expect(await billing.startPurchase('yearly')).toEqual(ENTITLEMENTS.pro);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unreachable', 'store_unreachable'],
    ['unavailable', 'billing_unavailable'],
  ])('submits nothing when the store is in mode %s', async (mode, code) => {
    const { billing, store, api } = createService();
    store.setMode(mode);
    await expect(billing.startPurchase('monthly')).rejects.toMatchObject({ code });
    expect(api.submitPurchase).not.toHaveBeenCalled();
  });

  test.each([
    ['purchase_unconfirmed', 1, UNREACHABLE],
    ['purchase_unconfirmed', 1, createFailure({ kind: 'unauthorized', message: 'Revoked' })],
    ['purchase_unconfirmed', 1, createRefusal('store_unavailable')],
    ['purchase_unconfirmed', 1, createRefusal('store_not_configured')],
    ['pending', 1, createRefusal('purchase_pending')],
    ['purchase_owned_by_another_account', 1, createRefusal('purchase_owned_by_another_account')],
    ['purchase_invalid', 0, createRefusal('purchase_invalid')],
    ['purchase_expired', 0, createRefusal('purchase_expired')],
  ])('rejects with %s and leaves %d unfinished after %j', async (code, unfinishedCount, response) => {
    const { billing, store, api } = createService();
    api.submitPurchase.mockResolvedValue(response);
    await expect(billing.startPurchase('monthly')).rejects.toMatchObject({ code });
    expect(await store.listUnfinishedPurchases()).toHaveLength(unfinishedCount);
  });

  test('restores a subscription that the store account already owns', async () => {
    const { billing, store } = createService();
    store.addRestorablePurchase('yearly');
    jest.spyOn(store, 'purchasePlan').mockRejectedValue(new BillingError('already_owned'));
    expect(await billing.startPurchase('yearly')).toEqual(ENTITLEMENTS.pro);
  });
});

describe('retryUnconfirmedPurchases', () => {
  test('confirms a purchase that was made while the server was unreachable', async () => {
    const { billing, store, api } = createService();
    api.submitPurchase.mockResolvedValue(UNREACHABLE);
    await expect(billing.startPurchase('yearly')).rejects.toThrow();
    expect(await createService(store).billing.retryUnconfirmedPurchases()).toEqual({
      entitlement: ENTITLEMENTS.pro,
      hasUnconfirmedPurchase: false,
    });
  });

  test.each([
    [true, UNREACHABLE],
    [false, createRefusal('purchase_owned_by_another_account')],
  ])('reports hasUnconfirmedPurchase %s after %j', async (hasUnconfirmedPurchase, response) => {
    const { billing, store, api } = createService();
    await store.purchasePlan('yearly', USER_ID);
    api.submitPurchase.mockResolvedValue(response);
    expect(await billing.retryUnconfirmedPurchases()).toEqual({ hasUnconfirmedPurchase });
  });

  test('does not submit a confirmed purchase again', async () => {
    const { billing, api } = createService();
    await billing.startPurchase('yearly');
    await billing.retryUnconfirmedPurchases();
    expect(api.submitPurchase).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test('reports a store account without purchases', async () => {
    await expect(createService().billing.restore()).rejects.toMatchObject({ code: 'nothing_to_restore' });
  });

  test('succeeds when any purchase is confirmed', async () => {
    const { billing, store, api } = createService();
    store.addRestorablePurchase('monthly');
    store.addRestorablePurchase('yearly');
    api.submitPurchase.mockResolvedValueOnce(createRefusal('purchase_expired'));
    expect(await billing.restore()).toEqual(ENTITLEMENTS.pro);
  });

  test.each([
    ['nothing_to_restore', createRefusal('purchase_expired')],
    ['purchase_owned_by_another_account', createRefusal('purchase_owned_by_another_account')],
    ['server_unreachable', UNREACHABLE],
  ])('rejects with %s after %j', async (code, response) => {
    const { billing, store, api } = createService();
    store.addRestorablePurchase('yearly');
    api.submitPurchase.mockResolvedValue(response);
    await expect(billing.restore()).rejects.toMatchObject({ code });
  });
});

test.each([
  ['trial_unavailable', createRefusal('trial_unavailable')],
  ['server_unreachable', UNREACHABLE],
])('startTrial rejects with %s after %j', async (code, response) => {
  const { billing, api } = createService();
  api.startTrial.mockResolvedValue(response);
  await expect(billing.startTrial()).rejects.toMatchObject({ code });
});

test('a build without the native module has no plans, and still starts the trial', async () => {
  const { billing } = createService(createUnavailableStore('play'));
  await expect(billing.getPlans()).rejects.toMatchObject({ code: 'billing_unavailable' });
  expect(await billing.startTrial()).toEqual(ENTITLEMENTS.trial);
});

test('a native exception is classified as an unreachable store', () => {
  expect(getBillingErrorCode(new Error('StoreKitError.networkError'))).toBe('store_unreachable');
});
