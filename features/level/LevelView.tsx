import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import { useKeepAwake } from '@/features/services/use-keep-awake';
import type { Calibration } from '@/lib/level/calibration';

import { CalibrationSheet } from './CalibrationSheet';
import { LevelGauge } from './LevelGauge';
import { LevelUnavailable } from './LevelUnavailable';
import { SlopeStats } from './SlopeStats';
import { useLevel } from './use-level';

interface Props {
  calibration: Calibration;
  onChangeCalibration: (calibration: Calibration) => void;
}

/** The level of a phone whose sensor is available. */
export function LevelView({ calibration, onChangeCalibration }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const [isCalibrating, setIsCalibrating] = useState(false);
  const isScreenActive = useIsScreenActive();
  // It also pauses during calibration, whose readings its haptic would disturb.
  const { reading, bubbleOffset, hasTimedOut } = useLevel(
    calibration,
    isScreenActive && !isHeld && !isCalibrating,
  );
  useKeepAwake();

  if (hasTimedOut) return <LevelUnavailable reason="timeout" />;
  if (!reading) {
    return (
      <Screen title={TOOLS.level.name}>
        <LoadingState message="Starting the level" />
      </Screen>
    );
  }

  function openCalibration(): void {
    setIsHeld(false);
    setIsCalibrating(true);
  }

  return (
    <Screen
      title={TOOLS.level.name}
      footer={
        <>
          <Button
            label="Calibrate"
            icon="locate-outline"
            variant="secondary"
            onPress={openCalibration}
            style={styles.button}
          />
          <Button
            label={isHeld ? 'Release' : 'Hold'}
            icon={isHeld ? 'play' : 'pause'}
            onPress={() => setIsHeld(!isHeld)}
            style={styles.button}
          />
        </>
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LevelGauge reading={reading} bubbleOffset={bubbleOffset} isHeld={isHeld} />
        <SlopeStats slopeDegrees={reading.slopeDegrees} />
        <Text variant="caption" tone="muted" align="center">
          {calibration[reading.pose]
            ? 'Calibrated on this side.'
            : 'Calibrate this side before you rely on it.'}
        </Text>
      </ScreenScrollView>
      {isCalibrating && (
        <CalibrationSheet
          calibration={calibration}
          onChange={onChangeCalibration}
          onClose={() => setIsCalibrating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
