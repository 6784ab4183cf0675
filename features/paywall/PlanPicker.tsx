import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  formatPricePerMonth,
  getYearlySavingPercent,
  type PaidPlan,
  type PlanPrices,
} from '@/lib/billing/plans';

import { PLAN_TEXT } from './paywall-text';
import { PlanOption } from './PlanOption';

interface Props {
  prices: PlanPrices;
  selectedPlan: PaidPlan;
  isDisabled: boolean;
  onSelect: (plan: PaidPlan) => void;
}

export function PlanPicker({ prices, selectedPlan, isDisabled, onSelect }: Props): ReactElement {
  const savingPercent = getYearlySavingPercent(prices);
  const options: { plan: PaidPlan; detail: string; badge?: string }[] = [
    {
      plan: 'yearly',
      detail: `${formatPricePerMonth(prices.yearly)} a month, billed yearly`,
      badge: savingPercent > 0 ? `Save ${savingPercent}%` : undefined,
    },
    { plan: 'monthly', detail: 'Billed monthly' },
  ];
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.picker}>
      {options.map(({ plan, detail, badge }) => (
        <PlanOption
          key={plan}
          name={PLAN_TEXT[plan].name}
          price={prices[plan].displayPrice}
          detail={detail}
          badge={badge}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.sm } });
