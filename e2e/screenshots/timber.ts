import { chooseOption, getField, pressKey } from '../support/calculator';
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
    await chooseOption(page, 'Stock');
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
});
