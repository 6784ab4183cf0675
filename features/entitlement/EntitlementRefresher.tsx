import { useEffect } from 'react';

import { useServices } from '@/features/services/services-context';
import { useForegroundEffect } from '@/features/services/use-foreground-effect';
import { useAccount } from '@/features/session/use-account';

import {
  loadEntitlement,
  refreshEntitlement,
  unloadEntitlement,
  useEntitlementStore,
} from './entitlement-store';
import { useBilling } from './use-billing';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Loads the cached entitlement, and refreshes it on launch, foreground, reconnection and store events.
 * It also polls while the tier is unknown or a purchase is unconfirmed.
 */
export function EntitlementRefresher(): null {
  const { network, billingStore } = useServices();
  const { user, token } = useAccount();
  const userId = user.id;
  const billing = useBilling();
  const needsRetry = useEntitlementStore((state) => !state.entitlement || state.hasUnconfirmedPurchase);

  useEffect(() => {
    void loadEntitlement(userId);
    return unloadEntitlement;
  }, [userId]);

  useEffect(() => {
    const handleChange = (): void => void refreshEntitlement(billing);
    let wasOnline = true;
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) handleChange();
      wasOnline = isOnline;
    });
    const unsubscribeFromStore = billingStore.subscribe(handleChange);
    handleChange();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromStore();
    };
  }, [billing, billingStore, network]);

  useForegroundEffect(() => void refreshEntitlement(billing));

  useEffect(() => {
    if (!needsRetry || token === null) return;
    const interval = setInterval(() => void refreshEntitlement(billing), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [billing, needsRetry, token]);

  return null;
}
