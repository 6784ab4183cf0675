import * as fc from 'fast-check';

import { approximate, assertProperty, getError, getValue } from '@/test/calculator-assertions';

import { calculateDeck } from './deck';

const SPAN = { spanMm: 1000, boardWidthMm: 86, hasEndGaps: false };

it('spaces 11 boards of 86 over 1000 at 5.4', () => {
  expect(getValue(calculateDeck({ ...SPAN, boardCount: 11 })).gapMm).toBeCloseTo(5.4);
});

it('starts after a gap when there are end gaps', () => {
  expect(getValue(calculateDeck({ ...SPAN, hasEndGaps: true, boardCount: 11 })).marksMm[0]).toBe(4.5);
});

it('picks the count nearest a target gap, and offers its neighbours', () => {
  expect(getValue(calculateDeck({ ...SPAN, spanMm: 4000, boardWidthMm: 90, targetGapMm: 5 }))).toEqual(
    approximate({
      boardCount: 42,
      gapMm: 5.365854,
      marksMm: Array.from({ length: 42 }, (_, index) => index * 95.365854),
      gapCount: 41,
      neighbours: [
        { boardCount: 41, gapMm: 7.75 },
        { boardCount: 43, gapMm: 3.095238 },
      ],
    }),
  );
});

it('offers only one board fewer when one more does not fit', () => {
  expect(getValue(calculateDeck({ ...SPAN, boardCount: 11 })).neighbours).toMatchObject([{ boardCount: 10 }]);
});

it('accepts an exact imperial fit with no gap', () => {
  const deck = getValue(calculateDeck({ ...SPAN, spanMm: 2667, boardWidthMm: 7 * 25.4, targetGapMm: 0 }));
  expect(deck).toMatchObject(approximate({ boardCount: 15, gapMm: 0 }));
});

it.each([
  [{ boardCount: 12 }, { code: 'boards_do_not_fit', maxBoardCount: 11 }],
  [
    { spanMm: 100, targetGapMm: 5 },
    { code: 'boards_do_not_fit', field: 'spanMm' },
  ],
  [{ boardCount: 1 }, { code: 'out_of_range', field: 'boardCount' }],
  [{ boardWidthMm: 0.1, targetGapMm: 0 }, { code: 'too_many_items' }],
])('refuses %j', (overrides, error) => {
  expect(getError(calculateDeck({ ...SPAN, ...overrides }))).toMatchObject(error);
});

const decks = fc.record({
  spanMm: fc.integer({ min: 400, max: 9000 }),
  boardWidthMm: fc.integer({ min: 40, max: 200 }),
  hasEndGaps: fc.boolean(),
  targetGapMm: fc.integer({ min: 0, max: 500 }),
});

it('has marks that add up to the span', () => {
  assertProperty(decks, (inputs) => {
    const { marksMm, gapMm } = getValue(calculateDeck(inputs));
    expect(marksMm.at(-1) + inputs.boardWidthMm + (inputs.hasEndGaps ? gapMm : 0)).toBeCloseTo(
      inputs.spanMm,
      6,
    );
  });
});

it('finds no count with a gap nearer the target', () => {
  assertProperty(
    decks,
    ({ targetGapMm, ...span }) => {
      const distancesMm = Array.from({ length: 230 }, (_, boardCount) =>
        calculateDeck({ ...span, boardCount }),
      )
        .filter((result) => result.ok)
        .map(({ value }) => Math.abs(value.gapMm - targetGapMm));
      const { gapMm } = getValue(calculateDeck({ ...span, targetGapMm }));
      expect(Math.abs(gapMm - targetGapMm)).toBeCloseTo(Math.min(...distancesMm), 6);
    },
    100,
  );
});
