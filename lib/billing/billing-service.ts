import type { ApiClient } from '@/lib/api/api-client';
import { hasErrorCode, type ApiFailure } from '@/lib/api/api-failure';
import type { Entitlement, ErrorCode } from '@/lib/api/api-types';
import { hasSubscription } from '@/lib/entitlement/entitlement';
import { createFailure, createSuccess, type Result } from '@/lib/result';

import { BillingError, getBillingErrorCode, type BillingErrorCode } from './billing-error';
import type { BillingStore, StorePurchase } from './billing-store';
import type { PaidPlan, PlanPrices } from './plans';

/**
 * Joins the device's store to the server, which alone grants a tier.
 * `getBillingErrorCode` classifies a rejection.
 */
export interface BillingService {
  getPlans(): Promise<PlanPrices>;
  /** Opens the store's sheet only after the server has reported that no store bills the account. */
  startPurchase(plan: PaidPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  startTrial(): Promise<Entitlement>;
  /** Submits the purchases that the server has not confirmed. */
  retryUnconfirmedPurchases(): Promise<PurchaseRetryResult>;
}

export interface PurchaseRetryResult {
  /** Undefined if no purchase was confirmed. */
  entitlement: Entitlement | undefined;
  /** True if the server gave no verdict on a purchase. */
  hasUnconfirmedPurchase: boolean;
}

export interface BillingServiceOptions {
  store: BillingStore;
  api: Pick<ApiClient, 'getEntitlement' | 'startTrial' | 'submitPurchase'>;
  userId: string;
}

type Confirmation = Result<Entitlement, BillingErrorCode>;

const CONFIRMATION_ERROR_CODES: Partial<Record<ErrorCode, BillingErrorCode>> = {
  purchase_invalid: 'purchase_invalid',
  purchase_expired: 'purchase_expired',
  purchase_owned_by_another_account: 'purchase_owned_by_another_account',
  purchase_pending: 'pending',
};

function classifyConfirmationFailure(failure: ApiFailure): BillingErrorCode {
  const code = failure.kind === 'server' ? CONFIRMATION_ERROR_CODES[failure.code] : undefined;
  return code ?? 'purchase_unconfirmed';
}

/** Another account's purchase is not settled: that account confirms it when it signs in on this device. */
function isSettled(confirmation: Confirmation): boolean {
  return confirmation.ok || ['purchase_invalid', 'purchase_expired'].includes(confirmation.error);
}

function findLastEntitlement(confirmations: Confirmation[]): Entitlement | undefined {
  return confirmations.filter((confirmation) => confirmation.ok).at(-1)?.value;
}

export function createBillingService({ store, api, userId }: BillingServiceOptions): BillingService {
  async function confirmPurchase(purchase: StorePurchase): Promise<Confirmation> {
    const response = await api.submitPurchase({ store: store.name, token: purchase.token });
    const confirmation = response.ok
      ? createSuccess(response.value)
      : createFailure(classifyConfirmationFailure(response.error));
    // A purchase that fails to finish is listed again, and submitting it is idempotent.
    if (isSettled(confirmation)) await store.finishPurchase(purchase).catch(() => undefined);
    return confirmation;
  }

  /** One at a time, so that the last response reflects every purchase. */
  async function confirmPurchases(purchases: StorePurchase[]): Promise<Confirmation[]> {
    const confirmations: Confirmation[] = [];
    for (const purchase of purchases) confirmations.push(await confirmPurchase(purchase));
    return confirmations;
  }

  async function restore(): Promise<Entitlement> {
    const confirmations = await confirmPurchases(await store.restorePurchases());
    const entitlement = findLastEntitlement(confirmations);
    if (entitlement) return entitlement;
    const errorCode = confirmations
      .filter((confirmation) => !confirmation.ok)
      .find(({ error }) => error !== 'purchase_expired')?.error;
    // A restored purchase may be finished already, so no automatic retry can be promised for it.
    if (errorCode === 'purchase_unconfirmed') throw new BillingError('server_unreachable');
    throw new BillingError(errorCode ?? 'nothing_to_restore');
  }

  async function getEntitlement(): Promise<Entitlement> {
    const response = await api.getEntitlement();
    if (!response.ok) throw new BillingError('server_unreachable', { cause: response.error });
    return response.value;
  }

  async function startPurchase(plan: PaidPlan): Promise<Entitlement> {
    // The cached entitlement can miss a subscription in the other store, which this store cannot see.
    const entitlement = await getEntitlement();
    if (hasSubscription(entitlement)) return entitlement;

    let purchase: StorePurchase;
    try {
      purchase = await store.purchasePlan(plan, userId);
    } catch (error) {
      if (getBillingErrorCode(error) === 'already_owned') return restore();
      throw error;
    }
    const confirmation = await confirmPurchase(purchase);
    if (!confirmation.ok) throw new BillingError(confirmation.error);
    return confirmation.value;
  }

  return {
    getPlans: () => store.getPrices(),
    startPurchase,
    restore,
    getEntitlement,

    async startTrial() {
      const response = await api.startTrial();
      if (response.ok) return response.value;
      const isRefused = hasErrorCode(response.error, 'trial_unavailable');
      throw new BillingError(isRefused ? 'trial_unavailable' : 'server_unreachable', {
        cause: response.error,
      });
    },

    async retryUnconfirmedPurchases() {
      const confirmations = await confirmPurchases(await store.listUnfinishedPurchases());
      return {
        entitlement: findLastEntitlement(confirmations),
        hasUnconfirmedPurchase: confirmations.some(
          (confirmation) => !confirmation.ok && confirmation.error === 'purchase_unconfirmed',
        ),
      };
    },
  };
}
