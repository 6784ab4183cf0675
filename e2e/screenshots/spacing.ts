import { chooseOption } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('spacing', {
  async tabs({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/spacing' });
    await capture('inputs');
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Piece 2,/ }).click();
    await capture('marks');
  },
});
