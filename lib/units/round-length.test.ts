import { ceilLength, floorLength, roundLength } from './round-length';
import { MM_PER_INCH } from './unit-preferences';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };
const EIGHTHS = { unitSystem: 'imperial', fractionDenominator: 8 };

it.each([
  [roundLength, 533],
  [floorLength, 532],
  [ceilLength, 533],
])('%p gives %d for 532.5 mm', (round, expected) => {
  expect(round(532.5, METRIC)).toBe(expected);
});

it.each([
  [roundLength, 3.25],
  [floorLength, 3.25],
  [ceilLength, 3.375],
])('%p gives %d inches for 3.3 inches at 1/8', (round, expected) => {
  expect(round(3.3 * MM_PER_INCH, EIGHTHS) / MM_PER_INCH).toBeCloseTo(expected, 9);
});

it.each([floorLength, ceilLength])('%p keeps a length that is on a step', (round) => {
  expect(round(105 * MM_PER_INCH, EIGHTHS) / MM_PER_INCH).toBeCloseTo(105, 9);
});
