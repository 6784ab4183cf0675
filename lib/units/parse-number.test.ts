import { getError, getValue } from '@/test/calculator-assertions';

import { parseNumber } from './parse-number';

it.each([
  ['12', 12],
  [' 22.5° ', 22.5],
  ['22,5', 22.5],
  ['10 %', 10],
  ['.5', 0.5],
  ['0', 0],
  ['−3', -3],
  ['1,200', 1200],
  ['0,125', 0.125],
  ['33,690°', 33.69],
])('reads "%s" as %d', (text, expected) => expect(getValue(parseNumber(text))).toBe(expected));

it.each(['', 'ten', '1e3', '1.2.3', '12 mm', '1 2', '9'.repeat(41)])('refuses "%s"', (text) => {
  expect(getError(parseNumber(text))).toEqual({ code: 'invalid_number' });
});
