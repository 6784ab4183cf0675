import { chooseOption, fillFields, getField, pressKey, typeOnKeypad } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('stairs', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/stairs' });
    await capture('inputs');
    await chooseOption(page, 'Cuts');
    await capture('cuts');
    await chooseOption(page, 'Marks');
    await capture('marks');
    await chooseOption(page, 'Inputs');
    await typeOnKeypad(page, 'Total rise', '2.7');
    await page.getByRole('button', { name: '2.7 m?' }).waitFor();
    await capture('correction');
    await fillFields(page, { 'Total rise': '2700', 'Available run': '' });
    await capture('partial');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/stairs' });
    await typeOnKeypad(page, 'Total rise', "8'10");
    await pressKey(page, '1/2');
    await pressKey(page, 'Inches');
    await capture('keypad');
    await pressKey(page, 'Hide keypad');
    await chooseOption(page, 'New Zealand');
    await page.getByRole('button', { name: 'Expand drawing' }).scrollIntoViewIfNeeded();
    await capture('warnings');
    await page.getByRole('button', { name: 'Save to job' }).click();
    await getField(page, 'Job name').fill('Miller St deck');
    await capture('save');
    await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
    await capture('saved-message');
    await page.getByRole('button', { name: 'Expand drawing' }).click();
    await capture('full-screen');
  },

  async locked({ openApp, capture }) {
    await openApp({ tier: 'free', url: '/tools/stairs' });
    await capture('locked');
  },
});
