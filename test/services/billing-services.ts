import type { BillingServices } from '@/lib/services/billing-services';

export function createFakeBillingServices(): BillingServices {
  return {};
}
