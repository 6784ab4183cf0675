import { getField } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('home', {
  async 'free user'({ page, openApp, capture }) {
    await openApp({ tier: 'free' });
    await capture('free');
    await getField(page, 'Search tools').fill('plumbing');
    await capture('no-matches');
  },
});
