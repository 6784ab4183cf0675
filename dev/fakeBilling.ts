import type { BillingServices } from '@/lib/services/billing-services';

export function createDevBillingServices(): BillingServices {
  return {};
}
