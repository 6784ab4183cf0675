import { create } from 'zustand';

import type { Entitlement } from '@/lib/entitlement/entitlement';

export interface EntitlementState {
  /** The signed-in account's last known entitlement. */
  entitlement: Entitlement | undefined;
  /** True until the cache gives an entitlement or, without a cache, the first request settles. */
  isLoading: boolean;
}

export const useEntitlementStore = create<EntitlementState>(() => ({
  entitlement: undefined,
  isLoading: true,
}));
