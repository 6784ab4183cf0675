import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { useTabletScale } from '@/components/use-tablet-scale';
import type { DisplayedReading } from '@/lib/level/describe-reading';

const FONT_FRACTION_OF_SHORTER_SIDE = 0.22;
/** Fits the widest angle, so that the stats beside it do not move as the digits change. */
const WIDTH_EMS = 2.7;

interface Props {
  reading: DisplayedReading;
  isHeld: boolean;
  isBesideStats: boolean;
}

/** The angle, and the high side under it. */
export function AngleReadout({ reading, isHeld, isBesideStats }: Props): ReactElement {
  const { pose, slopeDegrees, isLevel, directionText } = reading;
  const scale = useTabletScale();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.round(Math.min(width, height) * FONT_FRACTION_OF_SHORTER_SIDE);
  const poseText = pose === 'flat' ? 'Lying flat' : 'On edge';
  return (
    <View accessible style={isBesideStats && { width: fontSize * WIDTH_EMS }}>
      <Text
        variant="display"
        tone={isLevel ? 'accent' : 'default'}
        align="center"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15, letterSpacing: fontSize * -0.02 }}
      >
        {`${slopeDegrees.toFixed(1)}°`}
      </Text>
      {/* A second line would resize the vial each time the high side changes. */}
      <Text
        variant="label"
        tone={isHeld ? 'warning' : 'muted'}
        align="center"
        scale={scale}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {`${isHeld ? 'Held' : poseText} · ${directionText}`}
      </Text>
    </View>
  );
}
