import { chooseOption, fillFields, getField, typeOnKeypad } from './support/calculator';
import { expect, test } from './support/fixtures';

const DECK_URL = '/tools/deck';

test('acceptance check 5', async ({ page, openApp }) => {
  await openApp({ url: DECK_URL });
  await chooseOption(page, 'By count');

  await typeOnKeypad(page, 'Span', '1000');
  await typeOnKeypad(page, 'Board width', '86');
  await typeOnKeypad(page, 'Board count', '11');

  await expect(page.getByText('11 boards, 5.4 mm gap')).toBeVisible();
});

test('one tap takes the neighbouring board count', async ({ page, openApp }) => {
  await openApp({ url: DECK_URL });
  await fillFields(page, { Span: '4000' });

  await page.getByRole('button', { name: 'Use 43 boards, 3.1 mm gap' }).click();

  await expect(page.getByText('43 boards, 3.1 mm gap')).toBeVisible();
  await expect(getField(page, 'Board count')).toHaveValue('43');
});

test('too many boards give the count to try and no marks', async ({ page, openApp }) => {
  await openApp({ url: DECK_URL });
  await chooseOption(page, 'By count');

  await fillFields(page, { Span: '950', 'Board count': '11' });

  await expect(page.getByText('Boards don’t fit. Try 10.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Marks' })).toBeHidden();
});
