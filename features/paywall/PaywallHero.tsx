import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { CompactText, Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';

import type { Headline } from './paywall-text';

export function PaywallHero({ title, subtitle }: Headline): ReactElement {
  return (
    <GradientCard style={styles.card}>
      <CompactText>
        <Text variant="label" tone="onGradient">
          Storypole Pro
        </Text>
        <Text variant="display" tone="onGradient" role="heading">
          {title}
        </Text>
        <Text tone="onGradient">{subtitle}</Text>
      </CompactText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg + SPACING.xs, borderRadius: RADII.xl },
});
