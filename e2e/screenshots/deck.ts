import { deckDefinition } from '@/features/deck/deck-definition';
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

defineScreenshots('deck', {
  async metric({ page, openApp, capture }) {
    await openApp({ url: '/tools/deck' });
    await capture('inputs');
    await page.getByRole('radio', { name: '140' }).scrollIntoViewIfNeeded();
    await capture('form');
    await chooseOption(page, 'Marks');
    await page.getByRole('button', { name: /^Board 3,/ }).scrollIntoViewIfNeeded();
    await capture('marks');
    await chooseOption(page, 'Inputs');
    await chooseOption(page, 'By count');
    await fillFields(page, { Span: '1000', 'Board count': '12' });
    await capture('do-not-fit');
    await fillFields(page, { Span: '420', 'Board count': '4' });
    await capture('wide-gap');
  },

  async imperial({ page, openApp, capture }) {
    await openApp({ units: 'imperial', url: '/tools/deck' });
    await capture('imperial');
    await typeOnKeypad(page, 'Board width', '5 1/4');
    await capture('keypad');
    await fillFields(page, { Span: `90' 7 3/4"` });
    await capture('many-boards');
    await fillFields(page, { Span: '' });
    await scrollToTop(page);
    await capture('empty');
  },

  async saved({ page, openApp, capture }) {
    const inputs = serializeInputs(deckDefinition.model, deckDefinition.createExample('metric'));
    await openApp(createSavedCalculationOptions('deck', 'Main deck', inputs));
    await getField(page, 'Target gap').scrollIntoViewIfNeeded();
    await capture('saved');
  },
});
