import { chooseOption, fillFields, scrollToTop, typeOnKeypad } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('rafter', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/rafter' });
    await capture('inputs');
    await chooseOption(page, 'Lengths');
    await page.getByRole('button', { name: /^Ridge to heel/ }).click();
    await scrollToTop(page);
    await capture('lengths');
    await chooseOption(page, 'Hip');
    await capture('hip');
    await chooseOption(page, 'Inputs');
    await fillFields(page, { 'Seat length': '140' });
    await scrollToTop(page);
    await capture('deep-notch');
    await fillFields(page, { 'Seat length': '400' });
    await page.getByText(/does not size timber/).scrollIntoViewIfNeeded();
    await capture('error');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/rafter' });
    await chooseOption(page, 'Cuts');
    await capture('cuts');
    await chooseOption(page, 'Inputs');
    await typeOnKeypad(page, 'Pitch', '10');
    await capture('keypad');
  },
});
