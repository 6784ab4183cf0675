import { chooseOption } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('rafter', {
  async tabs({ page, openApp, capture }) {
    await openApp({ url: '/tools/rafter' });
    await capture('inputs');
    await chooseOption(page, 'Hip');
    await capture('hip');
    await chooseOption(page, 'ft-in');
    await chooseOption(page, 'Cuts');
    await capture('cuts');
  },
});
