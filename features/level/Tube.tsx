import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { applyOpacity, useTheme } from '@/components/theme';
import { BUBBLE_COLOR } from '@/constants/instrument-colors';

import { Bubble } from './Bubble';
import type { VialProps } from './Bullseye';

// The tube is drawn on a grid 200 wide and 80 high, centred on the origin.
const VIEW_BOX = '-100 -40 200 80';
export const TUBE_ASPECT_RATIO = 200 / 80;
const VIAL = { x: -98, y: -24, width: 196, height: 48, rx: 24 };
const BUBBLE_WIDTH = 46;
const BUBBLE_HEIGHT = 36;
const TRAVEL = 70;
const TARGET_LINES = 'M-26 -24v48M26 -24v48';

function traceTicks(tickCount: number, length: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const x = -80 + (160 * index) / (tickCount - 1);
    return `M${x} -30v${-length}M${x} 30v${length}`;
  }).join('');
}

const MINOR_TICKS = traceTicks(21, 4);
const MAJOR_TICKS = traceTicks(5, 9);

/** The straight vial of a phone that stands on an edge. `size` is its length. */
export function Tube({ size, bubbleOffset, isLevel }: VialProps): ReactElement {
  const { colors, accent } = useTheme();
  const scale = size / 200;
  const height = size / TUBE_ASPECT_RATIO;
  return (
    <View accessible role="img" aria-label="Tube level" style={styles.tube}>
      <Svg width={size} height={height} viewBox={VIEW_BOX}>
        <Path d={MINOR_TICKS} stroke={colors.borderStrong} strokeWidth={1} />
        <Path d={MAJOR_TICKS} stroke={isLevel ? accent : colors.textMuted} strokeWidth={1.3} />
        <Rect {...VIAL} fill={colors.card} stroke={colors.borderStrong} strokeWidth={0.7} />
        {isLevel && (
          <Rect {...VIAL} fill={applyOpacity(BUBBLE_COLOR, 0.3)} stroke={accent} strokeWidth={2.2} />
        )}
      </Svg>
      <Bubble
        offset={bubbleOffset}
        width={BUBBLE_WIDTH * scale}
        height={BUBBLE_HEIGHT * scale}
        travel={TRAVEL * scale}
      />
      <Svg width={size} height={height} viewBox={VIEW_BOX} style={styles.overlay}>
        <Path d={TARGET_LINES} stroke={colors.text} strokeWidth={1.3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tube: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
});
