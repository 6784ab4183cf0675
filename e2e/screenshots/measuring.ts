import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { SAMPLE_INTERVAL_MS } from '@/dev/browser/measuring/motion';
import { FIRST_SAMPLE_TIMEOUT_MS } from '@/lib/level/motion-sample';
import { SAMPLE_CALCULATION, SAMPLE_JOB } from '@/test/database/sample-values';

import { chooseOption, getField, pressKey, typeOnKeypad } from '../support/calculator';
import { expect, launchApp, type ServerAccount } from '../support/fixtures';
import {
  addSegments,
  denyMicrophone,
  getButton,
  setOrientation,
  startRocking,
  suppressTimers,
  waitForRecording,
} from '../support/measuring';
import { defineScreenshots } from '../support/screenshots';

const RUNNING_URL = '/tools/running';
const LEVEL_URL = '/tools/level';

/** Options that open a saved run. */
function seedRun(title: string, segments: object[]) {
  const inputs = {
    schemaVersion: 1,
    segments: segments.map((segment) => ({ id: randomUUID(), ...segment })),
  };
  return {
    seed: ({ insertRow }: ServerAccount) =>
      insertRow('calculations', { ...SAMPLE_CALCULATION, kind: 'running', title, inputs }),
    url: ({ id }: { id: string }) => `${RUNNING_URL}?calculationId=${id}`,
  };
}

async function takeReading(page: Page, name: string, gamma: number) {
  await getButton(page, name).click();
  await setOrientation(page, 0, gamma);
  await expect(getButton(page, 'Measuring')).toBeHidden();
}

async function openLevelWithoutSamples(page: Page) {
  await suppressTimers(page, 'setInterval', SAMPLE_INTERVAL_MS);
  await page.getByText('Spirit level').click();
}

