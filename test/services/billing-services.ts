import { createFakeStore } from '@/dev/fakeBilling';
import type { BillingServices } from '@/lib/services/billing-services';

export function createFakeBillingServices(): BillingServices {
  return { billingStore: createFakeStore() };
}
