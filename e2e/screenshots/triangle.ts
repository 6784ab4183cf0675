import { chooseOption, fillFields, scrollToTop, typeOnKeypad } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('triangle', {
  async metric({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/tools/triangle' });
    await capture('inputs');
    await fillFields(page, { Diagonal: '2000' });
    await capture('impossible');
    await chooseOption(page, 'Square check');
    await scrollToTop(page);
    await capture('square');
    await fillFields(page, { 'Measured diagonal': '3000' });
    await scrollToTop(page);
    await capture('is-square');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ tier: 'free', units: 'imperial', url: '/tools/triangle' });
    await typeOnKeypad(page, 'Angle', '22.5');
    await capture('keypad');
    await chooseOption(page, 'Square check');
    await fillFields(page, { 'Measured diagonal': '10\' 3/8"' });
    await scrollToTop(page);
    await capture('out-of-square');
  },
});
