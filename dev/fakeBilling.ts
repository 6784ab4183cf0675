import { create as createAxios } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';
import type { Entitlement } from '@/lib/api/api-types';
import { BillingError } from '@/lib/billing/billing-error';
import type { BillingStore, StorePurchase } from '@/lib/billing/billing-store';
import type { PaidPlan, PlanPrices } from '@/lib/billing/plans';
import type { BillingServices } from '@/lib/services/billing-services';

/** How the fake store answers. `slow` never answers; `unreachable` and `unavailable` fail every call. */
export type FakeStoreMode = 'success' | 'cancelled' | 'pending' | 'unreachable' | 'unavailable' | 'slow';

export interface FakeStore extends BillingStore {
  mode: FakeStoreMode;
  setMode(mode: FakeStoreMode): void;
  /** Reports a store event, which makes the app refresh its entitlement. */
  notifyListeners(): void;
  /** Completes the purchases that were made in `pending` mode. */
  approvePendingPurchases(): void;
  /** Adds a subscription that only Restore finds, as if it was bought on another phone. */
  addRestorablePurchase(plan: PaidPlan): void;
}

const PRICES: PlanPrices = {
  monthly: { displayPrice: '$4.99', amountMicros: 4_990_000, currencyCode: 'USD' },
  yearly: { displayPrice: '$39.99', amountMicros: 39_990_000, currencyCode: 'USD' },
};

/** The dev servers accept a token of this form in place of a store's proof. */
function createPurchase(plan: PaidPlan): StorePurchase {
  const id = Math.random().toString(36).slice(2);
  return { id, token: `fake:${plan}:${id}` };
}

export function createFakeStore(): FakeStore {
  const ownedPurchases: StorePurchase[] = [];
  const pendingPurchases: StorePurchase[] = [];
  const unfinishedIds = new Set<string>();
  const listeners = new Set<() => void>();

  async function simulateConnection(): Promise<void> {
    if (store.mode === 'unreachable') throw new BillingError('store_unreachable');
    if (store.mode === 'unavailable') throw new BillingError('billing_unavailable');
    if (store.mode === 'slow') await new Promise(() => {});
  }

  function completePurchase(purchase: StorePurchase): void {
    ownedPurchases.push(purchase);
    unfinishedIds.add(purchase.id);
  }

  const store: FakeStore = {
    name: 'app_store',
    mode: 'success',

    async getPrices() {
      await simulateConnection();
      return PRICES;
    },

    async purchasePlan(plan) {
      await simulateConnection();
      if (store.mode === 'cancelled') throw new BillingError('cancelled');
      const purchase = createPurchase(plan);
      if (store.mode === 'pending') {
        pendingPurchases.push(purchase);
        throw new BillingError('pending');
      }
      completePurchase(purchase);
      return purchase;
    },

    async restorePurchases() {
      await simulateConnection();
      return [...ownedPurchases];
    },

    listUnfinishedPurchases: async () => ownedPurchases.filter(({ id }) => unfinishedIds.has(id)),

    async finishPurchase({ id }) {
      unfinishedIds.delete(id);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setMode(mode) {
      store.mode = mode;
    },

    approvePendingPurchases() {
      pendingPurchases.splice(0).forEach(completePurchase);
      store.notifyListeners();
    },

    notifyListeners() {
      listeners.forEach((listener) => listener());
    },

    addRestorablePurchase(plan) {
      ownedPurchases.push(createPurchase(plan));
    },
  };
  return store;
}

/** The store of the dev entry point, which BillingPanel controls. */
export const devStore = createFakeStore();

export function createDevBillingServices(): BillingServices {
  return { billingStore: devStore };
}

/** Replaces the entitlement of the account of `token` on the dev server, and makes the app refresh it. */
export async function grantEntitlement(
  baseUrl: string,
  token: string,
  entitlement: Partial<Entitlement>,
): Promise<void> {
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  await http.put('/dev/entitlement', entitlement, { headers: { Authorization: `Bearer ${token}` } });
  devStore.notifyListeners();
}
