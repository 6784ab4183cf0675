import { chooseOption, fillFields, typeOnKeypad } from './support/calculator';
import { expect, test } from './support/fixtures';

test('a 26 foot roof at 8 in 12 gives its rafter length', async ({ page, openApp }) => {
  await openApp({ units: 'imperial', url: '/tools/rafter' });

  await typeOnKeypad(page, 'Span', "26'");
  await typeOnKeypad(page, 'Pitch', '8');
  await typeOnKeypad(page, 'Overhang', '12');

  await expect(page.getByText('16′ 9″ overall')).toBeVisible();
});

test('the Cuts tab shows the birdsmouth and its heel', async ({ page, openApp }) => {
  await openApp({ url: '/tools/rafter' });
  await fillFields(page, { Pitch: '25' });

  await chooseOption(page, 'Cuts');

  await expect(page.getByRole('img', { name: /A seat of 70 mm and a heel of 33 mm/ })).toBeVisible();
});
