import * as fc from 'fast-check';

import { approximate, assertProperty, getError, getValue } from '@/test/calculator-assertions';

import { calculateSpacing } from './spacing';

it.each([
  ['balusters over 10 feet', { spanMm: 3048, itemWidthMm: 38.1, maxGapMm: 101.6 }, 22, 96.0783],
  ['an exact fit', { spanMm: 1500, itemWidthMm: 40, maxGapMm: 100 }, 10, 100],
  ['a span within the maximum gap', { spanMm: 90, itemWidthMm: 40, maxGapMm: 100 }, 0, 90],
])('spaces %s', (_name, inputs, itemCount, gapMm) => {
  expect(getValue(calculateSpacing(inputs))).toMatchObject(approximate({ itemCount, gapMm }));
});

it.each([
  [{ spanMm: 100, itemWidthMm: 90, maxGapMm: 2 }, 'items_do_not_fit'],
  [{ spanMm: 99_000, itemWidthMm: 10, maxGapMm: 10 }, 'too_many_items'],
])('refuses %j with %s', (inputs, code) => {
  expect(getError(calculateSpacing(inputs)).code).toBe(code);
});

const railings = fc.record({
  spanMm: fc.integer({ min: 200, max: 9000 }),
  itemWidthMm: fc.integer({ min: 10, max: 90 }),
  maxGapMm: fc.integer({ min: 90, max: 150 }),
});

it('has marks that add up to the span', () => {
  assertProperty(railings, (inputs) => {
    const { marksMm, gapMm } = getValue(calculateSpacing(inputs));
    expect(marksMm.at(-1) + inputs.itemWidthMm + gapMm).toBeCloseTo(inputs.spanMm, 6);
  });
});

it('never exceeds the maximum gap', () => {
  assertProperty(railings, (inputs) => {
    expect(getValue(calculateSpacing(inputs)).gapMm).toBeLessThanOrEqual(inputs.maxGapMm);
  });
});
