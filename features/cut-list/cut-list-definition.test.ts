import * as fc from 'fast-check';

import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { cutListDefinition } from './cut-list-definition';
import { getPartLetter } from './cut-list-names';

const SHEET = { sheet: { widthMm: 2440, heightMm: 1220 }, kerfMm: 3, trimMm: 0 };
const createInputs = (part, settings = {}) => ({
  ...SHEET,
  ...settings,
  parts: [{ name: 'Door', quantity: 1, canRotate: false, ...part }],
});

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [702, 'AAA'],
])('part %i has the letter %s', (index, expected) => {
  expect(getPartLetter(index)).toBe(expected);
});

test.each([
  ['rotation', createInputs({ widthMm: 600, heightMm: 2000 }), 'Allow it to rotate, and it will fit.'],
  [
    'less trim',
    createInputs({ widthMm: 2440, heightMm: 600 }, { trimMm: 5 }),
    'Use less edge trim, and it will fit.',
  ],
  [
    'a larger sheet',
    createInputs({ widthMm: 3000, heightMm: 600 }),
    'Make it smaller, or use a larger sheet.',
  ],
])('an oversize part is named, with the remedy of %s', (_name, inputs, remedy) => {
  expect(getOutcome(cutListDefinition, inputs).message).toBe(
    `Door is too big for a 2440 × 1220 sheet. ${remedy}`,
  );
});

test('the cut order gives each measurement and the part that it finishes', () => {
  const { report } = getOutcome(cutListDefinition, createInputs({ widthMm: 700, heightMm: 1220 }));

  expect(report.tables[0].listRows()).toEqual([
    {
      id: 'cut-0-0',
      cells: ['1.1', '700'],
      detail: 'On the 2440 × 1220 piece. From the left edge, blade past the line. Finishes A Door.',
    },
  ]);
});

test('an offcut is measured without the kerf', () => {
  const { report } = getOutcome(cutListDefinition, createInputs({ widthMm: 700, heightMm: 1220 }));

  expect(report.tables[1].listRows()[0].cells).toEqual(['Sheet 1', '1737 × 1220']);
});

test('"Fewest possible" needs the lower bound', () => {
  const inputs = createInputs({ widthMm: 2000, heightMm: 1000, quantity: 2 });
  const { value } = getOutcome(cutListDefinition, inputs).solution;
  const getCaption = (sheetCountLowerBound) =>
    cutListDefinition.buildReport({ inputs, value: { ...value, sheetCountLowerBound } }, METRIC).caption;

  expect([getCaption(2), getCaption(1)]).toEqual(['Fewest possible', 'Best found']);
});

test('no label on a sheet overlaps or clips', () => {
  const partArbitrary = fc.record({
    name: fc.constantFrom(undefined, 'Side', 'A very long name for a drawer front'),
    widthMm: fc.integer({ min: 20, max: 2400 }),
    heightMm: fc.integer({ min: 20, max: 1200 }),
    quantity: fc.integer({ min: 1, max: 12 }),
    canRotate: fc.boolean(),
  });
  const highlightArbitrary = fc.constantFrom(
    undefined,
    'cut-0-0',
    'cut-0-5',
    'offcut-0-0',
    'parts.0.widthMm',
  );
  fc.assert(
    fc.property(
      fc.array(partArbitrary, { minLength: 1 }),
      fc.constantFrom(METRIC, IMPERIAL),
      highlightArbitrary,
      (parts, units, highlightId) => {
        const [buildDrawing] = getOutcome(cutListDefinition, { ...SHEET, trimMm: 5, parts }, units).drawings;
        expect(listDrawingFaults(buildDrawing(highlightId), highlightId)).toEqual([]);
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});

test('a cut keeps the sixteenths of its part at a coarser fraction', () => {
  const inputs = createInputs({ widthMm: 23.1875 * 25.4, heightMm: 1220 });
  const { report } = getOutcome(cutListDefinition, inputs, { ...IMPERIAL, fractionDenominator: 2 });

  expect(report.tables[0].listRows()[0].cells[1]).toBe('23 3/16″');
});

test('a cut that spans a decimal kerf is not rounded to a coarser fraction', () => {
  const inputs = createInputs({ widthMm: 23 * 25.4, heightMm: 1220, quantity: 2 }, { kerfMm: 3 });
  const { report } = getOutcome(cutListDefinition, inputs, { ...IMPERIAL, fractionDenominator: 2 });

  // 2440 mm less 23″ and the kerf is 72.94″.
  expect(report.tables[0].listRows()[1].detail).toContain('72 15/16″');
});

test('an error on the Sheet tab gives its own range', () => {
  const inputs = createInputs({ widthMm: 600, heightMm: 300 }, { trimMm: 700 });

  expect(getOutcome(cutListDefinition, inputs)).toMatchObject({
    title: 'Check the Sheet tab',
    message: expect.stringContaining('610 mm'),
  });
});

test('a long list is not packed on the keystroke', () => {
  const inputs = createInputs({ widthMm: 100, heightMm: 100, quantity: 2000 });

  expect(getOutcome(cutListDefinition, inputs).title).toBe('Laying out 2000 parts…');
});

test('an error in a long list shows on the keystroke', () => {
  const inputs = createInputs({ widthMm: 3000, heightMm: 100, quantity: 2000 });

  expect(getOutcome(cutListDefinition, inputs).title).toBe('Door doesn’t fit');
});
