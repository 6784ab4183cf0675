import { getError, getValue } from '@/test/calculator-assertions';

import { cutListModel } from './cut-list/model';
import SAVED_ROWS from './fixtures/saved-calculations.json';
import { spacingModel } from './models/spacing';
import { readSavedCalculation, serializeInputs } from './saved-calculation';

const INPUTS = { spanMm: 1500, itemWidthMm: 40, maxGapMm: 100 };

it('reads back the inputs that it serialized, and recalculates the value', () => {
  const inputs = JSON.parse(JSON.stringify(serializeInputs(spacingModel, INPUTS)));
  expect(getValue(readSavedCalculation(spacingModel, { inputs, results: { itemCount: 99 } }))).toEqual({
    inputs: INPUTS,
    value: getValue(spacingModel.calculate(INPUTS)),
  });
});

it('keeps the stored value of a model that has readValue', () => {
  const results = { ...SAVED_ROWS.cutlist.results, wastePercent: 12 };
  expect(getValue(readSavedCalculation(cutListModel, { ...SAVED_ROWS.cutlist, results })).value).toEqual(
    results,
  );
});

it('refuses a damaged stored value', () => {
  expect(getError(readSavedCalculation(cutListModel, { ...SAVED_ROWS.cutlist, results: {} })).code).toBe(
    'invalid',
  );
});

it.each([
  [{ schemaVersion: 2 }, 'newer_version'],
  [INPUTS, 'invalid'],
  [{ ...INPUTS, schemaVersion: 1, spanMm: '1500' }, 'invalid'],
  [{ ...INPUTS, schemaVersion: 1, spanMm: -1 }, 'invalid'],
])('refuses the inputs %j with %s', (inputs, code) => {
  expect(getError(readSavedCalculation(spacingModel, { inputs, results: {} }))).toEqual({ code });
});
