import * as fc from 'fast-check';

import { assertProperty, getValue } from '@/test/calculator-assertions';

import { formatLength, formatLengthInput, formatLengthValue } from './format-length';
import { parseLength } from './parse-length';
import { FRACTION_DENOMINATORS, MM_PER_INCH } from './unit-preferences';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };
const IMPERIAL = { unitSystem: 'imperial', fractionDenominator: 16 };

describe('formatLength', () => {
  it.each([
    [927.1, '927 mm'],
    [577.5, '578 mm'],
    [577.4999999999999, '578 mm'],
    [-12, '−12 mm'],
    [-0.2, '0 mm'],
    [NaN, '–'],
  ])('shows %d as %s in metric', (lengthMm, expected) =>
    expect(formatLength(lengthMm, METRIC)).toBe(expected),
  );

  it.each([
    [5.4, '5.4 mm'],
    [180, '180 mm'],
    [179.96, '180 mm'],
  ])('shows %d as %s at fine precision', (lengthMm, expected) =>
    expect(formatLength(lengthMm, { ...METRIC, precision: 'fine' })).toBe(expected),
  );

  it.each([
    [927.1, '3′ 0 1/2″'],
    [914.146, '3′ 0″'],
    [193.2178, '7 5/8″'],
    [4.7625, '3/16″'],
    [304.5, '1′ 0″'],
    [-19.05, '−3/4″'],
    [0, '0″'],
  ])('shows %d as %s in imperial', (lengthMm, expected) =>
    expect(formatLength(lengthMm, IMPERIAL)).toBe(expected),
  );

  it('rounds to the chosen fraction', () => {
    expect(formatLength(193.2178, { ...IMPERIAL, fractionDenominator: 4 })).toBe('7 1/2″');
  });

  it('uses sixteenths for a length that the chosen fraction would round to zero', () => {
    expect(formatLength(4.9, { ...IMPERIAL, fractionDenominator: 2 })).toBe('3/16″');
  });

  it('shows a gap under 1/32″ as a decimal', () => {
    expect(formatLength(0.5, { ...IMPERIAL, precision: 'fine' })).toBe('0.02″');
  });

  it('shows inches only when set', () => {
    expect(formatLength(927.1, { ...IMPERIAL, isInchesOnly: true })).toBe('36 1/2″');
  });
});

it('formatLengthValue omits the metric suffix', () => {
  expect(formatLengthValue(927.1, METRIC)).toBe('927');
});

describe('formatLengthInput', () => {
  it.each([
    [927.1, '927'],
    [577.5, '577.5'],
    [38.1, '38.1'],
    [NaN, ''],
  ])('shows %d as "%s" in metric', (lengthMm, expected) =>
    expect(formatLengthInput(lengthMm, METRIC)).toBe(expected),
  );

  it('shows typed decimal inches to the nearest sixteenth at a coarser precision', () => {
    expect(formatLengthInput(19.2 * MM_PER_INCH, { ...IMPERIAL, fractionDenominator: 2 })).toBe('1′ 7 3/16″');
  });

  it('keeps a typed sixteenth at a coarser precision', () => {
    expect(formatLengthInput(4.7625, { ...IMPERIAL, fractionDenominator: 2 })).toBe('3/16″');
  });
});

describe('round trips', () => {
  const lengths = fc.integer({ min: 0, max: 99_999_999 }).map((micrometres) => micrometres / 1000);
  const preferences = fc.record({
    unitSystem: fc.constantFrom('metric', 'imperial'),
    fractionDenominator: fc.constantFrom(...FRACTION_DENOMINATORS),
    isInchesOnly: fc.boolean(),
  });

  it.each([formatLength, formatLengthValue, formatLengthInput])(
    '%p parses back within half a step',
    (format) => {
      assertProperty(fc.tuple(lengths, preferences), ([lengthMm, units]) => {
        const stepMm = units.unitSystem === 'metric' ? 1 : MM_PER_INCH / units.fractionDenominator;
        const parsedMm = getValue(parseLength(format(lengthMm, units), units.unitSystem));
        expect(Math.abs(parsedMm - lengthMm)).toBeLessThanOrEqual(stepMm / 2 + 1e-6);
      });
    },
  );

  it('returns every sixteenth exactly', () => {
    assertProperty(fc.integer({ min: 0, max: 62_000 }), (sixteenthCount) => {
      const lengthMm = (sixteenthCount * MM_PER_INCH) / 16;
      expect(getValue(parseLength(formatLengthInput(lengthMm, IMPERIAL), 'imperial'))).toBeCloseTo(
        lengthMm,
        8,
      );
    });
  });
});
