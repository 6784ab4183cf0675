import { randomUUID } from 'node:crypto';

import { stairsDefinition } from '@/features/stairs/stairs-definition';
import { serializeInputs } from '@/lib/calculators/saved-calculation';
import { getDraftKey } from '@/lib/session/storage-keys';
import { SAMPLE_DECK_CALCULATION } from '@/test/sample-deck';

import {
  chooseOption,
  createSavedCalculationOptions,
  fillFields,
  getField,
  pressKey,
  scrollToTop,
  typeOnKeypad,
} from '../support/calculator';
import { injectDatabaseFault } from '../support/database-faults';
import { expect, launchApp } from '../support/fixtures';
import { insertDeckJob } from '../support/jobs';
import { defineScreenshots, type ScenarioTools } from '../support/screenshots';

// Stairs also stands for every calculator in the states that the shared frame supplies.

const STAIRS_URL = '/tools/stairs';

function createSavedStairsOptions(changes = {}) {
  const inputs = serializeInputs(stairsDefinition.model, {
    ...stairsDefinition.createExample('metric'),
    totalRiseMm: 860,
    availableRunMm: 1125,
  });
  return createSavedCalculationOptions('stairs', 'Garden steps', { ...inputs, ...changes });
}

/** Opens a calculation from its job, since a fault can only be injected into a loaded page. */
async function openCalculationWithFault(
  { page, openApp }: Pick<ScenarioTools, 'page' | 'openApp'>,
  effect: 'stall' | 'fail',
) {
  await openApp({ seed: insertDeckJob, url: (job) => `/jobs/${job.id}` });
  const calculationRow = page.getByRole('button', { name: new RegExp(`^${SAMPLE_DECK_CALCULATION.title}`) });
  await expect(calculationRow).toBeVisible();
  await injectDatabaseFault(page, { pattern: /from "calculations"/, effect });
  await calculationRow.click();
}

defineScreenshots('stairs', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: STAIRS_URL });
    await capture('inputs');
    await chooseOption(page, 'Cuts');
    await capture('cuts');
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Step 3,/ }).scrollIntoViewIfNeeded();
    await capture('marks');
    await chooseOption(page, 'Inputs');
    await typeOnKeypad(page, 'Total rise', '2.7');
    await page.getByRole('button', { name: '2.7 m?' }).waitFor();
    await capture('correction');
    await fillFields(page, { 'Total rise': '2700', 'Available run': '' });
    await capture('partial');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: STAIRS_URL });
    await typeOnKeypad(page, 'Total rise', "8'10");
    await pressKey(page, '1/2');
    await pressKey(page, 'Inches');
    await capture('keypad');
    await pressKey(page, 'Hide keypad');
    await capture('imperial');
    await chooseOption(page, 'New Zealand');
    await capture('regions');
    await scrollToTop(page);
    await capture('warnings');
    await page.getByRole('button', { name: 'Save to job' }).click();
    await getField(page, 'Job name').fill('Miller St deck');
    await capture('save');
    await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Saved to Miller St deck')).toBeVisible();
    await capture('saved-message');
    await page.getByRole('button', { name: 'Expand drawing' }).click();
    await capture('full-screen');
  },

  async errors({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: STAIRS_URL });
    await fillFields(page, { 'Total rise': '8-6' });
    await capture('ambiguous');
    await fillFields(page, { 'Total rise': `8' 6"`, 'Available run': '10' });
    await capture('short-run');
    await page.getByRole('button', { name: 'Save to job' }).click();
    await capture('nothing-to-save');
    await page.getByRole('button', { name: 'Reset' }).click();
    await capture('reset');
  },

  async storage({ page, openApp, capture }) {
    const { user } = await openApp({ url: STAIRS_URL });
    await page.evaluate((key) => localStorage.setItem(key, '{'), getDraftKey(user.id, 'stairs'));
    await launchApp(page, STAIRS_URL);
    await expect(page.getByText(/could not be read/)).toBeVisible();
    await capture('draft-unreadable');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The storage quota is exceeded', 'QuotaExceededError');
      };
    });
    await fillFields(page, { 'Total rise': '2600' });
    await expect(page.getByText(/may be full/)).toBeVisible();
    await capture('storage-full');
  },

  async locked({ openApp, capture }) {
    await openApp({ tier: 'free', url: STAIRS_URL });
    await capture('locked');
  },

  async saved({ page, openApp, capture }) {
    await openApp(createSavedStairsOptions());
    await expect(getField(page, 'Total rise')).toBeVisible();
    await capture('saved');
    await page.getByRole('button', { name: 'Duplicate' }).click();
    await capture('duplicated');
  },

  async loading({ page, openApp, capture }) {
    await openCalculationWithFault({ page, openApp }, 'stall');
    await expect(page.getByText('Loading the calculation…')).toBeVisible();
    await capture('saved-loading');
  },

  async failed({ page, openApp, capture }) {
    await openCalculationWithFault({ page, openApp }, 'fail');
    await expect(page.getByText('Couldn’t load the calculation')).toBeVisible();
    await capture('saved-load-failed');
  },

  async newer({ page, openApp, capture }) {
    await openApp(createSavedStairsOptions({ schemaVersion: 99 }));
    await expect(page.getByText('Update Storypole to open this')).toBeVisible();
    await capture('saved-by-newer-version');
  },

  async unreadable({ page, openApp, capture }) {
    await openApp(createSavedStairsOptions({ totalRiseMm: 'tall' }));
    await expect(page.getByText('This calculation can’t be opened')).toBeVisible();
    await capture('saved-unreadable');
  },

  async deleted({ page, openApp, capture }) {
    await openApp({ url: `${STAIRS_URL}?calculationId=${randomUUID()}` });
    await expect(page.getByText('This calculation is gone')).toBeVisible();
    await capture('saved-deleted');
  },
});
