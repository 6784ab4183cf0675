import { readJobMaterials } from '@/lib/materials/material-source';
import { IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { assignIds, createCalculation, createWallOrder } from '@/test/sample-calculations';

import { buildOrderList } from './order-list';

const PLAIN_WALL = { intersections: [], openings: [] };

function buildList(rows, { excludedIds = [] as string[], units = METRIC } = {}) {
  return buildOrderList(readJobMaterials(assignIds(...rows), excludedIds).sources, units);
}

function createSlab(title: string, lengthMm: number) {
  const segments = [{ kind: 'slab', lengthMm, widthMm: 1000, depthMm: 100, quantity: 1 }];
  return createCalculation('concrete', title, { segments, wastePercent: 0 });
}

test('sums timber of one size and length, and names each origin', () => {
  const { groups } = buildList([
    createCalculation('wall', 'North', PLAIN_WALL),
    createCalculation('wall', 'East', { ...PLAIN_WALL, lengthMm: 1200 }),
  ]);

  expect(groups[0]?.lines).toContainEqual({
    name: '2310 mm',
    quantity: '× 10',
    detail: 'North: stud × 7 · East: stud × 3',
  });
});

test('keeps timber sizes apart', () => {
  const { groups } = buildList([
    createCalculation('wall', 'North', PLAIN_WALL),
    createCalculation('wall', 'East', { ...PLAIN_WALL, timberDepthMm: 140 }),
  ]);

  expect(groups.map(({ title }) => title)).toEqual([
    'Timber 90 × 45 · cut lengths',
    'Timber 140 × 45 · cut lengths',
  ]);
});

test('lists the stock and the lintel of a wall that has a timber order', () => {
  const wall = createCalculation('wall', 'North');

  const { groups } = buildList([wall, createWallOrder(wall, 'Order')]);

  expect(groups.map(({ title }) => title)).toEqual([
    'Timber 90 × 45 · stock lengths',
    'Lintel, 190 mm deep · cut lengths',
  ]);
});

test('totals the length of timber', () => {
  // Seven studs of 2310 and two plates of 3600.
  expect(buildList([createCalculation('wall', 'North', PLAIN_WALL)]).totals).toMatchObject([
    { label: 'Timber', value: '23.37 m' },
  ]);
});

test('omits an excluded calculation', () => {
  const { totals } = buildList([createCalculation('deck', 'Deck'), createSlab('Path', 5000)], {
    excludedIds: ['Path'],
  });

  expect(totals).toMatchObject([{ label: 'Rows', value: '11' }]);
});

test('sums sheets of one size', () => {
  const { groups } = buildList([
    createCalculation('cutlist', 'Pantry'),
    createCalculation('cutlist', 'Vanity'),
  ]);

  expect(groups[0]?.lines).toEqual([
    { name: '2400 × 1200 mm', quantity: '× 2', detail: 'Pantry × 1 · Vanity × 1' },
  ]);
});

test('rounds the concrete order once, after summing', () => {
  const { groups } = buildList([createSlab('Path', 5000), createSlab('Step', 5000)]);

  expect(groups[0]?.lines).toEqual([
    { name: 'By truck', quantity: '1 m³', detail: 'Path 0.5 m³ · Step 0.5 m³' },
    { name: 'Or 20 kg bags', quantity: '× 108' },
  ]);
});

test('orders concrete in quarter yards in imperial', () => {
  const { groups } = buildList([createSlab('Path', 10000)], { units: IMPERIAL });

  expect(groups[0]?.lines[0]?.quantity).toBe('1.5 yd³');
});

test('rounds a stringer’s length up', () => {
  // The board is 15 × hypot(180, 3504 / 14), or 4624.4 mm.
  const { groups } = buildList([createCalculation('stairs', 'Steps', { availableRunMm: 3529 })]);

  expect(groups[0]?.lines[0]?.name).toBe('4625 mm');
});

test('keeps a board’s typed width at a coarse fraction', () => {
  const deck = createCalculation('deck', 'Deck', { boardWidthMm: 133.35, boardCount: 7 });

  const { groups } = buildList([deck], { units: { ...IMPERIAL, fractionDenominator: 2 } });

  expect(groups[0]?.lines[0]?.name).toBe('Decking rows, 5 1/4″');
});

test('totals rows of decking apart from single boards', () => {
  const { totals } = buildList([createCalculation('deck', 'Deck'), createCalculation('spacing', 'Rail')]);

  expect(totals.map(({ phrase }) => phrase)).toEqual([
    '11 rows of boards',
    expect.stringMatching(/^\d+ boards$/),
  ]);
});

test.each([
  ['rafter', 'Multiply by the number of pairs'],
  ['stairs', 'one stringer each side'],
  ['deck', 'A row can take more than one board'],
  ['flooring', 'A row can take more than one board'],
  ['spacing', 'Measure their lengths'],
] as const)('the group of a %s calculation says what is not counted', (kind, expected) => {
  expect(buildList([createCalculation(kind, 'Saved')]).groups[0]?.note).toContain(expected);
});
