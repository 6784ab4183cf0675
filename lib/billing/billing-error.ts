export type BillingErrorCode =
  /** The user dismissed the store's sheet. */
  | 'cancelled'
  /** The store awaits approval or a slow payment. */
  | 'pending'
  /** The device has no store, forbids purchases, or is offered no plans. */
  | 'billing_unavailable'
  | 'store_unreachable'
  | 'server_unreachable'
  /** The store completed the purchase, and the server has not confirmed it yet. */
  | 'purchase_unconfirmed'
  | 'purchase_invalid'
  | 'purchase_expired'
  | 'purchase_owned_by_another_account'
  | 'already_owned'
  | 'nothing_to_restore'
  | 'trial_unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing operation failed with code "${code}"`, options);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Only a native store call rejects with something other than a `BillingError`. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'store_unreachable';
}
