import { chooseOption, getField, pressKey, typeOnKeypad } from './support/calculator';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ openApp }) => {
  await openApp({ url: '/tools/timber' });
});

test('a list is typed on the keypad alone, with Next starting each row', async ({ page }) => {
  await page.getByRole('button', { name: 'Clear the list' }).click();

  for (const key of '2 3 00 Next 4 Next 1 1 00 Next Next Next'.split(' ')) await pressKey(page, key);

  await expect(page.getByRole('group', { name: 'Keypad' })).toBeHidden();
  await expect(getField(page, 'Piece 2 length')).toHaveValue('1100');
  await expect(page.getByRole('button', { name: 'Pieces: 5' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Total: 10.8 m' })).toBeVisible();
});

test('a removed piece comes back with Undo', async ({ page }) => {
  await page.getByRole('button', { name: 'Remove Piece 1' }).click();
  await expect(getField(page, 'Piece 1 length')).toHaveValue('1750');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getField(page, 'Piece 1 length')).toHaveValue('2310');
});

test('a typed stock length replaces the presets in the order', async ({ page }) => {
  await chooseOption(page, 'Stock');
  for (const name of ['2.4 m', '3.6 m', '4.8 m', '6 m']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }

  await page.getByRole('button', { name: 'Add another length' }).click();
  await typeOnKeypad(page, 'Other length 1', '5850');

  await expect(page.getByText('4 × 5.85 m', { exact: true }).last()).toBeVisible();
});
