import { chooseOption, fillFields } from './support/calculator';
import { expect, test } from './support/fixtures';

test('a railing gives the fewest balusters within the max gap', async ({ page, openApp }) => {
  await openApp({ units: 'imperial', url: '/tools/spacing' });

  await fillFields(page, { 'Between posts': `7' 7 1/2"`, 'Piece width': '1 3/8' });

  await expect(page.getByText('17 pieces, 3 13/16″ gap')).toBeVisible();
});

test('tapping a row shows its mark on the drawing', async ({ page, openApp }) => {
  await openApp({ url: '/tools/spacing' });
  await fillFields(page, { 'Between posts': '2385', 'Piece width': '41' });
  await chooseOption(page, 'Marks');

  await page.getByRole('button', { name: /^Piece 2,/ }).click();

  await expect(page.locator('svg text', { hasText: 'Mark 229' })).toBeAttached();
});
