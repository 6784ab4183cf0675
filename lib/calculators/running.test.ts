import { approximate, getError, getValue } from '@/test/calculator-assertions';

import { calculateRunning } from './running';

function calculateLengths(lengthsMm) {
  return calculateRunning({ segments: lengthsMm.map((lengthMm, index) => ({ id: `${index}`, lengthMm })) });
}

it('gives the total after each segment', () => {
  expect(getValue(calculateLengths([927.1, 45, 1200]))).toEqual(
    approximate({ marksMm: [927.1, 972.1, 2172.1], totalMm: 2172.1 }),
  );
});

it('accepts an empty list', () => {
  expect(getValue(calculateLengths([]))).toEqual({ marksMm: [], totalMm: 0 });
});

it('names the segment that is out of range', () => {
  expect(getError(calculateLengths([100, 0])).field).toBe('segments.1.lengthMm');
});

it('refuses more than 2,000 segments', () => {
  expect(getError(calculateLengths(Array(2001).fill(1))).code).toBe('too_many_items');
});
