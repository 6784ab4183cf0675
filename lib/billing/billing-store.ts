import type { PurchaseRequest } from '@/lib/api/api-types';

import { BillingError } from './billing-error';
import type { PaidPlan, PlanPrices } from './plans';

export type StoreName = PurchaseRequest['store'];

export const STORES: Record<StoreName, { label: string; subscriptionsUrl: string }> = {
  app_store: { label: 'the App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  play: { label: 'Google Play', subscriptionsUrl: 'https://play.google.com/store/account/subscriptions' },
};

export interface StorePurchase {
  /** The store's key for `finishPurchase`. */
  id: string;
  /** The proof that the server verifies. */
  token: string;
}

/** A device's app store. An outcome other than success rejects with a `BillingError`. */
export interface BillingStore {
  name: StoreName;
  getPrices(): Promise<PlanPrices>;
  /** Shows the store's purchase sheet, and ties the purchase to `userId`. */
  purchasePlan(plan: PaidPlan, userId: string): Promise<StorePurchase>;
  /** The store account's current subscriptions. May ask the user to sign in to the store. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Completed purchases that are not finished. Never prompts. */
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` on a renewal, an approval or a refund. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** The store of a build without the native module, such as Expo Go. */
export function createUnavailableStore(name: StoreName): BillingStore {
  const rejectCall = (): Promise<never> => Promise.reject(new BillingError('billing_unavailable'));
  return {
    name,
    getPrices: rejectCall,
    purchasePlan: rejectCall,
    restorePurchases: rejectCall,
    listUnfinishedPurchases: async () => [],
    finishPurchase: rejectCall,
    subscribe: () => () => {},
  };
}
