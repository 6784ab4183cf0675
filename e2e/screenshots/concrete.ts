import { chooseOption, fillFields } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('concrete', {
  async free({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/tools/concrete' });
    await capture('inputs');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/concrete' });
    await page.getByRole('button', { name: 'Add segment' }).click();
    await page.getByRole('radio', { name: 'Pier' }).last().click();
    await fillFields(page, { 'Pier 2 quantity': '6' });
    await chooseOption(page, '10%');
    await capture('waste');
    await page.getByRole('button', { name: 'Expand drawing' }).scrollIntoViewIfNeeded();
    await capture('segments');
    await chooseOption(page, 'Volumes');
    await page.getByRole('button', { name: /^Total/ }).scrollIntoViewIfNeeded();
    await capture('volumes');
    await chooseOption(page, 'Order');
    await page.getByRole('button', { name: /^Or 80 lb bags,/ }).scrollIntoViewIfNeeded();
    await capture('order');
  },
});
