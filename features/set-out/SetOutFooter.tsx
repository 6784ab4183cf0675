import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { playSelectionHaptic, playSuccessHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigate-back';
import { Text } from '@/components/Text';
import { createStylesHook } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useTabletScale } from '@/components/use-tablet-scale';
import { RADII, SPACING } from '@/constants/theme';

import { moveMarkIndex } from './set-out-store';

const BUTTON_FRACTION_OF_WINDOW_HEIGHT = 0.1;

function getNextAction(remainingCount: number): { label: string; onPress: () => void } {
  if (remainingCount === 0) return { label: 'Done', onPress: navigateBack };
  const isLast = remainingCount === 1;
  return {
    label: isLast ? 'Finish' : 'Next mark',
    onPress() {
      if (isLast) playSuccessHaptic();
      else playSelectionHaptic();
      moveMarkIndex(1);
    },
  };
}

/** Back and Next, large enough to hit without looking. */
export function SetOutFooter({
  markIndex,
  markCount,
}: {
  markIndex: number;
  markCount: number;
}): ReactElement {
  const styles = useStyles();
  const scale = useTabletScale();
  const height = Math.round(useWindowDimensions().height * BUTTON_FRACTION_OF_WINDOW_HEIGHT);
  const remainingCount = markCount - markIndex;
  const { label, onPress } = getNextAction(remainingCount);
  return (
    <>
      <IconButton
        icon="play-back"
        label="Back one mark"
        variant="secondary"
        isDisabled={markIndex === 0}
        onPress={() => moveMarkIndex(-1)}
        style={{ width: height, maxWidth: '25%', height }}
      />
      <Touchable aria-label={label} onPress={onPress} style={styles.nextButton}>
        <Text variant="title" tone="onAccent" scale={scale}>
          {label}
        </Text>
        <Icon name={remainingCount > 1 ? 'arrow-forward' : 'checkmark'} size={24 * scale} tone="onAccent" />
      </Touchable>
    </>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  nextButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: accent,
  },
}));
