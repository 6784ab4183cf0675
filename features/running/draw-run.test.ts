import * as fc from 'fast-check';

import { calculateRunning } from '@/lib/calculators/running';
import { getValue } from '@/test/calculator-assertions';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { drawRun } from './draw-run';

function drawSegments(segments, unitSystem, highlightId) {
  const inputs = { segments };
  return drawRun(
    { inputs, value: getValue(calculateRunning(inputs)) },
    { unitSystem, fractionDenominator: 16 },
    highlightId,
  );
}

const segmentArbitrary = fc.record({
  lengthMm: fc.integer({ min: 1, max: 99_999 }),
  quantity: fc.constantFrom(1, 1, 2, 20),
  label: fc.constantFrom(undefined, 'Door', 'A very long name for the opening beside the back door'),
});

it('has no overlapping, clipped or missing label', () => {
  fc.assert(
    fc.property(
      fc.array(segmentArbitrary, { maxLength: 12 }),
      fc.constantFrom('metric', 'imperial'),
      fc.constantFrom(undefined, 'mark-0', 'segments.1.lengthMm'),
      (segments, unitSystem, highlightId) => {
        expect(listDrawingFaults(drawSegments(segments, unitSystem, highlightId), highlightId)).toEqual([]);
      },
    ),
    { seed: 6, numRuns: 100 },
  );
});

it('highlights every repeat of the segment being edited', () => {
  const { shapes } = drawSegments(
    [{ lengthMm: 45 }, { lengthMm: 450, quantity: 2 }],
    'metric',
    'segments.1.lengthMm',
  );

  expect(shapes.map(({ id }) => id)).toEqual(['mark-0', 'segments.1.lengthMm', 'segments.1.lengthMm']);
});
