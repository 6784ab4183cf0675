import { MM_PER_INCH } from '@/lib/units/unit-preferences';

import { spellLength } from './spell-length';

const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };
const IMPERIAL = { unitSystem: 'imperial', fractionDenominator: 16 };

it.each([
  [0, 'zero'],
  [45.4, 'forty-five'],
  [927, 'nine hundred and twenty-seven'],
  [1000, 'one thousand'],
  [1200, 'twelve hundred'],
  [1847, 'eighteen forty-seven'],
  [2005, 'two thousand and five'],
  [2405, 'twenty-four hundred and five'],
  [12_450, 'twelve thousand four hundred and fifty'],
  [-45, 'minus forty-five'],
])('spells %d mm', (lengthMm, expectedText) => {
  expect(spellLength(lengthMm, METRIC)).toBe(expectedText);
});

it.each([
  [0, 'zero inches'],
  [0.5, 'half an inch'],
  [1, 'one inch'],
  [3.125, 'three and an eighth'],
  [11.75, 'eleven and three quarters'],
  [12, 'one foot'],
  [36 + 5 / 16, 'three feet, five sixteenths of an inch'],
  [40, 'three feet, four inches'],
  [40 + 5 / 16, 'three feet, four and five sixteenths'],
  [47.99, 'four feet'],
])('spells %d in', (inches, expectedText) => {
  expect(spellLength(inches * MM_PER_INCH, IMPERIAL)).toBe(expectedText);
});

it('rounds to the chosen fraction', () => {
  expect(spellLength(40.3125 * MM_PER_INCH, { ...IMPERIAL, fractionDenominator: 4 })).toBe(
    'three feet, four and a quarter',
  );
});

it('leaves out feet when lengths are shown in inches only', () => {
  expect(spellLength(40.5 * MM_PER_INCH, { ...IMPERIAL, isInchesOnly: true })).toBe('forty and a half');
});

it.each([
  ['millimetre', 1, METRIC],
  ['sixteenth', MM_PER_INCH / 16, IMPERIAL],
])('gives each %s its own words', (_name, stepMm, units) => {
  const texts = Array.from({ length: 20_000 }, (_, index) => spellLength(index * stepMm, units));

  expect(new Set(texts).size).toBe(texts.length);
});
