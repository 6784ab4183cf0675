import { chooseOption, fillFields, getField, typeOnKeypad } from './support/calculator';
import { expect, test } from './support/fixtures';

const TRIANGLE_OPTIONS = { tier: 'free', url: '/tools/triangle' } as const;

test('the two fields edited last give the others', async ({ page, openApp }) => {
  await openApp(TRIANGLE_OPTIONS);

  await typeOnKeypad(page, 'Diagonal', '1300');
  await typeOnKeypad(page, 'Rise', '500');

  await expect(getField(page, 'Run')).toHaveValue('1200');
  await expect(getField(page, 'Angle')).toHaveValue('22.62');
});

test('a diagonal shorter than the run gets an inline error', async ({ page, openApp }) => {
  await openApp(TRIANGLE_OPTIONS);

  await fillFields(page, { Diagonal: '2000' });

  await expect(page.getByText('No triangle is possible')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('The diagonal must be longer than the run, 2400 mm.');
  await expect(getField(page, 'Rise')).toHaveValue('');
});

test('the square check says which way and how far to move', async ({ page, openApp }) => {
  await openApp(TRIANGLE_OPTIONS);
  await chooseOption(page, 'Square check');

  await fillFields(page, { 'Side A': '3000', 'Side B': '4000', 'Measured diagonal': '5010' });

  await expect(page.getByText('Move side B in by 17 mm')).toBeVisible();
});

test('each mode keeps its measurements across a switch', async ({ page, openApp }) => {
  await openApp(TRIANGLE_OPTIONS);
  await fillFields(page, { Rise: '700' });

  await chooseOption(page, 'Square check');
  await chooseOption(page, 'Right triangle');

  await expect(getField(page, 'Rise')).toHaveValue('700');
});
