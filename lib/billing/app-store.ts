import { BillingError } from './billing-error';
import type { BillingStore, StorePurchase } from './billing-store';
import { MICROS_PER_UNIT, type PaidPlan, type PlanPrice } from './plans';

const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: 'storypole.pro.monthly',
  yearly: 'storypole.pro.yearly',
};

interface StoreKitProduct {
  id: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
}

type StoreKitPurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' | 'unavailable' };

/** Implemented by modules/store-billing/ios. */
export interface StoreKitModule {
  canMakePayments(): Promise<boolean>;
  /** Omits the ids that the App Store does not sell. */
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  purchase(productId: string, accountToken: string): Promise<StoreKitPurchaseResult>;
  syncTransactions(): Promise<'synced' | 'cancelled'>;
  getCurrentEntitlements(): Promise<StorePurchase[]>;
  getUnfinishedTransactions(): Promise<StorePurchase[]>;
  finishTransaction(transactionId: string): Promise<void>;
  addListener(eventName: 'onTransactionUpdated', listener: () => void): { remove(): void };
}

function findPrice(products: StoreKitProduct[], plan: PaidPlan): PlanPrice {
  const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
  if (!product) throw new BillingError('billing_unavailable');
  const { displayPrice, price, currencyCode } = product;
  return { displayPrice, amountMicros: Math.round(price * MICROS_PER_UNIT), currencyCode };
}

export function createAppStore(storeKit: StoreKitModule): BillingStore {
  return {
    name: 'app_store',

    async getPrices() {
      if (!(await storeKit.canMakePayments())) throw new BillingError('billing_unavailable');
      const products = await storeKit.getProducts(Object.values(PRODUCT_IDS));
      return { monthly: findPrice(products, 'monthly'), yearly: findPrice(products, 'yearly') };
    },

    async purchasePlan(plan, userId) {
      const result = await storeKit.purchase(PRODUCT_IDS[plan], userId);
      if (result.status === 'purchased') return result.purchase;
      throw new BillingError(result.status === 'unavailable' ? 'billing_unavailable' : result.status);
    },

    async restorePurchases() {
      if ((await storeKit.syncTransactions()) === 'cancelled') throw new BillingError('cancelled');
      return storeKit.getCurrentEntitlements();
    },

    listUnfinishedPurchases: () => storeKit.getUnfinishedTransactions(),

    finishPurchase: ({ id }) => storeKit.finishTransaction(id),

    subscribe(listener) {
      const subscription = storeKit.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
