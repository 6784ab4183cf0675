import * as fc from 'fast-check';

import { calculateSpacing } from '@/lib/calculators/spacing';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { drawSpacing } from './draw-spacing';

test('no label overlaps, clips or goes missing', () => {
  const inputsArbitrary = fc.record({
    spanMm: fc.integer({ min: 80, max: 30_000 }),
    itemWidthMm: fc.integer({ min: 10, max: 75 }),
    maxGapMm: fc.integer({ min: 75, max: 200 }),
  });
  const highlightArbitrary = fc.constantFrom(undefined, 'maxGapMm', 'mark-0');
  fc.assert(
    fc.property(
      inputsArbitrary,
      fc.constantFrom('metric', 'imperial'),
      highlightArbitrary,
      (inputs, unitSystem, highlightId) => {
        const drawing = drawSpacing(inputs, calculateSpacing(inputs).value, {
          unitSystem,
          fractionDenominator: 16,
        });
        expect(listDrawingFaults(drawing, highlightId)).toEqual([]);
      },
    ),
    { seed: 9, numRuns: 60 },
  );
});
