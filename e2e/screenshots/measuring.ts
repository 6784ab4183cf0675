import { randomUUID } from 'node:crypto';

import { SAMPLE_CALCULATION } from '@/test/database/sample-values';

import { chooseOption, getField, pressKey, typeOnKeypad } from '../support/calculator';
import { expect, launchApp } from '../support/fixtures';
import {
  addSegments,
  denyMicrophone,
  getButton,
  setOrientation,
  waitForRecording,
} from '../support/measuring';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('measuring', {
  async 'running measurements'({ page, openApp, capture }) {
    await page.context().grantPermissions(['microphone']);
    await openApp({ url: '/tools/running' });
    await capture('running-empty');

    await addSegments(page, ['600', '820', '450', '1200']);
    await getButton(page, 'Edit segment 3').click();
    await getField(page, 'Name').fill('Studs');
    await getField(page, 'Repeat').fill('3');
    await capture('running-segment');

    await getButton(page, 'Done').click();
    await getButton(page, 'Record a voice note on segment 1').click();
    await waitForRecording(page);
    await capture('running-recording');

    await getButton(page, 'Stop').click();
    await expect(page.getByText('Ready to play')).toBeVisible();
    await capture('running-clip');

    await getButton(page, 'Done').click();
    await typeOnKeypad(page, 'Segment 5', '75');
    await capture('running-keypad');

    await pressKey(page, 'Hide keypad');
    await chooseOption(page, 'ft-in');
    await capture('running-full');
  },

  async 'denied microphone and missing clip'({ page, openApp, capture }) {
    await denyMicrophone(page);
    const segments = [{ id: randomUUID(), lengthMm: 2400, label: 'Left of the door', audioId: randomUUID() }];
    const { seeded } = await openApp({
      tier: 'free',
      url: '/tools/running',
      seed: ({ insertRow }) =>
        insertRow('calculations', {
          ...SAMPLE_CALCULATION,
          kind: 'running',
          title: 'Hall wall',
          inputs: { schemaVersion: 1, segments },
        }),
    });
    await expect(getButton(page, 'Record')).toBeDisabled();
    await capture('running-denied');

    await launchApp(page, `/tools/running?calculationId=${seeded.id}`);
    await getButton(page, 'Play the voice note on segment 1').click();
    await capture('running-clip-missing');
  },

  async 'set-out view'({ page, openApp, capture }) {
    await openApp({ url: '/set-out' });
    await capture('set-out-empty');

    await launchApp(page, '/tools/running');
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
    await openApp({ tier: 'free', units: 'imperial', url: '/tools/running' });
    await addSegments(page, ['3′ 4 5/16″', '16″']);
    await getButton(page, 'Edit segment 1').click();
    await getField(page, 'Name').fill('Left side of the opening for the back door and its sidelight');
    await getButton(page, 'Done').click();
    await chooseOption(page, 'Marks');
    await capture('running-marks');

    await getButton(page, 'Set out the marks').click();
    await capture('set-out-free');
  },

  async 'spirit level'({ page, openApp, capture }) {
    await openApp({ url: '/tools/level' });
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

    await getButton(page, 'Calibrate').click();
    await capture('level-calibrate');

    await page.addInitScript('delete window.DeviceOrientationEvent');
    await launchApp(page, '/tools/level');
    await expect(page.getByText('No motion sensor')).toBeVisible();
    await capture('level-no-sensor');
  },
});
