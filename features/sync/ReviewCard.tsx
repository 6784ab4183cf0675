import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { applyOpacity } from '@/components/theme';
import { useToneColor } from '@/components/tone';
import { SPACING } from '@/constants/theme';

interface Props {
  tone: 'warning' | 'error';
  status: string;
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Buttons with `REVIEW_STYLES.action`. */
  actions: ReactNode;
}

/** Something that sync left for the user to decide. */
export function ReviewCard({ tone, status, title, subtitle, children, actions }: Props): ReactElement {
  const borderColor = applyOpacity(useToneColor(tone), 0.5);
  return (
    <Card style={{ borderColor }}>
      <View style={REVIEW_STYLES.header}>
        <Notice tone={tone} message={status} />
        <Text variant="heading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
      <View style={REVIEW_STYLES.actions}>{actions}</View>
    </Card>
  );
}

export const REVIEW_STYLES = StyleSheet.create({
  header: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
