import {
  formatComparedLengths,
  formatMaximumLength,
  formatMinimumLength,
  getFormatWithinLimit,
} from './format-limit';
import { MM_PER_INCH } from './unit-preferences';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };
const HALVES = { unitSystem: 'imperial', fractionDenominator: 2 };

it('rounds a minimum up to a sixteenth', () => {
  expect(formatMinimumLength(7.01 * MM_PER_INCH, HALVES)).toBe('7 1/16″');
});

it('rounds a maximum down to a sixteenth', () => {
  expect(formatMaximumLength(7.8 * MM_PER_INCH, HALVES)).toBe('7 3/4″');
});

describe('formatComparedLengths', () => {
  it('keeps the sixteenths of a limit', () => {
    expect(formatComparedLengths(8.1 * MM_PER_INCH, [196.85], HALVES)).toEqual(['8″', '7 3/4″']);
  });

  it('uses decimals when rounding would meet a limit that is broken', () => {
    expect(formatComparedLengths(126.8, [127], METRIC)).toEqual(['126.8 mm', '127 mm']);
  });

  it('uses decimals when rounding would break a limit that is met', () => {
    expect(formatComparedLengths(196.85, [196.85], HALVES)).toEqual(['7.75″', '7.75″']);
  });
});

it.each([
  [7.7, 2],
  [7.75, 4],
])('getFormatWithinLimit shows %d inches, of at most 7 3/4, to 1/%d', (inches, expected) => {
  expect(getFormatWithinLimit(inches * MM_PER_INCH, 196.85, HALVES).fractionDenominator).toBe(expected);
});
