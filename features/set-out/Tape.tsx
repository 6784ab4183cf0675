import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';

import { createStylesHook } from '@/components/theme';
import { useTabletScale } from '@/components/use-tablet-scale';
import { TAPE_COLORS } from '@/constants/instrument-colors';
import { FONTS, RADII } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';

import { layoutTape, TAPE_FONT_SIZE } from './tape-layout';

const HEIGHT = 94;
const BLADE_TOP = 20;
const BLADE_HEIGHT = 62;
const HOOK_WIDTH = 5;

/** A short length of tape measure, with a pointer on the mark. */
export function Tape({ positionMm, width }: { positionMm: number; width: number }): ReactElement {
  const styles = useStyles();
  const scale = useTabletScale();
  const viewBoxWidth = width / scale;
  const { startX, ticks, labels } = layoutTape(positionMm, useUnits(), viewBoxWidth);
  const centerX = viewBoxWidth / 2;
  const tickPath = ticks
    .map(({ x, heightFraction }) => `M${x} ${BLADE_TOP}v${heightFraction * BLADE_HEIGHT}`)
    .join('');
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={HEIGHT * scale} viewBox={`0 0 ${viewBoxWidth} ${HEIGHT}`}>
        <Rect x={startX} y={BLADE_TOP} width={viewBoxWidth} height={BLADE_HEIGHT} fill={TAPE_COLORS.blade} />
        {startX > 0 && (
          <Rect
            x={startX - HOOK_WIDTH}
            y={BLADE_TOP}
            width={HOOK_WIDTH}
            height={BLADE_HEIGHT + 8}
            rx={1.5}
            fill={TAPE_COLORS.hook}
          />
        )}
        <Path d={tickPath} stroke={TAPE_COLORS.ink} strokeWidth={1.4} />
        {labels.map(({ x, text }) => (
          <SvgText
            key={text}
            x={x}
            y={BLADE_TOP + BLADE_HEIGHT - 9}
            fill={TAPE_COLORS.ink}
            fontFamily={FONTS.bold}
            fontSize={TAPE_FONT_SIZE}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
        <Path d={`M${centerX - 9} 4h18l-7.5 12v40h-3v-40z`} fill={TAPE_COLORS.pointer} />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
