import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { PaidPlan, PlanPrices } from '@/lib/billing/plans';
import { TRIAL_DAY_COUNT } from '@/lib/entitlement/entitlement';

import { PLAN_TEXT } from './paywall-text';
import type { Checkout } from './use-checkout';
import { WaitingRow } from './WaitingRow';

interface Props {
  checkout: Checkout;
  plan: PaidPlan;
  /** Undefined until the store gives its prices. */
  prices: PlanPrices | undefined;
  isTrialAvailable: boolean;
}

export function CheckoutActions({ checkout, plan, prices, isTrialAvailable }: Props): ReactElement {
  const { waitingMessage, notice, hasUnconfirmedPurchase, submitRequest, cancelRequest } = checkout;
  if (waitingMessage !== undefined) {
    return (
      <View style={styles.actions}>
        <WaitingRow message={waitingMessage} onCancel={cancelRequest} />
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      {notice && <Notice {...notice} />}
      {isTrialAvailable && !hasUnconfirmedPurchase && (
        <>
          {!notice && (
            <Text variant="caption" tone="muted" align="center">
              The trial needs no card and won’t renew.
            </Text>
          )}
          <Button
            label={`Start ${TRIAL_DAY_COUNT}-day free trial`}
            onPress={() => submitRequest({ type: 'trial' })}
          />
        </>
      )}
      <Button
        label={
          prices ? `Subscribe for ${prices[plan].displayPrice} a ${PLAN_TEXT[plan].period}` : 'Subscribe'
        }
        variant={isTrialAvailable ? 'secondary' : 'primary'}
        isDisabled={!prices || hasUnconfirmedPurchase}
        onPress={() => submitRequest({ type: 'purchase', plan })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, gap: SPACING.sm } });
