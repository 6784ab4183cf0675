import { optimizeCutList } from '.';
import { readSavedCalculation, serializeInputs } from '../saved-calculation';
import { cutListModel } from './model';

const INPUTS = {
  sheet: { widthMm: 2400, heightMm: 1200 },
  kerfMm: 3.175,
  trimMm: 5,
  parts: [
    { name: 'Side', widthMm: 1100, heightMm: 540, quantity: 4, canRotate: false },
    { widthMm: 927.1, heightMm: 500, quantity: 2, canRotate: true },
  ],
};

it('reopens a searched layout exactly as it was saved', async () => {
  const { value } = await optimizeCutList(INPUTS, { timeBudgetMs: Infinity, maxIterationCount: 200 });
  const saved = JSON.parse(JSON.stringify({ inputs: serializeInputs(cutListModel, INPUTS), results: value }));
  expect(readSavedCalculation(cutListModel, saved)).toEqual({ ok: true, value: { inputs: INPUTS, value } });
});

it('summarises pieces, sheets and waste', () => {
  const summary = cutListModel.formatSummary(INPUTS, cutListModel.calculate(INPUTS).value);
  expect(summary).toBe('6 parts on 2 sheets, 42.7% waste');
});

it('orders whole sheets', () => {
  expect(cutListModel.listMaterials(INPUTS, cutListModel.calculate(INPUTS).value)).toEqual([
    { type: 'sheet', widthMm: 2400, heightMm: 1200, quantity: 2 },
  ]);
});

describe('a saved layout', () => {
  const DOOR = { partIndex: 0, xMm: 0, yMm: 0, widthMm: 400, heightMm: 300 };
  const SECOND_DOOR = { ...DOOR, xMm: 403 };
  const part = { widthMm: 400, heightMm: 300, quantity: 2, canRotate: false };
  const inputs = { sheet: { widthMm: 1000, heightMm: 500 }, kerfMm: 3, parts: [part] };

  function readLayout(placementLists, inputChanges = {}) {
    const sheets = placementLists.map((placements) => ({ placements }));
    return readSavedCalculation(cutListModel, {
      inputs: serializeInputs(cutListModel, { ...inputs, ...inputChanges }),
      results: { sheets, wastePercent: 52, sheetCountLowerBound: 1 },
    });
  }

  it('opens when it can be sawn', () => {
    expect(readLayout([[DOOR, SECOND_DOOR]]).ok).toBe(true);
  });

  it.each([
    ['an unknown partIndex', [[DOOR, { ...SECOND_DOOR, partIndex: 7 }]]],
    ['a missing part', [[DOOR]]],
    ['a surplus part', [[DOOR, SECOND_DOOR], [DOOR]]],
    ['a part of another size', [[DOOR, { ...SECOND_DOOR, widthMm: 399 }]]],
    ['a part across its grain', [[DOOR, { ...SECOND_DOOR, widthMm: 300, heightMm: 400 }]]],
    ['overlapping parts', [[DOOR, DOOR]]],
    ['no room for the kerf', [[DOOR, { ...SECOND_DOOR, xMm: 401 }]]],
    ['a part off the sheet', [[DOOR, { ...SECOND_DOOR, yMm: 201 }]]],
    ['an empty sheet', [[DOOR, SECOND_DOOR], []]],
    ['no sheets', []],
  ])('is refused with %s', (_name, placementLists) => {
    expect(readLayout(placementLists).error).toEqual({ code: 'invalid' });
  });

  it('is refused with inputs that are out of range', () => {
    expect(readLayout([[DOOR, SECOND_DOOR]], { kerfMm: -3 }).error).toEqual({ code: 'invalid' });
  });
});
