import * as fc from 'fast-check';

import { assertProperty } from '@/test/calculator-assertions';
import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { flooringDefinition } from './flooring-definition';

const FLOOR = { ...flooringDefinition.createExample('metric'), areaWidthMm: 3550 };

const getFloor = (changes = {}, units = METRIC) =>
  getOutcome(flooringDefinition, { ...FLOOR, ...changes }, units);

it('labels a row as a rip only when it is cut', () => {
  expect(getFloor().report.stats).toEqual([
    { label: 'First row', value: '130' },
    { label: 'Last rip', value: '12' },
    { label: 'Gaps', value: '4' },
  ]);
});

it('names the gaps and the rip beside their rows', () => {
  const rows = getFloor({ areaWidthMm: 1000 }).report.tables[0].listRows();
  expect(rows.filter(({ detail }) => detail)).toEqual([
    { id: 'mark-6', cells: ['7', '792'], detail: 'Leave a 2 mm gap before it' },
    { id: 'mark-7', cells: ['8', '922'], detail: 'Rip to 68 mm cover' },
  ]);
});

it('keeps a gap of 1/16″ at a coarser fraction', () => {
  const { report } = getFloor({ expansionGapMm: 25.4 / 16 }, { ...IMPERIAL, fractionDenominator: 4 });
  expect(report.tables[0].listMarks().marks[6].label).toBe('Leave a 1/16″ gap before it');
});

it.each([
  [3550, 'Last row is under 1/3 of a board.'],
  [801, 'The last row is a whole board, and leaves 11 mm at the far wall.'],
])('warns of the last row of an area of %d', (areaWidthMm, message) => {
  expect(getFloor({ areaWidthMm }).report.notices).toEqual([{ tone: 'warning', message }]);
});

it('draws each expansion gap where it falls', () => {
  const { shapes } = getFloor().drawings[0]();
  const gaps = shapes.filter(({ kind, style }) => kind === 'rectangle' && style === 'accent');
  expect(gaps.map(({ x }) => x)).toEqual([790, 1572, 2354, 3136]);
});

it('draws with no label fault', () => {
  const floors = fc.record({
    areaWidthMm: fc.oneof(fc.integer({ min: 50, max: 1000 }), fc.integer({ min: 50, max: 26_000 })),
    coverWidthMm: fc.integer({ min: 60, max: 300 }),
    rowsPerExpansionGap: fc.integer({ min: 1, max: 12 }),
    expansionGapMm: fc.integer({ min: 0, max: 20 }),
    hasBalancedRips: fc.boolean(),
    units: fc.constantFrom(METRIC, IMPERIAL),
    highlightId: fc.constantFrom(undefined, 'mark-0', ...Object.keys(FLOOR)),
  });
  assertProperty(
    floors,
    ({ units, highlightId, ...changes }) => {
      expect(listDrawingFaults(getFloor(changes, units).drawings[0](), highlightId)).toEqual([]);
    },
    100,
  );
});
