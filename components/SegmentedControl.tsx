import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { memoizeControl } from './memoize-control';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shows a padlock. `onChange` is still called, so that it can open the paywall. */
  isLocked?: boolean;
}

interface Props<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentProps {
  label: string;
  isSelected: boolean;
  isLocked: boolean | undefined;
  isDense: boolean;
  onPress: () => void;
}

const Segment = memoizeControl(function Segment(props: SegmentProps): ReactElement {
  const { label, isSelected, isLocked, isDense, onPress } = props;
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${label}, needs Pro` : label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.segment, isDense && styles.denseSegment, isSelected && styles.selected]}>
        {isLocked && <Icon name="lock-closed" size={13} tone={tone} />}
        <Text
          variant="control"
          tone={tone}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isLocked={option.isLocked}
          isDense={options.length > 3}
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, accent }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minWidth: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  denseSegment: { paddingHorizontal: SPACING.xs },
  selected: { backgroundColor: accent },
  label: { flexShrink: 1 },
}));
