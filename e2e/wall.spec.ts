import { chooseOption, fillFields, getField, pressKey } from './support/calculator';
import { expect, test } from './support/fixtures';

test('tapping a stud shows its lengths and opens its row', async ({ page, openApp }) => {
  await openApp({ url: '/tools/wall' });
  await chooseOption(page, 'Raked');
  await fillFields(page, { 'Wall length': '3600' });

  // The dimension's label is centred under the wall, and so is the stud at 1800.
  const label = await page
    .locator('svg text', { hasText: /^3600$/ })
    .first()
    .boundingBox();
  await page.mouse.click(label!.x + label!.width / 2, label!.y - 70);

  await expect(page.getByText('LP 2915 · SP 2900')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Stud 4, Mark 1778, Short 2900, Long 2915' })).toBeVisible();
});

test('the top-plate marks open in the set-out view', async ({ page, openApp }) => {
  await openApp({ url: '/tools/wall' });
  await chooseOption(page, 'Raked');
  await chooseOption(page, 'Top plate');

  await page.getByRole('button', { name: 'Set out the marks' }).click();

  await expect(page.getByText('from the top plate’s left end')).toBeVisible();
});

test('an opening that does not fit is named, and gives no result', async ({ page, openApp }) => {
  await openApp({ url: '/tools/wall' });
  await page.getByRole('button', { name: 'Add a window' }).click();

  await getField(page, 'Window 1 from left end').fill('3500');
  await pressKey(page, 'Hide keypad');

  await expect(page.getByText('Window 1 doesn’t fit there')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Put it between 90 mm and 2910 mm from the left end.');
  await expect(page.getByText(/studs at/)).toBeHidden();
});

test('a wall longer than the stock is ordered with its plates joined over studs', async ({
  page,
  openApp,
}) => {
  await openApp({ url: '/tools/wall' });
  await fillFields(page, { 'Wall length': '8400' });
  await chooseOption(page, 'Cut list');

  await page.getByRole('button', { name: 'Work out the timber order' }).click();

  await expect(getField(page, 'Piece 1 length')).toHaveValue('6000');
  await expect(getField(page, 'Piece 2 length')).toHaveValue('2400');
  await expect(page.getByText('Buy in 90 × 45')).toBeVisible();
});
