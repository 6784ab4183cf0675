import * as fc from 'fast-check';

import { findLowerBound } from './lower-bound';
import { createProblem } from './problem';
import { createRandom, pickIndex } from './random';
import { runToCompletion } from './task';

const SHEET = { widthMm: 2400, heightMm: 1200 };

function getLowerBound(parts, kerfMm = 0, sheet = SHEET) {
  return runToCompletion(findLowerBound(createProblem({ sheet, kerfMm, parts }), Infinity, 100_000));
}

/** Cuts a rectangle at random into parts that fill it exactly. */
function dividePanel(random, widthMm, heightMm, depth) {
  if (depth === 0 || random() < 0.2 || Math.min(widthMm, heightMm) < 2) {
    const canRotate = random() < 0.5;
    return [
      canRotate
        ? { widthMm: heightMm, heightMm: widthMm, quantity: 1, canRotate }
        : { widthMm, heightMm, quantity: 1, canRotate },
    ];
  }
  if (random() < 0.5) {
    const cutMm = 1 + pickIndex(random, widthMm - 1);
    return [cutMm, widthMm - cutMm].flatMap((sideMm) => dividePanel(random, sideMm, heightMm, depth - 1));
  }
  const cutMm = 1 + pickIndex(random, heightMm - 1);
  return [cutMm, heightMm - cutMm].flatMap((sideMm) => dividePanel(random, widthMm, sideMm, depth - 1));
}

it('gives each part over half the sheet in both directions a sheet of its own', () => {
  expect(getLowerBound([{ widthMm: 1300, heightMm: 700, quantity: 5, canRotate: false }])).toBe(5);
});

it('counts the kerf between parts', () => {
  const quarters = [{ widthMm: 1200, heightMm: 600, quantity: 4, canRotate: false }];
  expect([getLowerBound(quarters, 0), getLowerBound(quarters, 3)]).toEqual([1, 4]);
});

it('equals the sheet count of parts that fill their sheets exactly', () => {
  const property = fc.property(fc.nat(), fc.integer({ min: 1, max: 4 }), (seed, sheetCount) => {
    const random = createRandom(seed);
    const parts = Array.from({ length: sheetCount }).flatMap(() => dividePanel(random, 24, 12, 3));
    expect(getLowerBound(parts, 0, { widthMm: 24, heightMm: 12 })).toBe(sheetCount);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
