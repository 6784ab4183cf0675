import { useEffect } from 'react';

import { useServices } from '@/features/services/services-context';
import { useForegroundEffect } from '@/features/services/use-foreground-effect';
import { useAccount } from '@/features/session/use-account';

/** Syncs on reconnection and on return to the foreground. The engine itself handles writes and the socket. */
export function useSyncTriggers(): void {
  const { network } = useServices();
  const { syncEngine } = useAccount();
  useEffect(() => network.subscribe(syncEngine.setOnline), [network, syncEngine]);
  useForegroundEffect(syncEngine.requestSync);
}
