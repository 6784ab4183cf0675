import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { useTabletScale } from '@/components/use-tablet-scale';
import { RADII, SPACING } from '@/constants/theme';

interface Props {
  name: string;
  price: string;
  detail: string;
  badge?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  name,
  price,
  detail,
  badge,
  isSelected,
  isDisabled,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const scale = useTabletScale();
  const spacing = {
    gap: SPACING.md * scale,
    paddingHorizontal: SPACING.lg * scale,
    paddingVertical: 10 * scale,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, price, detail, badge].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.option, spacing, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26 * scale}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="heading" scale={scale}>
            {name}
          </Text>
          {badge !== undefined && <Badge label={badge} tone="success" />}
          <Text variant="title" scale={scale} style={isTextLarge ? styles.stackedPrice : styles.price}>
            {price}
          </Text>
        </View>
        <Text variant="caption" scale={scale} tone="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, accent }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: accent },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  price: { flexGrow: 1, textAlign: 'right' },
  stackedPrice: { width: '100%' },
}));
