import { approximate, getError, getValue } from '@/test/calculator-assertions';

import { convertPitchToDegrees } from './geometry';
import { calculateRafter } from './rafter';

const ROOF = {
  spanMm: 7200,
  angleDegrees: 22.5,
  ridgeThicknessMm: 35,
  overhangMm: 450,
  rafterSpacingMm: 600,
  seatLengthMm: 70,
  rafterDepthMm: 190,
};

it('allows for the ridge, overhang and birdsmouth, and gives the hip', () => {
  expect(getValue(calculateRafter(ROOF))).toMatchObject(
    approximate({
      runMm: 3582.5,
      riseMm: 1483.920087,
      rafterLengthMm: 3877.670058,
      totalLengthMm: 4364.746548,
      boardLengthMm: 4443.447125,
      plumbCutDegrees: 22.5,
      seatCutDegrees: 67.5,
      heelHeightMm: 28.994949,
      notchDepthMm: 26.78784,
      heightAbovePlateMm: 176.659569,
      hipLengthMm: 5279.264279,
      jackDifferenceMm: 649.43532,
      warnings: [],
    }),
  );
});

it('spans 28 feet at 7 in 12', () => {
  const roof = { ...ROOF, spanMm: 8534.4, angleDegrees: convertPitchToDegrees(7), ridgeThicknessMm: 0 };
  expect(getValue(calculateRafter(roof))).toMatchObject({
    riseMm: expect.closeTo(2489.2),
    rafterLengthMm: expect.closeTo(4940.3, 0),
  });
});

it('warns of a notch past a third of the depth', () => {
  expect(getValue(calculateRafter({ ...ROOF, angleDegrees: 45, seatLengthMm: 90 })).warnings).toEqual([
    'notch_too_deep',
  ]);
});

it.each([
  [{ angleDegrees: 90 }, 'angleDegrees'],
  [{ spanMm: 35 }, 'spanMm'],
  [{ seatLengthMm: 500 }, 'seatLengthMm'],
])('refuses %j on %s', (overrides, field) => {
  expect(getError(calculateRafter({ ...ROOF, ...overrides }))).toMatchObject({ code: 'out_of_range', field });
});
