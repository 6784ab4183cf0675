import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { expo as appConfig } from '@/app.json';

import { createMotionService } from './motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

it('points up out of a phone that lies screen up', () => {
  const listener = jest.fn();
  createMotionService().subscribe(listener);

  // Both native modules pass the system's values on in g, without changing their sign.
  Accelerometer.addListener.mock.calls[0][0]({
    x: 0,
    y: 0,
    z: Platform.OS === 'ios' ? -1 : 1,
    timestamp: 12.5,
  });

  expect(listener.mock.calls[0][0]).toMatchObject({ up: { z: 1 }, timeSeconds: 12.5 });
});

it('reports a device without an accelerometer', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(false);

  expect(await createMotionService().isAvailable()).toBe(false);
});

it('declares the permission without which Android 12 samples at 5 Hz', () => {
  expect(appConfig.android.permissions).toContain('android.permission.HIGH_SAMPLING_RATE_SENSORS');
});
