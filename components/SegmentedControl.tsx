import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';
import { useStableCallback } from './use-stable-callback';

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
  index: number;
  isSelected: boolean;
  isLocked: boolean | undefined;
  isDense: boolean;
  onSelect: (index: number) => void;
}

const Segment = memo(function Segment(props: SegmentProps): ReactElement {
  const { label, index, isSelected, isLocked, isDense, onSelect } = props;
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${label}, needs Pro` : label}
      onPress={() => onSelect(index)}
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
  const selectOption = useStableCallback((index: number) => {
    const option = options[index];
    playSelectionHaptic();
    if (option) onChange(option.value);
  });
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, index) => (
        <Segment
          key={option.value}
          label={option.label}
          index={index}
          isSelected={option.value === value}
          isLocked={option.isLocked}
          isDense={options.length > 3}
          onSelect={selectOption}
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
