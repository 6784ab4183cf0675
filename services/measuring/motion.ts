import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { convertAcceleration } from '@/lib/level/motion-sample';
import type { MotionService } from '@/lib/services/measuring-services';

/** Android 12 and later deliver 5 Hz regardless, unless app.json declares HIGH_SAMPLING_RATE_SENSORS. */
const UPDATE_INTERVAL_MS = 16;

export function createMotionService(): MotionService {
  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribe(listener) {
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = Accelerometer.addListener((measurement) =>
        listener(convertAcceleration(measurement, Platform.OS)),
      );
      return () => subscription.remove();
    },
  };
}
