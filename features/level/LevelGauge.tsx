import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { DisplayedReading } from '@/lib/level/describe-reading';
import type { Pose } from '@/lib/level/tilt';

import { Bullseye } from './Bullseye';
import { Tube } from './Tube';
import type { BubbleOffset } from './use-level';

/** The app stays in portrait, so the gauge turns itself to face the user. */
const ROTATIONS: Record<Pose, string> = {
  flat: '0deg',
  bottom: '0deg',
  left: '90deg',
  top: '180deg',
  right: '-90deg',
};
/** The header, the stats, the calibration line and the footer. */
const RESERVED_HEIGHT = 290;
const MAX_HEIGHT = 720;
/** The dial's and the figures' shares of the gauge's height. */
const DIAL_SHARE = 0.68;
const FONT_SHARE = 0.18;

interface Props {
  reading: DisplayedReading;
  bubbleOffset: BubbleOffset;
  isHeld: boolean;
}

/** The vial, the angle and the high side. */
export function LevelGauge({ reading, bubbleOffset, isHeld }: Props): ReactElement {
  const { pose, slopeDegrees, isLevel, directionText } = reading;
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = Math.min(MAX_HEIGHT, windowSize.height - insets.top - insets.bottom - RESERVED_HEIGHT);
  const squareSize = Math.min(height, windowSize.width - 2 * SPACING.lg);
  const fontSize = Math.round(height * FONT_SHARE);
  const vialProps = { bubbleOffset, isLevel };
  const poseText = pose === 'flat' ? 'Lying flat' : 'On edge';
  return (
    <View
      style={[
        styles.gauge,
        { width: squareSize, minHeight: height, transform: [{ rotate: ROTATIONS[pose] }] },
      ]}
    >
      {pose === 'flat' ? (
        <Bullseye {...vialProps} size={Math.min(squareSize, height * DIAL_SHARE)} />
      ) : (
        <Tube {...vialProps} size={squareSize} />
      )}
      <View accessible>
        <Text
          variant="display"
          tone={isLevel ? 'accent' : 'default'}
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.15, letterSpacing: fontSize * -0.02 }}
        >
          {`${slopeDegrees.toFixed(1)}°`}
        </Text>
        <Text
          variant="label"
          tone={isHeld ? 'warning' : 'muted'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {`${isHeld ? 'Held' : poseText} · ${directionText}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', justifyContent: 'center', gap: SPACING.md },
});
