import { useEffect, useState } from 'react';

import { showError } from '@/components/flash';
import { readStoredJson, writeStoredJson } from '@/features/session/stored-json';
import { calibrationSchema, type Calibration } from '@/lib/level/calibration';

/** Not an account's key: the bias belongs to the phone. */
const CALIBRATION_KEY = 'levelCalibration';

/** The stored calibration, undefined while it loads, and the function that replaces it. */
export function useCalibration(): [Calibration | undefined, (calibration: Calibration) => void] {
  const [calibration, setCalibration] = useState<Calibration>();

  useEffect(() => {
    void readStoredJson(CALIBRATION_KEY, calibrationSchema)
      .catch(() => showError('The calibration could not be read. Calibrate again.'))
      .then((stored) => setCalibration(stored ?? {}));
  }, []);

  function saveCalibration(changed: Calibration): void {
    setCalibration(changed);
    writeStoredJson(CALIBRATION_KEY, changed).catch(() =>
      showError('This calibration will not be kept when you leave. The phone may be full.'),
    );
  }

  return [calibration, saveCalibration];
}
