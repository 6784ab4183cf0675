import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { navigateBack } from '@/components/navigate-back';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useBilling } from '@/features/entitlement/use-billing';
import { getBillingErrorCode } from '@/lib/billing/billing-error';
import type { PaidPlan } from '@/lib/billing/plans';

import { BenefitList } from './BenefitList';
import { CheckoutActions } from './CheckoutActions';
import { ERROR_NOTICES, type Headline } from './paywall-text';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { RenewalTerms } from './RenewalTerms';
import type { Checkout } from './use-checkout';
import { WaitingRow } from './WaitingRow';

interface Props {
  headline: Headline;
  isTrialAvailable: boolean;
  checkout: Checkout;
}

/** The Paywall of an account without a subscription. */
export function PlanOffer({ headline, isTrialAvailable, checkout }: Props): ReactElement {
  const billing = useBilling();
  const [plan, setPlan] = useState<PaidPlan>('yearly');
  // Each Paywall has its own query: prices change with the store account, and a store call can hang.
  const queryId = useId();
  const {
    data: prices,
    error,
    refetch,
  } = useQuery({
    queryKey: ['plan-prices', queryId],
    queryFn: () => billing.getPlans(),
  });
  const isWaiting = checkout.waitingMessage !== undefined;
  const pricesNotice = error ? ERROR_NOTICES[getBillingErrorCode(error)] : undefined;

  return (
    <Screen
      navigation="close"
      headerAction={
        <Button
          label="Restore"
          variant="plain"
          isDisabled={isWaiting}
          onPress={() => checkout.submitRequest({ type: 'restore' })}
          style={styles.restore}
        />
      }
      footer={
        <CheckoutActions
          checkout={checkout}
          plan={plan}
          prices={prices}
          isTrialAvailable={isTrialAvailable}
        />
      }
    >
      <ScreenScrollView>
        <PaywallHero {...headline} />
        {prices && (
          <PlanPicker prices={prices} selectedPlan={plan} isDisabled={isWaiting} onSelect={setPlan} />
        )}
        {!prices && !error && (
          <Card>
            <WaitingRow message="Loading prices…" onCancel={navigateBack} />
          </Card>
        )}
        {!prices && error && (
          <Card>
            {pricesNotice && <Notice {...pricesNotice} />}
            <Button label="Try again" variant="tinted" icon="refresh" onPress={refetch} />
          </Card>
        )}
        <BenefitList />
        <RenewalTerms />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ restore: { paddingRight: 0 } });
