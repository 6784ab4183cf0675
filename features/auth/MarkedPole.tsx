import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/components/theme';

const WIDTH = 280;
const HEIGHT = 36;
const TICK_SPACING = 10;
const TICKS_PER_MARK = 7;

const TICK_INDEXES = Array.from({ length: WIDTH / TICK_SPACING - 1 }, (_, index) => index + 1);
const TICKS_PATH = TICK_INDEXES.map(
  (index) => `M${index * TICK_SPACING} 12v${index % TICKS_PER_MARK === 0 ? 22 : 6}`,
).join('');
const MARKS_PATH = TICK_INDEXES.filter((index) => index % TICKS_PER_MARK === 0)
  .map((index) => `M${index * TICK_SPACING - 5} 2l5 7 5-7`)
  .join('');

/** Decoration: the app's namesake, a length of timber with set-out marks. */
export function MarkedPole(): ReactElement {
  const { colors, accent } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={1}
          y={12}
          width={WIDTH - 2}
          height={22}
          rx={3}
          fill={colors.timber}
          stroke={colors.timberEdge}
        />
        <Path d={TICKS_PATH} stroke={colors.timberEdge} />
        <Path
          d={MARKS_PATH}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
