import { chooseOption, fillFields, typeOnKeypad } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('flooring', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/flooring' });
    await fillFields(page, { 'Area width': '3550' });
    await page.getByRole('button', { name: 'Expand drawing' }).scrollIntoViewIfNeeded();
    await capture('narrow-last-row');
    await page.getByRole('button', { name: 'Balance the rips' }).click();
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Row 7,/ }).scrollIntoViewIfNeeded();
    await capture('marks');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/flooring' });
    await capture('imperial');
    await typeOnKeypad(page, 'Expansion gap', '1/8');
    await capture('keypad');
  },
});
