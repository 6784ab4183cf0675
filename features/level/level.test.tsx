import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { playSuccessHaptic } from '@/components/haptics';
import { FIRST_SAMPLE_TIMEOUT_MS } from '@/lib/level/motion-sample';
import { createEdgeUp, createFlatUp, createTrace } from '@/test/measuring/motion-traces';
import { advanceTime, renderWithHardware } from '@/test/measuring/screen-actions';
import { launchApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

import { LevelGauge } from './LevelGauge';

jest.mock('@/components/haptics');
jest.mock('./LevelGauge', () => ({ LevelGauge: jest.fn(jest.requireActual('./LevelGauge').LevelGauge) }));

const URL = '/tools/level';

async function openLevel(overrides) {
  const app = await renderWithHardware({ url: URL, tier: 'free' }, overrides);
  let elapsedSeconds = 0;

  /** Holds the phone at `up` for two seconds. Each sample may cause its own render, as on a phone. */
  async function holdPhone(up) {
    for (const sample of createTrace([{ up, seconds: 2 }], { platform: Platform.OS, seed: elapsedSeconds })) {
      const timeSeconds = sample.timeSeconds + elapsedSeconds;
      await act(async () =>
        app.hardware.motionListeners.forEach((listener) => listener({ ...sample, timeSeconds })),
      );
    }
    elapsedSeconds += 2;
  }
  return { ...app, holdPhone };
}

/** Calibrates a phone with a 1° camera bump on a bench that slopes 2°. */
async function calibrateLevel({ holdPhone }) {
  await holdPhone(createFlatUp(1 + 2));
  await pressButton('Calibrate');
  await pressButton('Take first reading');
  await holdPhone(createFlatUp(1 + 2));
  await pressButton('Take second reading');
  await holdPhone(createFlatUp(1 - 2));
}

it('shows a bullseye and the slope when the phone lies flat', async () => {
  const { holdPhone } = await openLevel();

  await holdPhone(createFlatUp(1.2));

  expect(screen.getByLabelText('Bullseye level')).toBeOnTheScreen();
  for (const text of ['1.2°', 'Lying flat · High on the right', '2.1%', '1 : 48']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows a tube when the phone stands on an edge', async () => {
  const { holdPhone } = await openLevel();

  await holdPhone(createEdgeUp(90 - 3));

  expect(screen.getByLabelText('Tube level')).toBeOnTheScreen();
  expect(screen.getByText('On edge · High on the left')).toBeOnTheScreen();
});

it('does not render while the phone rests', async () => {
  const { holdPhone } = await openLevel();
  await holdPhone(createFlatUp(2));
  LevelGauge.mockClear();

  await holdPhone(createFlatUp(2));

  expect(LevelGauge).not.toHaveBeenCalled();
});

it('ticks once on reaching level', async () => {
  const { holdPhone } = await openLevel();
  await holdPhone(createFlatUp(2));
  playSuccessHaptic.mockClear();

  await holdPhone(createFlatUp(0));
  await holdPhone(createFlatUp(0));

  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

it('keeps the reading while held', async () => {
  const { holdPhone } = await openLevel();
  await holdPhone(createFlatUp(2));

  await pressButton('Hold');
  await holdPhone(createFlatUp(9));

  expect(screen.getByText('2.0°')).toBeOnTheScreen();
});

it('stops the sensor when another screen covers it', async () => {
  const { holdPhone, hardware } = await openLevel();
  await holdPhone(createFlatUp(2));

  await act(async () => router.push('/set-out'));

  expect(hardware.motionListeners.size).toBe(0);
});

it('applies a calibration after a restart', async () => {
  const app = await openLevel();
  await calibrateLevel(app);

  await launchApp(app, URL);
  await app.holdPhone(createFlatUp(1 + 2));

  expect(screen.getByText('2.0°')).toBeOnTheScreen();
});

it('asks to start again when the two readings are from different sides', async () => {
  const { holdPhone } = await openLevel();
  await holdPhone(createFlatUp(0));
  await pressButton('Calibrate');
  await pressButton('Take first reading');
  await holdPhone(createFlatUp(0));

  await pressButton('Take second reading');
  await holdPhone(createEdgeUp(0));

  expect(screen.getByText(/on a different side/)).toBeOnTheScreen();
});

it('resets the calibration', async () => {
  const app = await openLevel();
  await calibrateLevel(app);

  await pressButton('Calibrate');
  await pressButton('Reset calibration');
  await app.holdPhone(createFlatUp(1 + 2));

  expect(screen.getByText('3.0°')).toBeOnTheScreen();
});

it('shows an error when the phone has no sensor', async () => {
  await openLevel({ hasAccelerometer: false });

  expect(await screen.findByText('No motion sensor')).toBeOnTheScreen();
});

it('shows an error when the sensor sends nothing', async () => {
  await openLevel();

  await advanceTime(FIRST_SAMPLE_TIMEOUT_MS);

  expect(screen.getByText('The motion sensor isn’t answering')).toBeOnTheScreen();
});
