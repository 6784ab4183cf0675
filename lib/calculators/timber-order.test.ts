import * as fc from 'fast-check';

import { approximate, assertProperty, getError, getValue } from '@/test/calculator-assertions';

import { calculateTimberOrder } from './timber-order';

const STOCK_LENGTHS_MM = [2400, 3600, 4800, 6000];

function calculateWith(pieces, overrides) {
  return calculateTimberOrder({
    pieces: pieces.map(([lengthMm, quantity]) => ({ lengthMm, quantity })),
    stockLengthsMm: STOCK_LENGTHS_MM,
    kerfMm: 3,
    ...overrides,
  });
}

it('says what to buy and how to cut it', () => {
  expect(
    getValue(
      calculateWith(
        [
          [2310, 2],
          [1200, 2],
        ],
        { stockLengthsMm: [3600] },
      ),
    ),
  ).toEqual(
    approximate({
      order: [{ stockLengthMm: 3600, quantity: 2 }],
      layouts: [
        {
          stockLengthMm: 3600,
          quantity: 2,
          cuts: [
            { pieceIndex: 0, startMm: 0, lengthMm: 2310 },
            { pieceIndex: 1, startMm: 2313, lengthMm: 1200 },
          ],
          offcutMm: 84,
        },
      ],
      stockCount: 2,
      totalStockMm: 7200,
      pieceCount: 4,
      wastePercent: 2.5,
    }),
  );
});

it.each([
  ['needs no kerf for a piece as long as its stock', [[2400, 1]], {}, 2400],
  ['needs a kerf between two halves', [[1200, 2]], {}, 3600],
  ['fits two halves without a kerf', [[1200, 2]], { kerfMm: 0 }, 2400],
  ['fits an exact imperial multiple', [[16 * 25.4, 6]], { kerfMm: 0, stockLengthsMm: [2438.4] }, 2438.4],
  [
    'beats first-fit decreasing',
    [
      [2700, 1],
      [2100, 3],
      [1800, 2],
    ],
    { kerfMm: 0, stockLengthsMm: [6300] },
    12_600,
  ],
  [
    'gives up the fullest bar when the remainder would cost more',
    [[1590, 4]],
    { stockLengthsMm: [3600, 4800] },
    7200,
  ],
])('%s', (_name, pieces, overrides, totalStockMm) => {
  expect(getValue(calculateWith(pieces, overrides)).totalStockMm).toBe(totalStockMm);
});

it('keeps identical bars together when another plan buys no less', () => {
  const { order } = getValue(calculateWith([[2310, 12]], { stockLengthsMm: [2400, 4800] }));
  expect(order).toEqual([{ stockLengthMm: 4800, quantity: 6 }]);
});

it('cuts 2,000 pieces from one length', () => {
  expect(getValue(calculateWith([[1, 2000]], { kerfMm: 0 })).order).toEqual([
    { stockLengthMm: 2400, quantity: 1 },
  ]);
});

it.each([
  [
    [
      [900, 1],
      [6001, 1],
    ],
    {},
    { code: 'piece_too_long', pieceIndex: 1, longestStockMm: 6000 },
  ],
  [
    [
      [900, 1500],
      [600, 501],
    ],
    {},
    { code: 'too_many_items', field: 'pieces' },
  ],
  [[], {}, { code: 'out_of_range', field: 'pieces' }],
  [[[900, 1]], { stockLengthsMm: [] }, { code: 'out_of_range', field: 'stockLengthsMm' }],
])('refuses %j with %j', (pieces, overrides, error) => {
  expect(getError(calculateWith(pieces, overrides))).toMatchObject(error);
});

describe('any order', () => {
  const orders = fc.record({
    pieces: fc.array(
      fc.record({
        lengthMm: fc.integer({ min: 1, max: 48 }).map((step) => step * 50),
        quantity: fc.integer({ min: 1, max: 12 }),
      }),
      { minLength: 1, maxLength: 15 },
    ),
    stockLengthsMm: fc.shuffledSubarray(STOCK_LENGTHS_MM, { minLength: 1 }),
    kerfMm: fc.constantFrom(0, 3, 3.175),
  });

  it('cuts every piece exactly once', () => {
    assertProperty(
      orders,
      (inputs) => {
        const cutCounts = inputs.pieces.map(() => 0);
        for (const { cuts, quantity } of getValue(calculateTimberOrder(inputs)).layouts) {
          for (const { pieceIndex } of cuts) cutCounts[pieceIndex] += quantity;
        }
        expect(cutCounts).toEqual(inputs.pieces.map(({ quantity }) => quantity));
      },
      100,
    );
  });

  it('fits the pieces and their kerfs in each stock length', () => {
    assertProperty(
      orders,
      (inputs) => {
        for (const { cuts, stockLengthMm } of getValue(calculateTimberOrder(inputs)).layouts) {
          const piecesMm = cuts.reduce((sum, { pieceIndex }) => sum + inputs.pieces[pieceIndex].lengthMm, 0);
          expect(piecesMm + (cuts.length - 1) * inputs.kerfMm).toBeLessThanOrEqual(stockLengthMm);
        }
      },
      100,
    );
  });

  it('gives the same plan every time', () => {
    assertProperty(
      orders,
      (inputs) => {
        expect(calculateTimberOrder(inputs)).toEqual(calculateTimberOrder(inputs));
      },
      20,
    );
  });
});
