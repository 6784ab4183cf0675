import { chooseOption, fillFields } from './support/calculator';
import { expect, test } from './support/fixtures';

test('one tap balances a narrow last row', async ({ page, openApp }) => {
  await openApp({ url: '/tools/flooring' });
  await fillFields(page, { 'Area width': '3550' });
  await expect(page.getByText('28 rows, last row 12 mm')).toBeVisible();

  await page.getByRole('button', { name: 'Balance the rips' }).click();

  await expect(page.getByText('28 rows, last row 71 mm')).toBeVisible();
  await chooseOption(page, 'Marks');
  await expect(page.getByRole('button', { name: 'Row 1, Mark 10, Rip to 71 mm cover' })).toBeVisible();
});
