import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity, createStylesHook } from '@/components/theme';
import { BUBBLE_COLOR } from '@/constants/instrument-colors';
import { COLOR_ON_GRADIENT, RADII } from '@/constants/theme';

import type { BubbleOffset } from './use-level';

interface Props {
  offset: BubbleOffset;
  width: number;
  height: number;
  /** The distance in points that an offset of 1 stands for. */
  travel: number;
}

/** Rests at the centre of a parent that centres its children. */
export function Bubble({ offset, width, height, travel }: Props): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return { transform: [{ translateX: x * travel }, { translateY: y * travel }] };
  });
  return (
    <Animated.View style={[styles.bubble, { width, height }, positionStyle]}>
      <View style={[styles.highlight, { width: width * 0.24, height: height * 0.24 }]} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  bubble: {
    position: 'absolute',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: accent,
    backgroundColor: BUBBLE_COLOR,
  },
  highlight: {
    top: '18%',
    left: '20%',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(COLOR_ON_GRADIENT, 0.65),
  },
}));