defineScreenshots('measuring', {
  async 'running measurements'({ page, openApp, capture }) {
    await openApp({ url: RUNNING_URL });
    await capture('running-empty');

    await addSegments(page, ['600', '820', '450', '1200']);
    await getButton(page, 'Edit segment 3').click();
    await getField(page, 'Name').fill('Studs');
    await getField(page, 'Repeat').fill('2.5');
    await capture('running-segment-invalid');

    await getField(page, 'Repeat').fill('3');
    await capture('running-segment');

    await getButton(page, 'Done').click();
    await typeOnKeypad(page, 'Segment 5', '75');
    await capture('running-keypad');

    await pressKey(page, 'Hide keypad');
    await chooseOption(page, 'ft-in');
    await capture('running-full');

    await addSegments(page, ['2x4']);
    await capture('running-invalid');
  },

  async 'long run'({ page, openApp, capture }) {
    const segments = Array.from({ length: 60 }, (_, index) => ({ lengthMm: index % 2 === 0 ? 45 : 555 }));
    await openApp(seedRun('Garage wall', segments));
    await getButton(page, 'Read aloud').click();
    await capture('running-saved-reading');

    await getButton(page, 'Duplicate').click();
    await expect(page.getByText('Editing a copy')).toBeHidden({ timeout: 15_000 });
    await capture('running-long');
  },

  async 'voice notes'({ page, openApp, capture }) {
    await page.context().grantPermissions(['microphone']);
    await page.route('**/audio/*', (route) =>
      route.fulfill({ status: 413, json: { code: 'audio_too_large', message: 'The clip is too large' } }),
    );
    await openApp({ url: RUNNING_URL, seed: ({ insertRow }) => insertRow('jobs', SAMPLE_JOB) });
    await addSegments(page, ['600', '820']);
    await getButton(page, 'Record a voice note on segment 1').click();
    await waitForRecording(page);
    await capture('running-recording');

    await getButton(page, 'Stop').click();
    await expect(page.getByText('Ready to play')).toBeVisible();
    await capture('running-clip');

    await getButton(page, 'Done').click();
    await getButton(page, 'Save to job').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Play the voice note on segment 1').click();
    await expect(page.getByText('on this phone only')).toBeVisible();
    await capture('running-clip-refused');
  },

  async 'microphone that does not start'({ page, openApp, capture }) {
    await page.context().grantPermissions(['microphone']);
    await page.addInitScript(
      'navigator.mediaDevices.getUserMedia = () => new Promise((_, reject) => (window.failMicrophone = reject))',
    );
    await openApp({ url: RUNNING_URL });
    await getButton(page, 'Record').click();
    await capture('running-recording-starting');

    await page.evaluate('failMicrophone(new Error("The microphone is in use"))');
    await expect(page.getByText('could not be recorded')).toBeVisible();
    await capture('running-recording-failed');
  },

  async 'denied microphone and missing clip'({ page, openApp, capture }) {
    await denyMicrophone(page);
    const segments = [{ lengthMm: 2400, label: 'Left of the door', audioId: randomUUID() }];
    await openApp({ tier: 'free', ...seedRun('Hall wall', segments) });
    await getButton(page, 'Play the voice note on segment 1').click();
    await capture('running-clip-missing');

    await launchApp(page, RUNNING_URL);
    await expect(getButton(page, 'Record')).toBeDisabled();
    await capture('running-denied');
  },

  async 'set-out view'({ page, openApp, capture }) {
    await openApp({ url: '/set-out' });
    await capture('set-out-empty');

    await launchApp(page, RUNNING_URL);
    await addSegments(page, ['12', '1835', '35921']);
    await chooseOption(page, 'Marks');
    await getButton(page, 'Set out the marks').click();
    await capture('set-out-first');

    await getButton(page, 'Next mark').click();
    await getButton(page, 'Read aloud').click();
    await capture('set-out-metric');

    await getButton(page, 'Back').click();
    await chooseOption(page, 'ft-in');
    await getButton(page, 'Set out the marks').click();
    await getButton(page, 'Next mark').click();
    await capture('set-out-imperial');

    await getButton(page, 'Finish').click();
    await capture('set-out-end');
  },

  async 'set-out view on the free tier'({ page, openApp, capture }) {
    const segments = [
      { lengthMm: 1024, label: 'Left side of the opening for the back door and its sidelight' },
      { lengthMm: 36_744 },
    ];
    const title = 'Back wall of the extension, from the kitchen corner to the boundary';
    await openApp({ tier: 'free', units: 'imperial', ...seedRun(title, segments) });
    await chooseOption(page, 'Marks');
    await capture('running-marks');

    await getButton(page, 'Set out the marks').click();
    await capture('set-out-free');
  },

  async 'spirit level'({ page, openApp, capture }) {
    await openApp({ url: LEVEL_URL });
    await expect(page.getByText('1.2°')).toBeVisible();
    await capture('level-flat');

    await setOrientation(page, 0, 0);
    await expect(page.getByText('Lying flat · Level')).toBeVisible();
    await capture('level-level');

    await setOrientation(page, 88, -90);
    await expect(page.getByText('2.0°')).toBeVisible();
    await capture('level-upright');

    await setOrientation(page, 3, -90);
    await expect(page.getByText('3.0°')).toBeVisible();
    await getButton(page, 'Hold').click();
    await capture('level-sideways-held');
  },

  async 'spirit level on a roof pitch'({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: LEVEL_URL });
    await expect(page.getByText('1.2°')).toBeVisible();
    await setOrientation(page, 30, 90);
    await expect(page.getByText('30.0°')).toBeVisible();
    await capture('level-steep-imperial');
  },

  async 'spirit level calibration'({ page, openApp, capture }) {
    await openApp({ url: LEVEL_URL });
    await getButton(page, 'Calibrate').click();
    await capture('level-calibrate');

    const stopRocking = await startRocking(page);
    await getButton(page, 'Take first reading').click();
    await capture('level-calibrate-measuring');

    await stopRocking();
    await expect(page.getByText('Reading 2 of 2')).toBeVisible();
    await capture('level-calibrate-second');

    await takeReading(page, 'Take second reading', 30);
    await capture('level-calibrate-failed');

    await takeReading(page, 'Take first reading', 2);
    await takeReading(page, 'Take second reading', -1);
    await expect(page.getByText('Calibrated on this side.')).toBeVisible();
    await getButton(page, 'Calibrate').click();
    await capture('level-calibrate-again');
  },

  async 'spirit level without a working sensor'({ page, openApp, capture }) {
    await openApp();
    await suppressTimers(page, 'setTimeout', FIRST_SAMPLE_TIMEOUT_MS);
    await openLevelWithoutSamples(page);
    await expect(page.getByText('Starting the level')).toBeVisible();
    await capture('level-starting');

    await launchApp(page);
    await openLevelWithoutSamples(page);
    await expect(page.getByText('The motion sensor isn’t answering')).toBeVisible();
    await capture('level-timeout');

    await page.addInitScript('delete window.DeviceOrientationEvent');
    await launchApp(page, LEVEL_URL);
    await expect(page.getByText('No motion sensor')).toBeVisible();
    await capture('level-no-sensor');
  },
});
