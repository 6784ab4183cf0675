import { approximate, getError, getValue } from '@/test/calculator-assertions';

import { calculateRisers, calculateStairs } from './stairs';

const STAIRS = {
  totalRiseMm: 2700,
  availableRunMm: 3525,
  maxRiserMm: 190,
  nosingMm: 25,
  treadThicknessMm: 32,
  riserThicknessMm: 18,
  topFloorThicknessMm: 0,
  bottomFloorThicknessMm: 0,
  stringerWidthMm: 290,
};

function calculateWith(overrides) {
  return calculateStairs({ ...STAIRS, ...overrides });
}

it('divides a 2700 rise into 15 risers of 180', () => {
  expect(getValue(calculateStairs(STAIRS))).toMatchObject({
    riserCount: 15,
    riserHeightMm: 180,
    warnings: [],
  });
});

it('gives the risers before the run is known', () => {
  expect(getValue(calculateRisers({ ...STAIRS, availableRunMm: NaN }))).toEqual({
    finishedRiseMm: 2700,
    riserCount: 15,
    riserHeightMm: 180,
  });
});

it('gives every stringer cut with equal flooring on both floors', () => {
  expect(getValue(calculateWith({ topFloorThicknessMm: 19, bottomFloorThicknessMm: 19 }))).toMatchObject(
    approximate({
      finishedRiseMm: 2700,
      riserCount: 15,
      riserHeightMm: 180,
      goingMm: 250,
      angleDegrees: 35.753887,
      stringerLengthMm: 4312.818104,
      boardLengthMm: 4620.87654,
      marksMm: Array.from({ length: 15 }, (_, index) => index * 308.058436),
      firstRiserCutMm: 167,
      topTreadCutMm: 232,
      topDropMm: 193,
      throatMm: 143.923819,
      stepFormulaMm: 610,
    }),
  );
});

it('subtracts the bottom flooring from the rise', () => {
  const stairs = getValue(
    calculateWith({
      totalRiseMm: 2743.2,
      maxRiserMm: 196.85,
      topFloorThicknessMm: 12.7,
      bottomFloorThicknessMm: 19.05,
    }),
  );
  expect(stairs).toMatchObject(
    approximate({ finishedRiseMm: 2736.85, riserCount: 14, riserHeightMm: 195.4893 }),
  );
});

it('adds no riser for an exact imperial multiple', () => {
  expect(getValue(calculateWith({ totalRiseMm: 2667, maxRiserMm: 7 * 25.4 })).riserCount).toBe(15);
});

it.each([
  [{ totalRiseMm: 150 }, 'single_step', 'totalRiseMm'],
  [{ totalRiseMm: 100_000 }, 'out_of_range', 'totalRiseMm'],
  [{ bottomFloorThicknessMm: 2700 }, 'out_of_range', 'totalRiseMm'],
  [{ maxRiserMm: 1 }, 'too_many_items', 'maxRiserMm'],
  [{ availableRunMm: 25 }, 'out_of_range', 'availableRunMm'],
  [{ availableRunMm: 200 }, 'out_of_range', 'availableRunMm'],
  [{ treadThicknessMm: 180 }, 'out_of_range', 'treadThicknessMm'],
  [{ topFloorThicknessMm: 250 }, 'out_of_range', 'topFloorThicknessMm'],
  [{ stringerWidthMm: 140 }, 'out_of_range', 'stringerWidthMm'],
])('refuses %j with %s on %s', (overrides, code, field) => {
  expect(getError(calculateWith(overrides))).toMatchObject({ code, field });
});

it.each([
  [{ availableRunMm: 2400 }, ['step_formula_out_of_range']],
  [{ stringerWidthMm: 240 }, ['throat_too_small']],
  [{ region: 'australia' }, []],
  [{ region: 'us' }, ['going_too_short']],
  [{ region: 'us', availableRunMm: 25 + 14 * 254 }, []],
  [{ region: 'new_zealand', availableRunMm: 3200 }, ['going_too_short', 'pitch_too_steep']],
  [{ region: 'england', maxRiserMm: 140, availableRunMm: 6000 }, ['riser_too_low', 'going_too_long']],
  [{ region: 'australia', maxRiserMm: 200 }, ['riser_too_high']],
  [{ region: 'australia', totalRiseMm: 3600, availableRunMm: 5000 }, ['too_many_risers']],
  [{ region: 'canada', totalRiseMm: 3800, availableRunMm: 5000 }, ['flight_too_high']],
])('with %j warns of %j', (overrides, warnings) => {
  expect(getValue(calculateWith(overrides)).warnings).toEqual(warnings);
});
