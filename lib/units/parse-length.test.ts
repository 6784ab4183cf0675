import * as fc from 'fast-check';

import { assertProperty, getError, getValue } from '@/test/calculator-assertions';

import { MAX_LENGTH_TEXT_LENGTH, parseLength } from './parse-length';
import { UNIT_SYSTEMS } from './unit-preferences';

describe('parseLength in imperial', () => {
  it.each([
    ['36 1/2', 927.1],
    ['36-1/2"', 927.1],
    ['36½', 927.1],
    ['36 ½″', 927.1],
    ['36 1⁄2', 927.1],
    ['.75', 19.05],
    ['3/16', 4.7625],
    ["8'6", 2590.8],
    [`8'-6"`, 2590.8],
    ['8’ 6”', 2590.8],
    ["8' 6''", 2590.8],
    ['8FT 6in', 2590.8],
    ['8 feet 6 inches', 2590.8],
    ['8 ft. 6 in.', 2590.8],
    ['8′–6″', 2590.8],
    [`4' 3/16"`, 1223.9625],
    ["7 1/4'", 2209.8],
    [`8'-4-1/2"`, 2552.7],
    [`8' - 4 1/2"`, 2552.7],
    [`8' − 4 1/2"`, 2324.1],
    ["8' - 2'", 1828.8],
    ['96 - 3', 2362.2],
    ['36 - 1/2', 901.7],
    ["8' 6 + 1 1/2", 2628.9],
    ['254mm', 254],
    ['2,400 mm', 2400],
    ['1,5', 38.1],
    ["8' - 100mm", 2338.4],
    ['0', 0],
  ])('reads %s as %d mm', (text, expectedMm) => {
    expect(getValue(parseLength(text, 'imperial'))).toBe(expectedMm);
  });

  it.each([
    ['8-6', '8′ 6'],
    ['8 6', '8′ 6'],
    ['8 6 1/2"', '8′ 6 1/2″'],
    ['96-14', '96 − 14'],
    ['5/4', '1 1/4'],
    ['11/4', '1 1/4'],
    ['361/2', '36 1/2'],
    ['111/16', '1 11/16'],
    ['10/4', '2 2/4'],
    ['3 5/4', '4 1/4'],
    ['4/4', '1'],
    ["8' 61/2", '8′ 6 1/2'],
    ['8-6 + 11/4', '8′ 6 + 1 1/4'],
    ['1,125', '1.125'],
    ['2 116', '2′ 116'],
  ])('finds %s ambiguous and suggests %s', (text, suggestion) => {
    expect(getError(parseLength(text, 'imperial'))).toEqual({ code: 'ambiguous_length', suggestion });
  });

  it.each([
    '',
    ' ',
    '1/0',
    '1..2',
    '1e3',
    '2x4',
    '12 +',
    '36 -1/2',
    `6" 8'`,
    '1/2/3',
    '½3',
    '8-6x',
    'NaN',
    '0x10',
  ])('refuses "%s"', (text) => {
    expect(getError(parseLength(text, 'imperial'))).toEqual({ code: 'invalid_length' });
  });
});

describe('parseLength in metric', () => {
  it.each([
    ['2400', 2400],
    ['2.4m', 2400],
    ['2,4 m', 2400],
    ['2 400', 2400],
    ['2\u202f400 MM', 2400],
    ['2,400', 2400],
    ['2,400 m', 2400],
    ['240cm', 2400],
    ['2 400,5', 2400.5],
    ['2,400.5', 2400.5],
    ['5,4', 5.4],
    ['0,125', 0.125],
    ['2400.', 2400],
    ['2400-90', 2310],
    ['2.4m − 2 + 45', 2443],
    ['12"', 304.8],
    ['36-1/2"', 927.1],
    ["8'-6", 2590.8],
    ["8' - 100", 2338.4],
  ])('reads %s as %d mm', (text, expectedMm) => {
    expect(getValue(parseLength(text, 'metric'))).toBe(expectedMm);
  });

  it.each(['24 00', '2 4000', '2,4,0', '2m40', '2400 km', '2400--90'])('refuses "%s"', (text) => {
    expect(getError(parseLength(text, 'metric'))).toEqual({ code: 'invalid_length' });
  });

  it.each([
    ['90-2400', -2310],
    ['−5', -5],
    ['200 m', 200_000],
  ])('leaves %s to the range check', (text, expectedMm) => {
    expect(getValue(parseLength(text, 'metric'))).toBe(expectedMm);
  });

  it('refuses text past the limit', () => {
    const text = '1'.repeat(MAX_LENGTH_TEXT_LENGTH + 1);
    expect(getError(parseLength(text, 'metric'))).toEqual({ code: 'invalid_length' });
  });
});

it('gives any keypad text a finite length, a suggestion that parses, or a refusal', () => {
  const text = fc.string({ unit: fc.constantFrom(...`011234568  //-−+.,'"m½`), maxLength: 9 });
  assertProperty(
    fc.tuple(text, fc.constantFrom(...UNIT_SYSTEMS)),
    ([sample, unitSystem]) => {
      const result = parseLength(sample, unitSystem);
      if (!result.ok && result.error.code === 'invalid_length') return;
      const reading = result.ok ? result : parseLength(result.error.suggestion, unitSystem);
      expect(Number.isFinite(getValue(reading))).toBe(true);
    },
    10_000,
  );
});
