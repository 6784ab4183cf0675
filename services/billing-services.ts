import type { BillingServices } from '@/lib/services/billing-services';

export function createBillingServices(): BillingServices {
  return {};
}
