import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';

import { RemoveItemButton } from './RemoveItemButton';

interface Props {
  title: string;
  /** A result of this item, such as its volume. */
  value?: string;
  /** Absent when the list may not get shorter. */
  onRemove?: () => void;
  children: ReactNode;
}

/** The fields of one item in a list of inputs, such as a slab or an opening. */
export function ItemCard({ title, value, onRemove, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="value" tone="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {value}
          </Text>
        )}
        {onRemove && <RemoveItemButton itemName={title} onRemove={onRemove} style={styles.removeButton} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
  removeButton: { marginRight: -SPACING.md },
});
