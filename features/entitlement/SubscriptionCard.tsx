import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/features/services/services-context';
import { useOpenWebPage } from '@/features/services/use-open-web-page';
import { STORES } from '@/lib/billing/billing-store';
import { describeEntitlement, type EntitlementDescription } from '@/lib/entitlement/describe-entitlement';
import { hasSubscription } from '@/lib/entitlement/entitlement';

import { refreshEntitlement, useEntitlementStore } from './entitlement-store';
import { openPaywall } from './open-paywall';
import { useBilling } from './use-billing';

const UNKNOWN_PLAN: EntitlementDescription = {
  title: 'Plan not checked yet',
  detail: 'Your plan shows here once this phone reaches Storypole.',
  hasPaymentProblem: false,
};

/** The account's plan, and the way to buy or manage it. */
export function SubscriptionCard(): ReactElement {
  const { billingStore } = useServices();
  const billing = useBilling();
  const openWebPage = useOpenWebPage();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const { title, detail, hasPaymentProblem } = entitlement
    ? describeEntitlement(entitlement, new Date())
    : UNKNOWN_PLAN;

  async function manageSubscription(): Promise<void> {
    await openWebPage(STORES[entitlement?.store ?? billingStore.name].subscriptionsUrl);
    // Closing the in-app browser on iOS raises no foreground event.
    await refreshEntitlement(billing);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={hasPaymentProblem ? 'warning' : 'ribbon-outline'}
        tone={hasPaymentProblem ? 'warning' : undefined}
        title={title}
        subtitle={detail}
      />
      {entitlement && hasSubscription(entitlement) ? (
        <Button
          label={hasPaymentProblem ? 'Update payment' : 'Manage subscription'}
          variant={hasPaymentProblem ? 'primary' : 'secondary'}
          icon="open-outline"
          onPress={manageSubscription}
        />
      ) : (
        <Button
          label={entitlement?.isTrialAvailable ? 'Try Pro free' : 'See Pro plans'}
          variant={entitlement?.tier === 'trial' ? 'tinted' : 'primary'}
          onPress={openPaywall}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 0 } });
