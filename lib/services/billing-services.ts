import type { BillingStore } from '@/lib/billing/billing-store';

export interface BillingServices {
  billingStore: BillingStore;
}
