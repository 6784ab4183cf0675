import { packFirstFitDecreasing } from '@/lib/calculators/cut-list';
import { getValue } from '@/test/calculator-assertions';

import { findLayouts } from './find-layouts';
import { MAX_INSTANT_PIECE_COUNT } from './instant-layout';

const createInputs = (quantity) => ({
  sheet: { widthMm: 2440, heightMm: 1220 },
  kerfMm: 3,
  parts: [{ widthMm: 600, heightMm: 400, quantity, canRotate: true }],
});

async function listReportedLayouts(inputs, controller = new AbortController()) {
  const layouts = [];
  await findLayouts(inputs, {
    timeBudgetMs: Infinity,
    maxIterationCount: 5,
    signal: controller.signal,
    onLayout: (layout) => layouts.push(layout),
  });
  return layouts;
}

it('reports first-fit before the searched layout of a long list', async () => {
  const inputs = createInputs(MAX_INSTANT_PIECE_COUNT + 1);

  expect(await listReportedLayouts(inputs)).toEqual([
    getValue(packFirstFitDecreasing(inputs)),
    expect.objectContaining({ sheets: expect.any(Array) }),
  ]);
});

it('reports only the searched layout of a short list', async () => {
  expect(await listReportedLayouts(createInputs(MAX_INSTANT_PIECE_COUNT))).toHaveLength(1);
});

it('reports nothing after an abort', async () => {
  const controller = new AbortController();
  const layouts = listReportedLayouts(createInputs(2000), controller);

  controller.abort();

  expect(await layouts).toEqual([]);
});
