import * as fc from 'fast-check';

import { approximate, assertProperty, getError, getValue } from '@/test/calculator-assertions';

import { calculateFlooring } from './flooring';

const FLOOR = {
  areaWidthMm: 3550,
  coverWidthMm: 130,
  rowsPerExpansionGap: 6,
  expansionGapMm: 2,
  perimeterGapMm: 10,
  hasBalancedRips: false,
};

function calculateWith(overrides) {
  return calculateFlooring({ ...FLOOR, ...overrides });
}

it('adds a gap after every sixth row and warns of a narrow last row', () => {
  expect(getValue(calculateFlooring(FLOOR))).toMatchObject({
    rowCount: 28,
    marksMm: [
      10, 140, 270, 400, 530, 660, 792, 922, 1052, 1182, 1312, 1442, 1574, 1704, 1834, 1964, 2094, 2224, 2356,
      2486, 2616, 2746, 2876, 3006, 3138, 3268, 3398, 3528,
    ],
    expansionGapMarksMm: [790, 1572, 2354, 3136],
    firstRowWidthMm: 130,
    lastRowWidthMm: 12,
    warnings: ['narrow_last_row'],
  });
});

it('balances the first and last rows', () => {
  expect(getValue(calculateWith({ hasBalancedRips: true }))).toMatchObject({
    rowCount: 28,
    marksMm: [
      10, 81, 211, 341, 471, 601, 733, 863, 993, 1123, 1253, 1383, 1515, 1645, 1775, 1905, 2035, 2165, 2297,
      2427, 2557, 2687, 2817, 2947, 3079, 3209, 3339, 3469,
    ],
    firstRowWidthMm: 71,
    lastRowWidthMm: 71,
    warnings: [],
  });
});

it.each([
  [
    'just before an expansion gap',
    800,
    { rowCount: 6, lastRowWidthMm: 130, endGapMm: 10, expansionGapMarksMm: [], warnings: [] },
  ],
  [
    'inside an expansion gap',
    801,
    { rowCount: 6, lastRowWidthMm: 130, endGapMm: 11, warnings: ['wide_end_gap'] },
  ],
  ['at the end of an expansion gap', 802, { rowCount: 6, endGapMm: 12, expansionGapMarksMm: [] }],
  [
    'just after an expansion gap',
    803,
    { rowCount: 7, lastRowWidthMm: 1, expansionGapMarksMm: [790], warnings: ['narrow_last_row'] },
  ],
])('ends %s', (_name, areaWidthMm, expected) => {
  expect(getValue(calculateWith({ areaWidthMm }))).toMatchObject(expected);
});

it('rips a single row to the space', () => {
  expect(getValue(calculateWith({ areaWidthMm: 100, hasBalancedRips: true })).rowWidthsMm).toEqual([80]);
});

it('adds no row for an exact imperial multiple', () => {
  const floor = getValue(
    calculateWith({ areaWidthMm: 2667, coverWidthMm: 7 * 25.4, expansionGapMm: 0, perimeterGapMm: 0 }),
  );
  expect(floor).toMatchObject(approximate({ rowCount: 15, lastRowWidthMm: 177.8 }));
});

it.each([
  [{ areaWidthMm: 20 }, 'out_of_range', 'areaWidthMm'],
  [{ rowsPerExpansionGap: 0 }, 'out_of_range', 'rowsPerExpansionGap'],
  [{ coverWidthMm: 1 }, 'too_many_items', 'coverWidthMm'],
])('refuses %j with %s on %s', (overrides, code, field) => {
  expect(getError(calculateWith(overrides))).toMatchObject({ code, field });
});

it('has rows and gaps that add up to the area', () => {
  const floors = fc.record({
    areaWidthMm: fc.integer({ min: 50, max: 9000 }),
    coverWidthMm: fc.integer({ min: 40, max: 200 }),
    rowsPerExpansionGap: fc.integer({ min: 1, max: 8 }),
    expansionGapMm: fc.integer({ min: 0, max: 20 }),
    perimeterGapMm: fc.integer({ min: 0, max: 20 }),
    hasBalancedRips: fc.boolean(),
  });
  assertProperty(floors, (inputs) => {
    const { rowWidthsMm, expansionGapMarksMm, endGapMm } = getValue(calculateFlooring(inputs));
    const rowsMm = rowWidthsMm.reduce((sum, widthMm) => sum + widthMm);
    const gapsMm = inputs.perimeterGapMm + expansionGapMarksMm.length * inputs.expansionGapMm + endGapMm;
    expect(rowsMm + gapsMm).toBeCloseTo(inputs.areaWidthMm, 6);
  });
});
