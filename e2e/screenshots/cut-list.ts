import { chooseOption, fillFields } from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('cut-list', {
  async results({ page, openApp, capture }) {
    await openApp({ url: '/tools/cutlist' });
    await page.getByRole('button', { name: 'Search longer' }).waitFor();
    await capture('parts');
    await chooseOption(page, 'Cut order');
    await page.getByRole('button', { name: 'Start cutting' }).click();
    await page.getByRole('button', { name: 'Next cut' }).click();
    await page.getByRole('button', { name: 'Next cut' }).click();
    await capture('cut-order');
    await chooseOption(page, 'ft-in');
    await chooseOption(page, 'Offcuts');
    await capture('offcuts');
  },

  async editing({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/cutlist' });
    await page.getByRole('button', { name: 'Add a part' }).click();
    await capture('new-part');
    await fillFields(page, { 'Part E width': '100', 'Part E height': '20' });
    await capture('too-large');
    await page.getByRole('button', { name: 'Import a list' }).click();
    await capture('import');
    const chooserPromise = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a CSV file' }).click();
    const buffer = Buffer.from('Name,Width,Height,Qty,Grain\nDoor,23 1/2,14 7/8,4,yes\nBack,30,34 1/2,2,no');
    await (await chooserPromise).setFiles({ name: 'parts.csv', mimeType: 'text/csv', buffer });
    await page.getByText('6 parts found').waitFor();
    await capture('import-preview');
  },
});
