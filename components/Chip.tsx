import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoize-control';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Several chips of the row can be selected at once. */
  isMultiSelect?: boolean;
  icon?: IconName;
}

export const Chip = memoizeControl(function Chip({
  label,
  onPress,
  isSelected,
  isMultiSelect = false,
  icon,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'secondary';
  const selectionRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="control" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

/** Lays chips out in lines that wrap. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, accent }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  selected: { borderColor: accent, backgroundColor: accent },
  label: { flexShrink: 1 },
}));
