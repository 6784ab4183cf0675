import * as fc from 'fast-check';

import { rafterModel } from '@/lib/calculators/models/rafter';
import { getDistance } from '@/lib/diagram/geometry';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { drawBirdsmouth } from './draw-birdsmouth';
import { drawHip } from './draw-hip';
import { drawRoof } from './draw-roof';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 60 };
const METRIC = { unitSystem: 'metric', fractionDenominator: 16 };

const inputsArbitrary = fc.record({
  pitchMode: fc.constant('degrees'),
  spanMm: fc.integer({ min: 1200, max: 20_000 }),
  angleDegrees: fc.integer({ min: 3, max: 60 }),
  overhangMm: fc.constantFrom(0, 300, 900),
  ridgeThicknessMm: fc.constantFrom(0, 45),
  rafterDepthMm: fc.constantFrom(90, 190, 290),
  seatLengthMm: fc.constantFrom(0, 45, 90),
  rafterSpacingMm: fc.constantFrom(400, 900),
});

test.each([
  ['roof', drawRoof],
  ['birdsmouth', drawBirdsmouth],
  ['hip', drawHip],
])('no label of the %s overlaps, clips or goes missing', (_name, draw) => {
  fc.assert(
    fc.property(inputsArbitrary, fc.constantFrom('metric', 'imperial'), (inputs, unitSystem) => {
      const drawing = draw(inputs, rafterModel.calculate(inputs).value, { ...METRIC, unitSystem });
      expect(listDrawingFaults(drawing)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['totalLengthMm', drawRoof],
  ['rafterLengthMm', drawRoof],
  ['hipLengthMm', drawHip],
])('%s is drawn to scale', (id, draw) => {
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const rafter = rafterModel.calculate(inputs).value;
      const { from, to } = draw(inputs, rafter, METRIC, id).dimensions.find(
        (dimension) => dimension.id === id,
      );
      expect(getDistance(from, to)).toBeCloseTo(rafter[id], 6);
    }),
    PROPERTY_OPTIONS,
  );
});
