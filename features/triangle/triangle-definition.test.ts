import * as fc from 'fast-check';

import { setGivenValue } from '@/lib/calculators/models/triangle';
import { roundLength } from '@/lib/units/round-length';
import { assertProperty } from '@/test/calculator-assertions';
import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { triangleDefinition } from './triangle-definition';

const lengths = fc.oneof(fc.integer({ min: 600, max: 6000 }), fc.integer({ min: 50, max: 60_000 }));
const unitChoices = fc.constantFrom(METRIC, IMPERIAL);

function createInputs(values): any {
  return { mode: 'solve', given: Object.entries(values).map(([name, value]) => ({ name, value })) };
}

const solveTriangle = (values, units = METRIC) => getOutcome(triangleDefinition, createInputs(values), units);
const checkCorner = (values, units = METRIC) =>
  getOutcome(triangleDefinition, { mode: 'square', sideAMm: 3000, sideBMm: 4000, ...values }, units);

describe('a right triangle', () => {
  it('reports every value that was not typed', () => {
    expect(solveTriangle({ runMm: 3000, angleDegrees: 22.5 }).report).toMatchObject({
      headline: 'Diagonal 3247 mm',
      stats: [{ label: 'Rise', value: '1243 mm' }, { value: '67.5°' }, { value: '4.97 in 12' }],
      notices: [{ message: 'The slope is 41.4%, or 1 in 2.41.' }],
    });
  });

  it('keeps the filled field when a third is typed after one was emptied', () => {
    const inputs = createInputs({ runMm: 2400, riseMm: NaN });
    expect(setGivenValue(inputs, 'diagonalMm', 3000)).toEqual(
      createInputs({ runMm: 2400, diagonalMm: 3000 }),
    );
  });

  it.each([
    [{ diagonalMm: 400, riseMm: 500 }, 'The diagonal must be longer than the rise, 500 mm.'],
    [{ runMm: 500, angleDegrees: 90 }, 'Use an angle over 0° and under 90°.'],
  ])('says how to fix %j', (values, message) => {
    expect(solveTriangle(values)).toMatchObject({ title: 'No triangle is possible', message });
  });

  it('draws a typed side as it was typed, at a coarser fraction', () => {
    const { drawings } = solveTriangle(
      { riseMm: 3.0625 * 25.4, runMm: 254 },
      { ...IMPERIAL, fractionDenominator: 2 },
    );
    expect(drawings[0]().dimensions.map(({ text }) => text)).toEqual(['10″', '3 1/16″', '10 1/2″']);
  });

  it('draws with no label fault', () => {
    assertProperty(
      fc.tuple(lengths, lengths, unitChoices),
      ([riseMm, runMm, units]) => {
        expect(listDrawingFaults(solveTriangle({ riseMm, runMm }, units).drawings[0]())).toEqual([]);
      },
      100,
    );
  });
});

describe('the square check', () => {
  it.each([
    [undefined, 'Diagonal 5000 mm'],
    [5010, 'Move side B in by 17 mm'],
    [4990, 'Move side B out by 17 mm'],
    [5000, 'It’s square'],
  ])('answers a measured diagonal of %s with "%s"', (measuredDiagonalMm, headline) => {
    expect(checkCorner({ measuredDiagonalMm }).report.headline).toBe(headline);
  });

  it('finds a corner square at the displayed diagonal', () => {
    assertProperty(fc.tuple(lengths, lengths, unitChoices), ([sideAMm, sideBMm, units]) => {
      const measuredDiagonalMm = roundLength(Math.hypot(sideAMm, sideBMm), units);
      expect(checkCorner({ sideAMm, sideBMm, measuredDiagonalMm }, units).report.headline).toBe(
        'It’s square',
      );
    });
  });

  it('gives the diagonal to expect when the measured one is impossible', () => {
    expect(checkCorner({ measuredDiagonalMm: 500 }).message).toBe(
      'Measure again: these sides are square at 5000 mm.',
    );
  });

  it('draws with no label fault', () => {
    const corners = fc.tuple(lengths, lengths, fc.integer({ min: -20, max: 20 }), unitChoices);
    assertProperty(
      corners,
      ([sideAMm, sideBMm, errorMm, units]) => {
        const measuredDiagonalMm = Math.hypot(sideAMm, sideBMm) + errorMm;
        const { drawings } = checkCorner({ sideAMm, sideBMm, measuredDiagonalMm }, units);
        expect(listDrawingFaults(drawings[0]())).toEqual([]);
      },
      100,
    );
  });
});
