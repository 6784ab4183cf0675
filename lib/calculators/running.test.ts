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

it('gives a mark for each repeat of a segment', () => {
  const segments = [
    { id: 'first', lengthMm: 45 },
    { id: 'second', lengthMm: 450, quantity: 3 },
  ];

  expect(getValue(calculateRunning({ segments }))).toEqual({ marksMm: [45, 495, 945, 1395], totalMm: 1395 });
});

it('counts repeats towards the item limit', () => {
  const segments = ['first', 'second'].map((id) => ({ id, lengthMm: 1, quantity: 1001 }));

  expect(getError(calculateRunning({ segments })).code).toBe('too_many_items');
});
