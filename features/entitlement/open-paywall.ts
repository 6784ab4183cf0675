import { router } from 'expo-router';

import type { GatedAction } from '@/lib/entitlement/gates';

/** Opens the Paywall, whose headline names `lockedAction`. */
export function openPaywall(lockedAction?: GatedAction): void {
  const feature = lockedAction?.type === 'openTool' ? lockedAction.toolId : lockedAction?.type;
  // Unlike `push`, `navigate` opens one Paywall on a double tap.
  router.navigate({ pathname: '/paywall', params: { feature } });
}
