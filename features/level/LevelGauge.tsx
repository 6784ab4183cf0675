import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactText, Text } from '@/components/Text';
import { useTabletScale } from '@/components/use-tablet-scale';
import { SPACING } from '@/constants/theme';
import type { DisplayedReading } from '@/lib/level/describe-reading';
import type { Pose } from '@/lib/level/tilt';

import { AngleReadout } from './AngleReadout';
import { RotatedPanel } from './RotatedPanel';
import { SlopeStats } from './SlopeStats';
import type { BubbleOffset } from './use-level';
import { Vial } from './Vial';

/** The app stays in portrait, so the gauge turns itself to face the user. */
const ROTATION_DEGREES: Record<Pose, number> = { flat: 0, bottom: 0, left: 90, top: 180, right: -90 };

interface Props {
  reading: DisplayedReading;
  bubbleOffset: BubbleOffset;
  isHeld: boolean;
  isCalibrated: boolean;
}

/** The vial and its figures. It does not scroll: the vial takes the space that the figures leave. */
export function LevelGauge({ reading, bubbleOffset, isHeld, isCalibrated }: Props): ReactElement {
  const scale = useTabletScale();
  const gap = SPACING.md * scale;
  const isSideways = reading.pose === 'left' || reading.pose === 'right';
  return (
    <RotatedPanel rotationDegrees={ROTATION_DEGREES[reading.pose]}>
      <CompactText>
        <View style={[styles.gauge, { gap }]}>
          <Vial reading={reading} bubbleOffset={bubbleOffset} />
          <View style={[isSideways && styles.row, { gap }]}>
            <AngleReadout reading={reading} isHeld={isHeld} isBesideStats={isSideways} />
            <View style={[isSideways && styles.fill, { gap }]}>
              <SlopeStats slopeDegrees={reading.slopeDegrees} />
              <Text variant="caption" tone="muted" align="center" scale={scale}>
                {isCalibrated ? 'Calibrated on this side.' : 'Calibrate this side before you rely on it.'}
              </Text>
            </View>
          </View>
        </View>
      </CompactText>
    </RotatedPanel>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
});
