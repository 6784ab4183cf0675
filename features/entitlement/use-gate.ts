import { useMemo } from 'react';

import { isActionAllowed, type GatedAction } from '@/lib/entitlement/gates';

import { useEntitlementStore } from './entitlement-store';
import { openPaywall } from './open-paywall';

export interface Gate {
  isAllowed: (action: GatedAction) => boolean;
  /** Opens the Paywall and returns false if `action` is locked. */
  requireAccess: (action: GatedAction) => boolean;
}

/** Nothing is locked while the entitlement loads, so that a subscriber never sees a lock. */
export function useGate(): Gate {
  const tier = useEntitlementStore((state) => state.entitlement?.tier ?? 'free');
  const isLoading = useEntitlementStore((state) => state.isLoading);

  return useMemo(() => {
    function isAllowed(action: GatedAction): boolean {
      return isLoading || isActionAllowed(tier, action);
    }
    function requireAccess(action: GatedAction): boolean {
      if (isAllowed(action)) return true;
      openPaywall(action);
      return false;
    }
    return { isAllowed, requireAccess };
  }, [tier, isLoading]);
}
