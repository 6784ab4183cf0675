import { approximate, getError, getValue } from '@/test/calculator-assertions';

import { checkSquare, solveRightTriangle } from './triangle';

describe('solveRightTriangle', () => {
  const TRIANGLE = { riseMm: 1242.640687, runMm: 3000, diagonalMm: 3247.176601, angleDegrees: 22.5 };

  it.each([
    ['runMm', 'angleDegrees'],
    ['riseMm', 'angleDegrees'],
    ['diagonalMm', 'angleDegrees'],
    ['riseMm', 'runMm'],
    ['riseMm', 'diagonalMm'],
    ['runMm', 'diagonalMm'],
  ])('solves from %s and %s', (first, second) => {
    expect(getValue(solveRightTriangle({ [first]: TRIANGLE[first], [second]: TRIANGLE[second] }))).toEqual(
      approximate({ ...TRIANGLE, otherAngleDegrees: 67.5, risePer12: 4.970563, slopePercent: 41.421356 }),
    );
  });

  it.each([
    { riseMm: 500, diagonalMm: 400 },
    { runMm: 500, diagonalMm: 500 },
    { runMm: 500, angleDegrees: 90 },
    { runMm: 500, angleDegrees: 0 },
    { runMm: 500 },
    { riseMm: 3, runMm: 4, diagonalMm: 6 },
  ])('finds no triangle for %j', (inputs) => {
    expect(getError(solveRightTriangle(inputs)).code).toBe('invalid_triangle');
  });
});

describe('checkSquare', () => {
  const SIDES = { sideAMm: 3000, sideBMm: 4000 };

  it('gives the diagonal to measure', () => {
    expect(getValue(checkSquare(SIDES))).toEqual({ diagonalMm: 5000 });
  });

  it.each([
    [5010, 16.683333, 90.239],
    [5000, 0, 90],
    [4990, -16.65, 89.7615],
  ])('turns a measured %d into an offset of %d', (measuredDiagonalMm, offsetMm, cornerAngleDegrees) => {
    expect(getValue(checkSquare({ ...SIDES, measuredDiagonalMm }))).toEqual(
      approximate({ diagonalMm: 5000, offsetMm, cornerAngleDegrees }),
    );
  });

  it.each([501, 1000, 7000])('refuses the impossible diagonal %d', (measuredDiagonalMm) => {
    expect(getError(checkSquare({ ...SIDES, measuredDiagonalMm })).code).toBe('invalid_triangle');
  });
});
