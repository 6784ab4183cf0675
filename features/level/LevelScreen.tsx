import { useEffect, useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { AccentContext } from '@/components/theme';
import { TOOLS } from '@/constants/tools';
import { useServices } from '@/features/services/services-context';

import { LevelUnavailable } from './LevelUnavailable';
import { LevelView } from './LevelView';
import { useCalibration } from './use-calibration';

/** Checks for the sensor and loads the calibration. */
function LevelLoader(): ReactElement {
  const { motion } = useServices();
  const [calibration, saveCalibration] = useCalibration();
  const [isAvailable, setIsAvailable] = useState<boolean>();

  useEffect(() => {
    motion.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [motion]);

  if (isAvailable === undefined || !calibration) return <Screen title={TOOLS.level.name}>{null}</Screen>;
  if (!isAvailable) return <LevelUnavailable reason="unavailable" />;
  return <LevelView calibration={calibration} onChangeCalibration={saveCalibration} />;
}

export function LevelScreen(): ReactElement {
  return (
    <AccentContext value={TOOLS.level.accent}>
      <LevelLoader />
    </AccentContext>
  );
}
