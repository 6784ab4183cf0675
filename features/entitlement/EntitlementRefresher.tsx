import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/features/services/services-context';
import { useAccount } from '@/features/session/use-account';

import { loadEntitlement, refreshEntitlement, unloadEntitlement } from './entitlement-store';
import { useBilling } from './use-billing';

/** Loads the cached entitlement, and refreshes it on launch, foreground, reconnection and store events. */
export function EntitlementRefresher(): null {
  const { network, billingStore } = useServices();
  const userId = useAccount().user.id;
  const billing = useBilling();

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
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleChange();
    });
    handleChange();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [billing, billingStore, network]);

  return null;
}
