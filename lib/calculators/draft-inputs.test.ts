import { decodeDraft, encodeDraft } from './draft-inputs';
import { spacingModel } from './models/spacing';

const INPUTS = { spanMm: 1500, itemWidthMm: 40, maxGapMm: 100 };

it('keeps an empty field as NaN', () => {
  const inputs = { ...INPUTS, maxGapMm: NaN };
  expect(decodeDraft(spacingModel, encodeDraft(spacingModel, inputs))).toEqual(inputs);
});

it.each([
  ['another schemaVersion', { ...INPUTS, schemaVersion: 2 }],
  ['a missing input', { spanMm: 1500, schemaVersion: 1 }],
])('ignores a draft with %s', (_name, draft) => {
  expect(decodeDraft(spacingModel, JSON.stringify(draft))).toBeUndefined();
});
