import { concreteDefinition } from '@/features/concrete/concrete-definition';
import { serializeInputs } from '@/lib/calculators/saved-calculation';

import {
  chooseOption,
  createSavedCalculationOptions,
  fillFields,
  getField,
  scrollToTop,
  typeOnKeypad,
} from '../support/calculator';
import { launchApp } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('concrete', {
  async free({ page, openApp, capture }) {
    await openApp({ tier: 'free', url: '/tools/concrete' });
    await capture('inputs');
    await page.getByRole('button', { name: 'Add waste' }).scrollIntoViewIfNeeded();
    await capture('free-form');
    await typeOnKeypad(page, 'Slab 1 depth', '0.1');
    await page.getByRole('button', { name: '0.1 m?' }).waitFor();
    await capture('correction');
    await chooseOption(page, 'Footing');
    await fillFields(page, { 'Footing 1 length': '12000' });
    await capture('footing');
    await fillFields(page, { 'Footing 1 length': '' });
    await capture('empty');
  },

  async 'after a trial'({ page, openApp, capture }) {
    const account = await openApp({ url: '/tools/concrete' });
    await chooseOption(page, '10%');
    await account.setEntitlement({ tier: 'free' });
    await launchApp(page, '/tools/concrete');
    await page.getByText('This needs Pro').waitFor();
    await capture('locked');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/concrete' });
    await page.getByRole('button', { name: 'Add segment' }).click();
    await page.getByRole('radio', { name: 'Pier' }).last().click();
    await fillFields(page, { 'Pier 2 quantity': '6' });
    await chooseOption(page, '10%');
    await capture('waste');
    await scrollToTop(page);
    await capture('segments');
    await chooseOption(page, 'Volumes');
    await page.getByRole('button', { name: /^Total/ }).scrollIntoViewIfNeeded();
    await capture('volumes');
    await chooseOption(page, 'Order');
    await page.getByRole('button', { name: /^Or 80 lb bags,/ }).scrollIntoViewIfNeeded();
    await capture('order');
  },

  async saved({ page, openApp, capture }) {
    const inputs = serializeInputs(concreteDefinition.model, concreteDefinition.createExample('metric'));
    await openApp(createSavedCalculationOptions('concrete', 'Shed slab', inputs));
    await getField(page, 'Waste').scrollIntoViewIfNeeded();
    await capture('saved');
  },
});
