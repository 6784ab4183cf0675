import { chooseOption, fillFields, getField, pressKey } from './support/calculator';
import { expect, test } from './support/fixtures';

const CUT_LIST_URL = '/tools/cutlist';

test('acceptance check 6', async ({ page, openApp }) => {
  await openApp({ url: CUT_LIST_URL });
  await page.getByRole('button', { name: 'Clear the list' }).click();
  await page.getByRole('button', { name: 'Add a part' }).click();
  await fillFields(page, { 'Part A width': '600', 'Part A height': '300' });
  await getField(page, 'Part A name').fill('Door');

  await chooseOption(page, 'Sheet');
  await fillFields(page, { 'Sheet width': '500', 'Sheet height': '500' });

  await expect(page.getByText('Door doesn’t fit')).toBeVisible();
  await expect(page.getByText(/Door is too big for a 500 × 500 sheet/)).toBeVisible();
});

test('Next moves through a part and starts the next one', async ({ page, openApp }) => {
  await openApp({ url: CUT_LIST_URL });
  await page.getByRole('button', { name: 'Clear the list' }).click();
  await page.getByRole('button', { name: 'Add a part' }).click();
  // The undo message would cover the keys.
  await page.getByText('List cleared').click();

  for (const entry of ['900', '300', '2', '450', '200', '3']) {
    for (const digit of entry) await pressKey(page, digit);
    await pressKey(page, 'Next');
  }
  await pressKey(page, 'Next');

  await expect(page.getByRole('button', { name: /Part A.*900 × 300.*× 2/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Part B.*450 × 200.*× 3/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Parts: 5' })).toBeVisible();
});

test('a CSV file is previewed, then imported', async ({ page, openApp }) => {
  await openApp({ url: CUT_LIST_URL });
  await page.getByRole('button', { name: 'Import a list' }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  const buffer = Buffer.from('\uFEFFKitchen;;;\r\nLabel;Length;Width;Qty\r\nÉtagère;864;300,5;3\r\n');
  await (await chooserPromise).setFiles({ name: 'parts.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('dialog').getByText('864 × 300.5')).toBeVisible();

  await page.getByRole('button', { name: 'Replace my list' }).click();

  await expect(page.getByRole('button', { name: /Étagère.*864 × 300.5/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Parts: 3' })).toBeVisible();
});

test('a list of 2,000 pieces is laid out again after an edit', async ({ page, openApp }) => {
  await openApp({ url: CUT_LIST_URL });
  await page.getByRole('button', { name: /Rail.*860 × 100/ }).click();
  await fillFields(page, { 'Part D quantity': '1984' });
  await expect(page.getByRole('button', { name: 'Parts: 2000' })).toBeVisible();

  await fillFields(page, { 'Part D quantity': '1983' });

  await expect(page.getByRole('button', { name: 'Parts: 1999' })).toBeVisible();
});
