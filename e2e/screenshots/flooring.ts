import { flooringDefinition } from '@/features/flooring/flooring-definition';
import { serializeInputs } from '@/lib/calculators/saved-calculation';

import {
  chooseOption,
  createSavedCalculationOptions,
  fillFields,
  getField,
  scrollToTop,
  typeOnKeypad,
} from '../support/calculator';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('flooring', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/flooring' });
    await fillFields(page, { 'Area width': '3550' });
    await scrollToTop(page);
    await capture('narrow-last-row');
    await page.getByRole('button', { name: 'Balance the rips' }).click();
    await page.getByText(/^Measure the area/).scrollIntoViewIfNeeded();
    await capture('form');
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Row 7,/ }).scrollIntoViewIfNeeded();
    await capture('marks');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/flooring' });
    await capture('imperial');
    await typeOnKeypad(page, 'Expansion gap', '1/8');
    await capture('keypad');
    await fillFields(page, { 'Area width': `40' 2"`, 'Board cover': '2 1/4' });
    await capture('many-rows');
    await fillFields(page, { 'Area width': '1' });
    await capture('too-narrow');
  },

  async saved({ page, openApp, capture }) {
    const inputs = serializeInputs(flooringDefinition.model, flooringDefinition.createExample('metric'));
    await openApp(createSavedCalculationOptions('flooring', 'Living room', inputs));
    await getField(page, 'Perimeter gap').scrollIntoViewIfNeeded();
    await capture('saved');
  },
});
