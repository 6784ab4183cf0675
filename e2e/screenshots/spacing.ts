import { chooseOption, fillFields, scrollToTop, typeOnKeypad } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('spacing', {
  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/spacing' });
    await capture('inputs');
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Piece 2,/ }).click();
    await scrollToTop(page);
    await capture('marks');
  },

  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/spacing' });
    await typeOnKeypad(page, 'Max gap', '125');
    await capture('keypad');
    await fillFields(page, { 'Between posts': '24000' });
    await scrollToTop(page);
    await capture('long');
    await fillFields(page, { 'Between posts': '110' });
    await scrollToTop(page);
    await capture('no-pieces');
    await fillFields(page, { 'Piece width': '90', 'Max gap': '2' });
    await scrollToTop(page);
    await capture('error');
  },
});
