import { useEffect } from 'react';

import { useAccount } from '@/features/session/use-account';
import { useSessionManager } from '@/features/session/use-session';

/** Exchanges the unit preferences and the user with the server after each change and each sync. */
export function usePreferenceSync(): void {
  const manager = useSessionManager();
  const { api, token, syncEngine, unitStore } = useAccount();

  useEffect(() => {
    if (token === null) return;
    let lastExchange = Promise.resolve();
    let isQueued = false;
    let isMounted = true;

    async function exchangePreferences(): Promise<void> {
      isQueued = false;
      if (!isMounted) return;
      const result = await unitStore.sync(api);
      if (result.ok) await manager.updateUser(result.value);
    }

    /** Calls that arrive during a request share one further request. */
    function queueExchange(): void {
      if (isQueued) return;
      isQueued = true;
      // A failure leaves the change pending, and the next sync tries again.
      lastExchange = lastExchange.then(exchangePreferences).catch(() => undefined);
    }

    let { lastSyncedAt } = syncEngine.getStatus();
    const unsubscribeFromSync = syncEngine.subscribe((status) => {
      if (status.lastSyncedAt !== lastSyncedAt) queueExchange();
      lastSyncedAt = status.lastSyncedAt;
    });
    const unsubscribeFromUnits = unitStore.subscribe(({ isPending }) => isPending && queueExchange());
    queueExchange();

    return () => {
      isMounted = false;
      unsubscribeFromSync();
      unsubscribeFromUnits();
    };
  }, [manager, api, token, syncEngine, unitStore]);
}
