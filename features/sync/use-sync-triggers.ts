import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/features/services/services-context';
import { useAccount } from '@/features/session/use-account';

/** Syncs on reconnection and on return to the foreground. The engine itself handles writes and the socket. */
export function useSyncTriggers(): void {
  const { network } = useServices();
  const { syncEngine } = useAccount();

  useEffect(() => network.subscribe(syncEngine.setOnline), [network, syncEngine]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncEngine.requestSync();
    });
    return () => subscription.remove();
  }, [syncEngine]);
}
