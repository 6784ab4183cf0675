import * as fc from 'fast-check';

import { assertProperty } from '@/test/calculator-assertions';
import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { timberDefinition } from './timber-definition';

const STUDS = { pieces: [{ name: 'Stud', lengthMm: 2310, quantity: 6 }], stockLengthsMm: [4800] };

function getOrder(changes, units = METRIC) {
  const inputs = { ...timberDefinition.createExample(units.unitSystem), ...changes };
  return getOutcome(timberDefinition, inputs, units);
}

it('says what to buy', () => {
  expect(getOrder({ ...STUDS, thicknessMm: 45, widthMm: 90 }).report).toMatchObject({
    caption: 'Buy in 90 × 45',
    headline: '3 × 4.8 m',
  });
});

it('gives imperial stock in whole feet', () => {
  expect(getOrder({ ...STUDS, stockLengthsMm: [4876.8] }, IMPERIAL).report.headline).toBe('3 × 16′');
});

it('says how to cut each length, and what is left after the kerfs', () => {
  const [, cutsTable] = getOrder(STUDS).report.tables;
  expect(cutsTable.listRows()).toMatchObject([
    { cells: ['3 × 4.8 m, each into', '2 × 2310 mm'], detail: 'Leaves 174 mm · Stud' },
  ]);
});

it.each([
  [{ ...STUDS, stockLengthsMm: [2100] }, 'Stud is too long'],
  [{ pieces: [{ lengthMm: 7000, quantity: 1 }] }, 'Piece 1 is too long'],
  [{ kerfMm: NaN }, 'Check the Stock tab'],
  [{ pieces: [] }, 'Nothing to cut yet'],
  [{ stockLengthsMm: [] }, 'Choose your stock'],
])('explains the error of %j', (changes, expected) => {
  expect(getOrder(changes).title).toBe(expected);
});

it('turns to the page that holds a layout', () => {
  expect(
    timberDefinition.findDrawingIndex(
      'layout-4',
      getOrder({
        pieces: [3100, 3200, 3300, 3400, 3500].map((lengthMm) => ({ lengthMm, quantity: 1 })),
      }).solution,
    ),
  ).toBe(1);
});

it('draws no overlapping or clipped labels', () => {
  const pieces = fc.record({
    lengthMm: fc.integer({ min: 20, max: 4800 }),
    quantity: fc.integer({ min: 1, max: 60 }),
  });
  const samples = fc.tuple(
    fc.array(pieces, { minLength: 1, maxLength: 8 }),
    fc.constantFrom(METRIC, IMPERIAL),
    fc.constantFrom(undefined, 'layout-0', 'pieces.0.lengthMm'),
  );
  assertProperty(
    samples,
    ([pieces, units, highlightId]) => {
      const { drawings } = getOrder({ pieces }, units);
      expect(drawings.flatMap((build) => listDrawingFaults(build(highlightId), highlightId))).toEqual([]);
    },
    40,
  );
});

it('keeps the sixteenths of a piece at a coarser fraction', () => {
  const inputs = { pieces: [{ lengthMm: 92.625 * 25.4, quantity: 1 }], stockLengthsMm: [2438.4], kerfMm: 3 };
  const { report } = getOrder(inputs, { ...IMPERIAL, fractionDenominator: 2 });
  expect(report.tables[1].listRows()[0].cells[1]).toBe('1 × 7′ 8 5/8″');
});
