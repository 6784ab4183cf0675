import type { Page } from '@playwright/test';

import { createCalculation } from '@/test/sample-calculations';

import { chooseOption, fillFields, scrollToTop } from '../support/calculator';
import { expect, launchApp } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const CUT_LIST_URL = '/tools/cutlist';

/** Only a pinwheel would fit these on one sheet, so the search uses its whole budget. */
const PINWHEEL_CSV = 'Width,Height,Qty,Rotate\n1500,450,2,no\n900,750,2,no\n590,290,1,no';

async function chooseCsvFile(page: Page, text: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await (
    await chooserPromise
  ).setFiles({ name: 'parts.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function previewCsvFile(page: Page, text: string) {
  await page.getByRole('button', { name: 'Import a list' }).click();
  await chooseCsvFile(page, text);
}

/** Makes the read of the stored layout, which precedes a search, never settle. Runs in the page. */
function stallLayoutRead() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    return key.endsWith('cut-list-layout') ? (new Promise(() => {}) as never) : getItem.call(this, key);
  };
}

defineScreenshots('cut-list', {
  async results({ page, openApp, capture }) {
    await openApp({ url: CUT_LIST_URL });
    await page.getByText('Fewest possible').waitFor();
    await capture('parts');
    await chooseOption(page, 'Cut order');
    await page.getByRole('button', { name: 'Start cutting' }).click();
    await page.getByRole('button', { name: 'Next cut' }).click();
    await page.getByRole('button', { name: 'Next cut' }).click();
    await capture('cut-order');
    await chooseOption(page, 'ft-in');
    await page.getByRole('button', { name: 'Previous cut' }).click({ clickCount: 2 });
    await capture('cut-order-imperial');
    await page.getByRole('button', { name: /^Cut 1\.4,/ }).scrollIntoViewIfNeeded();
    await capture('cut-order-table');
    await chooseOption(page, 'Offcuts');
    await capture('offcuts');
    await chooseOption(page, 'Sheet');
    await chooseOption(page, '8′ × 4′');
    await capture('sheet');
    await fillFields(page, { 'Sheet width': '' });
    await capture('sheet-error');
  },

  async editing({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: CUT_LIST_URL });
    await page.getByRole('button', { name: 'Add a part' }).click();
    await capture('new-part');
    await fillFields(page, { 'Part E width': '100', 'Part E height': '20' });
    await capture('too-large');
    await page.getByRole('button', { name: 'Done' }).scrollIntoViewIfNeeded();
    await capture('part-editor');
    await page.getByRole('button', { name: 'Clear the list' }).click();
    await page.getByText('List cleared').click();
    await scrollToTop(page);
    await capture('empty');
  },

  async importing({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: CUT_LIST_URL });
    await page.getByRole('button', { name: 'Import a list' }).click();
    await capture('import');
    await chooseCsvFile(page, 'Name,Width,Height\nDoor,23 1/2,14 7/8\nBack,30,341/2');
    await page.getByText(/^Row 3, Height/).waitFor();
    await capture('import-error');
    await chooseCsvFile(page, 'Name,Width,Height,Qty,Grain\nDoor,23 1/2,14 7/8,4,yes\nBack,30,34 1/2,2,no');
    await page.getByText('6 parts found').waitFor();
    await capture('import-preview');
  },

  async 'a long list'({ page, openApp, capture }) {
    await openApp({ url: CUT_LIST_URL });
    const rows = Array.from(
      { length: 210 },
      (_, index) => `Kitchen drawer front ${index + 1} in rift-sawn oak,${300 + 3 * index},${140 + index}`,
    );
    await previewCsvFile(page, ['Name,Width,Height', ...rows].join('\n'));
    await page.getByText('210 parts found').waitFor();
    await capture('import-long');
    await page.getByRole('button', { name: 'Replace my list' }).click();
    await page.getByRole('button', { name: 'Parts: 210' }).waitFor();
    await page.getByRole('progressbar', { name: /^Searching/ }).waitFor({ state: 'detached' });
    await scrollToTop(page);
    await capture('long-list');
    await page.addInitScript(stallLayoutRead);
    await launchApp(page, CUT_LIST_URL);
    await page.getByText('Laying out 210 parts…').waitFor();
    await capture('laying-out');
  },

  async searching({ page, openApp, capture }) {
    await openApp({ url: CUT_LIST_URL });
    await previewCsvFile(page, PINWHEEL_CSV);
    await page.getByRole('button', { name: 'Replace my list' }).click();
    await page.getByText('5 parts imported').click();
    await page.getByText('1 sheet may be possible.').scrollIntoViewIfNeeded();
    await capture('search-offer');
    await page.getByRole('button', { name: 'Search longer' }).click();
    await expect(page.getByRole('progressbar', { name: /^Searching/ })).toBeAttached();
    await scrollToTop(page);
    await capture('searching');
  },

  async saved({ page, openApp, capture }) {
    await openApp({
      seed: (account) =>
        account.insertRow('calculations', { ...createCalculation('cutlist', 'Vanity'), jobId: null }),
      url: ({ id }) => `${CUT_LIST_URL}?calculationId=${id}`,
    });
    await page.getByText('Fewest possible').waitFor();
    await capture('saved');
  },
});
