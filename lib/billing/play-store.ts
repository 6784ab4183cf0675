import { BillingError, type BillingErrorCode } from './billing-error';
import type { BillingStore, StorePurchase } from './billing-store';
import type { PaidPlan, PlanPrice } from './plans';

/** Its base plans are named `monthly` and `yearly`. */
const PRODUCT_ID = 'storypole.pro';

/** The values of `BillingClient.BillingResponseCode` that are handled apart from other failures. */
export const RESPONSE_CODES = {
  featureNotSupported: -2,
  ok: 0,
  userCanceled: 1,
  billingUnavailable: 3,
  itemUnavailable: 4,
  itemAlreadyOwned: 7,
} as const;

const ERROR_CODES: Partial<Record<number, BillingErrorCode>> = {
  [RESPONSE_CODES.featureNotSupported]: 'billing_unavailable',
  [RESPONSE_CODES.userCanceled]: 'cancelled',
  [RESPONSE_CODES.billingUnavailable]: 'billing_unavailable',
  [RESPONSE_CODES.itemUnavailable]: 'billing_unavailable',
  [RESPONSE_CODES.itemAlreadyOwned]: 'already_owned',
};

interface PlayOffer {
  basePlanId: string;
  /** Null for the base plan itself. */
  offerId: string | null;
  offerToken: string;
  formattedPrice: string;
  priceAmountMicros: number;
  priceCurrencyCode: string;
}

interface PlayPurchase {
  purchaseToken: string;
  /** False while the payment is pending. */
  isPurchased: boolean;
  isAcknowledged: boolean;
}

interface PlayPurchasesResult {
  responseCode: number;
  purchases: PlayPurchase[];
}

/** Implemented by modules/store-billing/android. */
export interface PlayBillingModule {
  /** Resolves to a response code. */
  connect(): Promise<number>;
  queryOffers(productId: string): Promise<{ responseCode: number; offers: PlayOffer[] }>;
  /** Resolves to a response code once the sheet opens. `onPurchasesUpdated` then gives the outcome. */
  launchBillingFlow(offerToken: string, obfuscatedAccountId: string): Promise<number>;
  queryPurchases(): Promise<PlayPurchasesResult>;
  addListener(
    eventName: 'onPurchasesUpdated',
    listener: (result: PlayPurchasesResult) => void,
  ): { remove(): void };
}

function assertResponseOk(responseCode: number): void {
  if (responseCode === RESPONSE_CODES.ok) return;
  throw new BillingError(ERROR_CODES[responseCode] ?? 'store_unreachable', { cause: { responseCode } });
}

/** Promotional offers are skipped, because the Paywall states only the base plan's terms. */
function findBaseOffer(offers: PlayOffer[], plan: PaidPlan): PlayOffer {
  const offer = offers.find(({ basePlanId, offerId }) => basePlanId === plan && !offerId);
  if (!offer) throw new BillingError('billing_unavailable');
  return offer;
}

function findPrice(offers: PlayOffer[], plan: PaidPlan): PlanPrice {
  const { formattedPrice, priceAmountMicros, priceCurrencyCode } = findBaseOffer(offers, plan);
  return { displayPrice: formattedPrice, amountMicros: priceAmountMicros, currencyCode: priceCurrencyCode };
}

function convertToStorePurchase({ purchaseToken }: PlayPurchase): StorePurchase {
  return { id: purchaseToken, token: purchaseToken };
}

/** `hashUserId` returns the lower-case hexadecimal SHA-256 digest that the server expects. */
export function createPlayStore(
  play: PlayBillingModule,
  hashUserId: (userId: string) => Promise<string>,
): BillingStore {
  let pendingConnection: Promise<number> | undefined;

  /** Play refuses a second connection attempt while one is in progress, so callers share it. */
  async function connectToPlay(): Promise<void> {
    pendingConnection ??= play.connect().finally(() => {
      pendingConnection = undefined;
    });
    assertResponseOk(await pendingConnection);
  }

  async function queryOffers(): Promise<PlayOffer[]> {
    await connectToPlay();
    const { responseCode, offers } = await play.queryOffers(PRODUCT_ID);
    assertResponseOk(responseCode);
    return offers;
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    await connectToPlay();
    const { responseCode, purchases } = await play.queryPurchases();
    assertResponseOk(responseCode);
    return purchases;
  }

  async function runBillingFlow(offerToken: string, accountId: string): Promise<PlayPurchasesResult> {
    let subscription: { remove(): void } | undefined;
    const outcome = new Promise<PlayPurchasesResult>((resolve) => {
      subscription = play.addListener('onPurchasesUpdated', resolve);
    });
    try {
      assertResponseOk(await play.launchBillingFlow(offerToken, accountId));
      return await outcome;
    } finally {
      subscription?.remove();
    }
  }

  return {
    name: 'play',

    async getPrices() {
      const offers = await queryOffers();
      return { monthly: findPrice(offers, 'monthly'), yearly: findPrice(offers, 'yearly') };
    },

    async purchasePlan(plan, userId) {
      const { offerToken } = findBaseOffer(await queryOffers(), plan);
      const { responseCode, purchases } = await runBillingFlow(offerToken, await hashUserId(userId));
      assertResponseOk(responseCode);
      const purchase = purchases.find(({ isPurchased }) => isPurchased);
      if (!purchase) throw new BillingError('pending');
      return convertToStorePurchase(purchase);
    },

    async restorePurchases() {
      const purchases = await queryPurchases();
      const completedPurchases = purchases.filter(({ isPurchased }) => isPurchased);
      if (purchases.length > 0 && completedPurchases.length === 0) throw new BillingError('pending');
      return completedPurchases.map(convertToStorePurchase);
    },

    async listUnfinishedPurchases() {
      const purchases = await queryPurchases();
      return purchases
        .filter(({ isPurchased, isAcknowledged }) => isPurchased && !isAcknowledged)
        .map(convertToStorePurchase);
    },

    // The server acknowledges a Play purchase when it confirms it.
    finishPurchase: async () => {},

    subscribe(listener) {
      const subscription = play.addListener('onPurchasesUpdated', ({ responseCode }) => {
        if (responseCode === RESPONSE_CODES.ok) listener();
      });
      return () => subscription.remove();
    },
  };
}
