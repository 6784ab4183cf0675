import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { useTabletScale } from '@/components/use-tablet-scale';
import { SPACING } from '@/constants/theme';
import { TOOLS } from '@/constants/tools';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import { useKeepAwake } from '@/features/services/use-keep-awake';
import type { Calibration } from '@/lib/level/calibration';

import { CalibrationSheet } from './CalibrationSheet';
import { LevelGauge } from './LevelGauge';
import { LevelUnavailable } from './LevelUnavailable';
import { useLevel } from './use-level';

interface Props {
  calibration: Calibration;
  onChangeCalibration: (calibration: Calibration) => void;
}

/** The level of a phone whose sensor is available. */
export function LevelView({ calibration, onChangeCalibration }: Props): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const [isCalibrating, setIsCalibrating] = useState(false);
  const padding = SPACING.md * useTabletScale();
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
        <LoadingState message="Starting the level…" />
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
      <View
        style={[SCREEN_STYLES.content, SCREEN_STYLES.fill, { paddingTop: padding, paddingBottom: padding }]}
      >
        <LevelGauge
          reading={reading}
          bubbleOffset={bubbleOffset}
          isHeld={isHeld}
          isCalibrated={reading.pose in calibration}
        />
      </View>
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
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
