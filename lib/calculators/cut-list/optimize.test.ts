import { isFewestPossible, optimizeCutList, packFirstFitDecreasing, planCuts } from '.';

const SHEET = { widthMm: 2400, heightMm: 1200 };

function createInput(panels, kerfMm = 3) {
  const parts = panels.map(([widthMm, heightMm, quantity]) => ({
    widthMm,
    heightMm,
    quantity,
    canRotate: false,
  }));
  return { sheet: SHEET, kerfMm, parts };
}

/** Two sheets hold 1000 + 700 + 700 each, but first-fit starts with 1000 + 1000. */
const FIRST_FIT_COUNTEREXAMPLE = createInput(
  [
    [1000, 1200, 2],
    [700, 1200, 4],
  ],
  0,
);
/** Needs two sheets although the lower bound is one: only a pinwheel would fit on one. */
const PINWHEEL = createInput(
  [
    [1500, 450, 2],
    [900, 750, 2],
    [600, 300, 1],
  ],
  0,
);
const KITCHEN = createInput([
  [720, 560, 10],
  [564, 560, 5],
  [564, 100, 10],
  [716, 296, 8],
  [500, 150, 14],
  [596, 236, 7],
  [762, 280, 5],
]);

async function optimize(input, options) {
  return (await optimizeCutList(input, { timeBudgetMs: Infinity, maxIterationCount: 3000, ...options }))
    .value;
}

function listPlans(input, value) {
  return value.sheets.map(({ placements }) => planCuts(input, placements));
}

function countCuts(input, value) {
  return listPlans(input, value).reduce((sum, plan) => sum + plan.cuts.length, 0);
}

it('saves a sheet that first-fit wastes', async () => {
  expect(packFirstFitDecreasing(FIRST_FIT_COUNTEREXAMPLE).value.sheets).toHaveLength(3);
  expect((await optimize(FIRST_FIT_COUNTEREXAMPLE)).sheets).toHaveLength(2);
});

it('calls a layout fewest possible when it meets the lower bound', async () => {
  expect(isFewestPossible(await optimize(FIRST_FIT_COUNTEREXAMPLE))).toBe(true);
});

it('does not call a layout fewest possible without a proof', async () => {
  expect(isFewestPossible(await optimize(PINWHEEL))).toBe(false);
});

it('counts kerf and offcuts as waste', () => {
  expect(packFirstFitDecreasing(createInput([[600, 600, 2]])).value.wastePercent).toBe(75);
});

it('needs fewer cuts than first-fit', async () => {
  const firstFitCutCount = countCuts(KITCHEN, packFirstFitDecreasing(KITCHEN).value);
  expect(countCuts(KITCHEN, await optimize(KITCHEN))).toBeLessThan(firstFitCutCount);
});

it('keeps every sheet of a kitchen within three stages', async () => {
  const stageCounts = listPlans(KITCHEN, await optimize(KITCHEN)).map((plan) => plan.stageCount);
  expect(Math.max(...stageCounts)).toBeLessThanOrEqual(3);
});

it('prefers the larger offcut among layouts with equal cuts', async () => {
  const input = createInput([[500, 1200, 6]]);
  const createSheet = () => ({
    placements: [0, 503, 1006].map((xMm) => ({ partIndex: 0, xMm, yMm: 0, widthMm: 500, heightMm: 1200 })),
  });
  const value = await optimize(input, { initialLayout: { sheets: [createSheet(), createSheet()] } });
  expect(value.sheets.map((sheet) => sheet.placements.length)).toEqual([4, 2]);
});

it('repeats its result for the same seed and iteration count', async () => {
  expect(await optimize(KITCHEN, { seed: 5 })).toEqual(await optimize(KITCHEN, { seed: 5 }));
});

it('starts from the initial layout', async () => {
  const initialLayout = await optimize(FIRST_FIT_COUNTEREXAMPLE);
  expect(await optimize(FIRST_FIT_COUNTEREXAMPLE, { initialLayout, maxIterationCount: 0 })).toEqual(
    initialLayout,
  );
});

it('ignores an initial layout that a wider kerf has made impossible', async () => {
  const initialLayout = await optimize(FIRST_FIT_COUNTEREXAMPLE);
  const value = await optimize({ ...FIRST_FIT_COUNTEREXAMPLE, kerfMm: 3 }, { initialLayout });
  expect(value.sheets).toHaveLength(3);
});

it('ignores an initial layout of other parts', async () => {
  const initialLayout = await optimize(FIRST_FIT_COUNTEREXAMPLE);
  expect(await optimize(KITCHEN, { initialLayout })).toEqual(await optimize(KITCHEN));
});

it('ends an unlimited search when a timer aborts it', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 20);
  const value = await optimize(PINWHEEL, { maxIterationCount: Infinity, signal: controller.signal });
  expect(value.sheets).toHaveLength(2);
});

it('reports progress with the best sheet count so far', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await optimize(PINWHEEL, { maxIterationCount: Infinity, signal: controller.signal, onProgress });
  expect(onProgress.mock.calls).toEqual([[{ fraction: 0, sheetCount: 2 }]]);
});
