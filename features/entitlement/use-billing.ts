import { useMemo } from 'react';

import { useServices } from '@/features/services/services-context';
import { useAccount } from '@/features/session/use-account';
import { createBillingService, type BillingService } from '@/lib/billing/billing-service';

export function useBilling(): BillingService {
  const { billingStore } = useServices();
  const { api, user } = useAccount();
  return useMemo(
    () => createBillingService({ store: billingStore, api, userId: user.id }),
    [billingStore, api, user.id],
  );
}
