import type { Entitlement } from '@/lib/api/api-types';

export type Tier = Entitlement['tier'];

export const TRIAL_DAY_COUNT = 14;

/** True while a store bills the account or retries its payment, when a second purchase would bill twice. */
export function hasSubscription(entitlement: Entitlement): boolean {
  return entitlement.plan !== 'none';
}
