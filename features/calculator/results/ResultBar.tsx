import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { useAnnouncement } from '@/components/use-announcement';
import { RADII, SPACING } from '@/constants/theme';

import type { Outcome } from '../build-outcome';

function getHeadline(outcome: Outcome<unknown, unknown>): string {
  switch (outcome.status) {
    case 'solved':
      return outcome.report.headline;
    case 'invalid':
      return outcome.partialHeadline ?? (outcome.isFieldError ? 'No result yet' : outcome.title);
    case 'locked':
      return 'This needs Pro';
  }
}

/** The headline alone, shown above the keypad. */
export function ResultBar({ outcome }: { outcome: Outcome<unknown, unknown> }): ReactElement {
  const hasWarning =
    outcome.status === 'solved' && outcome.report.notices.some(({ tone }) => tone === 'warning');
  const headline = getHeadline(outcome);
  useAnnouncement(headline);
  return (
    <GradientCard style={styles.bar}>
      <Text
        variant="value"
        tone="onGradient"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.headline}
      >
        {headline}
      </Text>
      {hasWarning && <Icon name="warning" size={20} tone="onGradient" />}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md + 2,
    gap: SPACING.sm,
  },
  headline: { flex: 1 },
});
