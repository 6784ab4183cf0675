import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { CompactText, Text } from '@/components/Text';
import { useTabletScale } from '@/components/use-tablet-scale';
import { RADII, SPACING } from '@/constants/theme';

import type { Headline } from './paywall-text';

export function PaywallHero({ title, subtitle }: Headline): ReactElement {
  const scale = useTabletScale();
  return (
    <GradientCard style={[styles.card, scale > 1 && styles.tabletCard]}>
      <CompactText>
        <Text variant="label" tone="onGradient" scale={scale}>
          Storypole Pro
        </Text>
        <Text variant="display" tone="onGradient" role="heading" scale={scale}>
          {title}
        </Text>
        <Text tone="onGradient" scale={scale}>
          {subtitle}
        </Text>
      </CompactText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg + SPACING.xs, borderRadius: RADII.xl },
  tabletCard: { minHeight: 260, justifyContent: 'center', paddingHorizontal: SPACING.xxl },
});
