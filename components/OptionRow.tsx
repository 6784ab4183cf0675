import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ProBadge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

/** One choice of a picker. */
export function OptionRow({ title, subtitle, isSelected, isLocked, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} style={styles.row}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={isSelected ? 'accent' : 'muted'}
      />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isLocked && <ProBadge />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
