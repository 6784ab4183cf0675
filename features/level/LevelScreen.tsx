import { useEffect, useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { AccentContext } from '@/components/theme';
import { TOOLS } from '@/constants/tools';
import { useServices } from '@/features/services/services-context';
import { useForegroundEffect } from '@/features/services/use-foreground-effect';
import type { MotionAccess } from '@/lib/services/measuring-services';

import { LevelUnavailable } from './LevelUnavailable';
import { LevelView } from './LevelView';
import { useCalibration } from './use-calibration';

/** Checks for the sensor, and again on return from the phone's settings. */
function LevelLoader(): ReactElement {
  const { motion } = useServices();
  const [calibration, saveCalibration] = useCalibration();
  const [access, setAccess] = useState<MotionAccess>();

  function requestAccess(): void {
    motion.requestAccess().then(setAccess, () => setAccess('unavailable'));
  }
  useEffect(requestAccess, [motion]);
  useForegroundEffect(requestAccess);

  if (!access || !calibration) return <Screen title={TOOLS.level.name}>{null}</Screen>;
  if (access !== 'granted') return <LevelUnavailable reason={access} />;
  return <LevelView calibration={calibration} onChangeCalibration={saveCalibration} />;
}

export function LevelScreen(): ReactElement {
  return (
    <AccentContext value={TOOLS.level.accent}>
      <LevelLoader />
    </AccentContext>
  );
}
