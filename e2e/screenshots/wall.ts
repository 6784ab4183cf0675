import { WALL_PRESETS } from '@/features/wall/wall-presets';
import { wallModel } from '@/lib/calculators/models/wall';
import { serializeInputs } from '@/lib/calculators/saved-calculation';

import {
  chooseOption,
  createSavedCalculationOptions,
  fillFields,
  getField,
  pressKey,
  scrollToTop,
} from '../support/calculator';
import { expect, launchApp } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

async function addItem(page, name: string) {
  await page.getByRole('button', { name }).click();
  await pressKey(page, 'Hide keypad');
}

defineScreenshots('wall', {
  async free({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/tools/wall' });
    await expect(page.getByText('8 studs at 600 centres')).toBeVisible();
    await capture('free');
    await page.getByRole('button', { name: 'Add noggings' }).scrollIntoViewIfNeeded();
    await capture('free-locked-controls');
    await chooseOption(page, 'Cut list, needs Pro');
    await capture('free-cut-list');
  },

  async expired({ page, openApp, capture }) {
    const account = await openApp({ url: '/tools/wall' });
    await chooseOption(page, 'Raked');
    await account.setEntitlement({ tier: 'free' });
    await launchApp(page, '/tools/wall');
    await expect(page.getByText('This needs Pro')).toBeVisible();
    await capture('locked-inputs');
  },

  async joining({ page, openApp, capture }) {
    await openApp({ url: '/tools/wall' });
    await page.getByRole('button', { name: 'Add a joining wall' }).click();
    await getField(page, 'Joining wall 1 from left end').fill('2700');
    await capture('joining-wall');
    await pressKey(page, 'Hide keypad');
    await addItem(page, 'Add a door');
    await fillFields(page, { 'Door 1 from left end': '110' });
    await scrollToTop(page);
    await capture('packing');
    await fillFields(page, { 'Wall length': '24000', 'Stud spacing': '400', 'Door 1 from left end': '600' });
    await scrollToTop(page);
    await capture('long');
    await page.getByRole('radio', { name: 'All', exact: true }).scrollIntoViewIfNeeded();
    await capture('timber-form');
  },

  async raked({ page, openApp, capture }) {
    await openApp({ url: '/tools/wall' });
    await chooseOption(page, 'Raked');
    await getField(page, 'Wall length').click();
    await capture('keypad');
    await fillFields(page, { 'Wall length': '3600' });
    await chooseOption(page, 'Studs');
    await page.getByRole('button', { name: /^Stud 3,/ }).click();
    await scrollToTop(page);
    await capture('raked');
    await page.getByRole('button', { name: /^Stud 3,/ }).scrollIntoViewIfNeeded();
    await capture('raked-marks');
    await chooseOption(page, 'Top plate');
    await page.getByRole('button', { name: /^Stud 3,/ }).scrollIntoViewIfNeeded();
    await capture('top-plate');
  },

  async openings({ page, openApp, capture }) {
    await openApp({ url: '/tools/wall' });
    await addItem(page, 'Add a door');
    await addItem(page, 'Add a window');
    await page.getByRole('button', { name: 'Add noggings' }).click();
    await getField(page, 'Window 1 head height').scrollIntoViewIfNeeded();
    await capture('opening-form');
    await getField(page, 'Window 1 from left end').fill('900');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('opening-error');
    await fillFields(page, { 'Window 1 from left end': '2100' });
    await chooseOption(page, 'Cut list');
    await scrollToTop(page);
    await capture('openings');
    await page.getByRole('button', { name: /^Sill,/ }).scrollIntoViewIfNeeded();
    await capture('cut-list');
  },

  async saved({ page, openApp, capture }) {
    const { example, door } = WALL_PRESETS.metric;
    const inputs = serializeInputs(wallModel, {
      ...example,
      openings: [{ ...door, positionMm: 600 }],
      intersections: [{ positionMm: 2700, widthMm: 90 }],
      noggingRowCount: 1,
    });
    await openApp({ tier: 'free', ...createSavedCalculationOptions('wall', 'Laundry wall', inputs) });
    await expect(getField(page, 'Wall length')).toBeVisible();
    await capture('saved');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/wall' });
    await chooseOption(page, 'Raked');
    await addItem(page, 'Add a window');
    await addItem(page, 'Add a joining wall');
    await chooseOption(page, 'Studs');
    await scrollToTop(page);
    await capture('imperial');
    await page.getByRole('button', { name: /^Stud 6,/ }).scrollIntoViewIfNeeded();
    await capture('imperial-marks');
  },
});
