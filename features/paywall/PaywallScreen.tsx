import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntitlementStore } from '@/features/entitlement/entitlement-store';
import { describeEntitlement } from '@/lib/entitlement/describe-entitlement';
import { hasSubscription } from '@/lib/entitlement/entitlement';

import { CurrentSubscription } from './CurrentSubscription';
import { getHeadline } from './paywall-text';
import { PlanOffer } from './PlanOffer';
import { useCheckout } from './use-checkout';

export function PaywallScreen(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  // Owned here, because a purchase replaces PlanOffer before its success callback runs.
  const checkout = useCheckout();

  if (entitlement && hasSubscription(entitlement)) {
    return <CurrentSubscription isPaused={entitlement.tier === 'free'} />;
  }
  const headline =
    entitlement?.tier === 'trial'
      ? { title: 'Keep Pro after your trial', subtitle: describeEntitlement(entitlement, new Date()).detail }
      : getHeadline(feature);
  return (
    <PlanOffer
      headline={headline}
      isTrialAvailable={entitlement?.isTrialAvailable ?? false}
      checkout={checkout}
    />
  );
}
