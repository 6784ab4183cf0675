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
