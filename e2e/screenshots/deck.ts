import { chooseOption, fillFields, typeOnKeypad } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('deck', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/deck' });
    await capture('inputs');
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Board 3,/ }).scrollIntoViewIfNeeded();
    await capture('marks');
    await chooseOption(page, 'Inputs');
    await chooseOption(page, 'By count');
    await fillFields(page, { Span: '1000', 'Board count': '12' });
    await capture('do-not-fit');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/deck' });
    await capture('imperial');
    await typeOnKeypad(page, 'Board width', '5 1/4');
    await capture('keypad');
  },
});
