import { chooseOption, fillFields } from './support/calculator';
import { expect, test } from './support/fixtures';

const CONCRETE_URL = '/tools/concrete';

test('segments and waste add up to the total', async ({ page, openApp }) => {
  await openApp({ url: CONCRETE_URL });
  await page.getByRole('button', { name: 'Add segment' }).click();
  await page.getByRole('radio', { name: 'Pier' }).last().click();

  await fillFields(page, { 'Pier 2 diameter': '450', 'Pier 2 depth': '900', 'Pier 2 quantity': '6' });
  await chooseOption(page, '10%');

  await expect(page.getByText('1.9 m³ of concrete')).toBeVisible();
  await expect(page.getByRole('img', { name: /Pier 2/ })).toBeVisible();
});

test('removing a segment can be undone', async ({ page, openApp }) => {
  await openApp({ url: CONCRETE_URL });
  await page.getByRole('button', { name: 'Add segment' }).click();
  await page.getByRole('button', { name: 'Remove Slab 2' }).click();
  await expect(page.getByText('0.864 m³ of concrete')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('1.73 m³ of concrete')).toBeVisible();
});

for (const name of ['Add segment', 'Add waste']) {
  test(`${name} opens the Paywall for a free user`, async ({ page, openApp }) => {
    await openApp({ tier: 'free', url: CONCRETE_URL });
    await expect(page.getByText('0.864 m³ of concrete')).toBeVisible();

    await page.getByRole('button', { name }).click();

    await expect(page).toHaveURL(/\/paywall/);
  });
}
