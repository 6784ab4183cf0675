import { timberDefinition } from '@/features/timber/timber-definition';
import { serializeInputs } from '@/lib/calculators/saved-calculation';

import {
  chooseOption,
  createSavedCalculationOptions,
  getField,
  pressKey,
  scrollToTop,
} from '../support/calculator';
import { expect } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('timber', {
  async typed({ page, openApp, capture }) {
    await openApp({ url: '/tools/timber' });
    await expect(getField(page, 'Piece 1 length')).toBeVisible();
    await capture('example');
    await getField(page, 'Piece 4 length').fill('7000');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('too-long');
    await getField(page, 'Piece 4 length').fill('555');
    await capture('keypad');
    await pressKey(page, 'Hide keypad');
    await page.getByRole('switch', { name: 'Name the pieces' }).click();
    await getField(page, 'Piece 4 name').fill('Nogging');
    await capture('names');
    await chooseOption(page, 'Stock');
    for (const name of ['2.4 m', '3.6 m', '4.8 m', '6 m']) {
      await page.getByRole('checkbox', { name, exact: true }).click();
    }
    await scrollToTop(page);
    await capture('no-stock');
    await page.getByRole('checkbox', { name: '3.6 m' }).click();
    await page.getByRole('button', { name: 'Add another length' }).click();
    await getField(page, 'Other length 1').fill('5100');
    await pressKey(page, 'Hide keypad');
    await getField(page, 'Thickness').scrollIntoViewIfNeeded();
    await capture('stock');
    await chooseOption(page, 'Pieces');
    await page.getByRole('button', { name: 'Clear the list' }).click();
    await pressKey(page, 'Hide keypad');
    await capture('empty');
  },

  async 'from a wall'({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/wall' });
    await page.getByRole('button', { name: 'Add a window' }).click();
    await pressKey(page, 'Hide keypad');
    await page.getByRole('button', { name: 'Add noggings' }).click();
    await chooseOption(page, 'Cut list');
    await page.getByRole('button', { name: 'Work out the timber order' }).click();
    await getField(page, 'Piece 4 length').scrollIntoViewIfNeeded();
    await capture('wall-pieces');
    await chooseOption(page, 'Buy');
    await capture('wall-buy');
    await chooseOption(page, 'Cuts');
    await page
      .getByRole('button', { name: / into, / })
      .nth(2)
      .scrollIntoViewIfNeeded();
    await capture('wall-cuts');
  },

  async saved({ page, openApp, capture }) {
    const pieces = Array.from({ length: 60 }, (_, index) => ({ lengthMm: 450 + 35 * index, quantity: 4 }));
    const inputs = serializeInputs(timberDefinition.model, {
      ...timberDefinition.createExample('metric'),
      pieces,
    });
    await openApp(createSavedCalculationOptions('timber', 'Raked wall', inputs));
    await getField(page, 'Piece 1 length').waitFor();
    await capture('saved');
    await page.getByRole('button', { name: /^Show more/ }).scrollIntoViewIfNeeded();
    await capture('long-list');
  },
});
