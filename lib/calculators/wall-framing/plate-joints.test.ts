import * as fc from 'fast-check';

import { approximate, assertProperty, getValue } from '@/test/calculator-assertions';
import { STRAIGHT_WALL } from '@/test/sample-wall';

import { calculateWall } from '../wall';
import { splitPlates } from './plate-joints';

const WALL = { ...STRAIGHT_WALL, lengthMm: 7200 };

function listPlateLengths(changes, maxLengthMm, plateName) {
  const { members } = getValue(calculateWall({ ...WALL, ...changes }));
  return splitPlates(members, maxLengthMm)
    .filter(({ name }) => name.startsWith(plateName))
    .map(({ lengthMm }) => lengthMm);
}

it('joins a plate on the farthest stud centre that the stock reaches', () => {
  expect(listPlateLengths({}, 5000, 'Bottom plate')).toEqual([4800, 2400]);
});

it('leaves a last piece of at least 1200 mm', () => {
  expect(listPlateLengths({ lengthMm: 6100 }, 6000, 'Bottom plate')).toEqual([4800, 1300]);
});

it('staggers the joints of two top plates', () => {
  expect(listPlateLengths({ topPlateCount: 2 }, 6000, 'Top plate')).toEqual([6000, 1200]);
  expect(listPlateLengths({ topPlateCount: 2 }, 6000, 'Upper top plate')).toEqual([4800, 2400]);
});

it('measures a raked plate along the rake, and allows for each plumb cut', () => {
  // A 3-4-5 rake: 4200 level is 5250 raked, and a plumb cut in 45 timber takes 33.75.
  expect(listPlateLengths({ endHeightMm: 7800 }, 6000, 'Top plate')).toEqual(approximate([5283.75, 3783.75]));
});

it('keeps a plate whole when no stud is within reach', () => {
  expect(listPlateLengths({}, 500, 'Bottom plate')).toEqual([7200]);
});

it('gives pieces that fit the stock and add up to every plate', () => {
  const samples = fc.record({
    lengthMm: fc.integer({ min: 1000, max: 30_000 }),
    studSpacingMm: fc.constantFrom(400, 406.4, 600),
    layoutDirection: fc.constantFrom('left', 'right'),
    topPlateCount: fc.constantFrom(1, 2),
    maxLengthMm: fc.constantFrom(3600, 4876.8, 6000),
  });
  assertProperty(samples, ({ maxLengthMm, ...changes }) => {
    const lengthsMm = listPlateLengths(changes, maxLengthMm, '');
    expect(Math.max(...lengthsMm)).toBeLessThan(maxLengthMm + 1e-5);
    expect(lengthsMm.reduce((sum, lengthMm) => sum + lengthMm)).toBeCloseTo(
      (1 + changes.topPlateCount) * changes.lengthMm,
    );
  });
});
