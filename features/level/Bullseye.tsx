import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { applyOpacity, useTheme } from '@/components/theme';
import { BUBBLE_COLOR } from '@/constants/instrument-colors';

import { Bubble } from './Bubble';
import type { BubbleOffset } from './use-level';

// The dial is drawn on a grid from −100 to 100.
const VIEW_BOX = '-100 -100 200 200';
const DISH_RADIUS = 85;
const TARGET_RADIUS = 23;
const BUBBLE_RADIUS = 20;

function traceTicks(tickCount: number, innerRadius: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const radians = (index / tickCount) * 2 * Math.PI;
    const getPoint = (radius: number): string =>
      `${radius * Math.cos(radians)} ${radius * Math.sin(radians)}`;
    return `M${getPoint(innerRadius)}L${getPoint(99)}`;
  }).join('');
}

const MINOR_TICKS = traceTicks(72, 95);
const MAJOR_TICKS = traceTicks(8, 90);

export interface VialProps {
  size: number;
  bubbleOffset: BubbleOffset;
  isLevel: boolean;
}

/** The round vial of a phone that lies flat. */
export function Bullseye({ size, bubbleOffset, isLevel }: VialProps): ReactElement {
  const { colors, accent } = useTheme();
  const scale = size / 200;
  const bubbleSize = 2 * BUBBLE_RADIUS * scale;
  return (
    <View accessible role="img" aria-label="Bullseye level" style={styles.dial}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path d={MINOR_TICKS} stroke={colors.borderStrong} strokeWidth={1} />
        <Path d={MAJOR_TICKS} stroke={isLevel ? accent : colors.textMuted} strokeWidth={1.5} />
        <Circle r={DISH_RADIUS} fill={colors.card} stroke={colors.borderStrong} strokeWidth={0.7} />
        <Circle r={54} fill="none" stroke={colors.borderStrong} strokeWidth={0.7} />
        <Path
          d={`M${-DISH_RADIUS} 0H${DISH_RADIUS}M0 ${-DISH_RADIUS}V${DISH_RADIUS}`}
          stroke={colors.borderStrong}
          strokeWidth={0.7}
        />
        {isLevel && (
          <Circle r={DISH_RADIUS} fill={applyOpacity(BUBBLE_COLOR, 0.3)} stroke={accent} strokeWidth={2.5} />
        )}
      </Svg>
      <Bubble
        offset={bubbleOffset}
        width={bubbleSize}
        height={bubbleSize}
        travel={(DISH_RADIUS - BUBBLE_RADIUS) * scale}
      />
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={styles.overlay}>
        <Circle r={TARGET_RADIUS} fill="none" stroke={colors.text} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
});
