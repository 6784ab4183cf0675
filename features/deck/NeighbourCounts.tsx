import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { CalculatorPartProps } from '@/features/calculator/calculator-props';
import { useUnits } from '@/features/preferences/use-units';
import type { DeckValue } from '@/lib/calculators/deck';
import type { DeckInputs } from '@/lib/calculators/models/deck';
import { formatLength } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';

import { setBoardCount } from './deck-mode';

/** One board fewer and one more, each with its gap. A tap takes that count. */
export function NeighbourCounts(props: CalculatorPartProps<DeckInputs, DeckValue>): ReactElement | null {
  const { inputs, setInputs, value, isReadOnly } = props;
  const styles = useStyles();
  const units = useUnits();
  const isTextLarge = useIsTextLarge();
  if (isReadOnly || !value || value.neighbours.length === 0) return null;
  return (
    <View style={[styles.options, !isTextLarge && styles.row]}>
      {value.neighbours.map(({ boardCount, gapMm }) => {
        const isFewer = boardCount < value.boardCount;
        const boards = formatCount(boardCount, 'board');
        const gap = `${formatLength(gapMm, { ...units, precision: 'fine' })} gap`;
        return (
          <Touchable
            key={isFewer ? 'fewer' : 'more'}
            aria-label={`Use ${boards}, ${gap}`}
            onPress={() => {
              playSelectionHaptic();
              setInputs(setBoardCount(inputs, boardCount));
            }}
            style={[styles.option, !isTextLarge && styles.rowOption]}
          >
            <Icon name={isFewer ? 'remove-circle-outline' : 'add-circle-outline'} size={20} tone="accent" />
            <View style={styles.text}>
              <Text variant="control">{boards}</Text>
              <Text variant="caption" tone="muted">
                {gap}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  rowOption: { flex: 1 },
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  text: { flex: 1 },
}));
