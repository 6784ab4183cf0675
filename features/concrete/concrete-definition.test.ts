import * as fc from 'fast-check';

import { assertProperty } from '@/test/calculator-assertions';
import { getOutcome, IMPERIAL, METRIC } from '@/test/calculator-outcome';
import { listDrawingFaults } from '@/test/diagram/label-faults';

import { concreteDefinition } from './concrete-definition';

const SLAB = { kind: 'slab', lengthMm: 4000, widthMm: 3000, depthMm: 100, quantity: 1 } as const;
const PIERS = { kind: 'pier', diameterMm: 450, depthMm: 900, quantity: 6 } as const;

it('lists each segment, the waste and the total', () => {
  const { report } = getOutcome(concreteDefinition, { segments: [SLAB, PIERS], wastePercent: 10 });
  expect(report.tables[0].listRows().map(({ cells, detail }) => [...cells, detail])).toEqual([
    ['Slab 1', '1.2 m³', '4000 × 3000 × 100 mm deep'],
    ['Pier 2', '0.859 m³', '6 of Ø 450 × 900 mm deep'],
    ['Waste', '0.206 m³', '10% of 2.06 m³'],
    ['Total', '2.26 m³', undefined],
  ]);
});

it('gives imperial sections in inches and plans in feet', () => {
  const footing = { kind: 'footing', lengthMm: 3048, widthMm: 406.4, depthMm: 304.8, quantity: 1 };
  const pier = { kind: 'pier', diameterMm: 304.8, depthMm: 1219.2, quantity: 1 };
  const rows = getOutcome(
    concreteDefinition,
    { segments: [footing, pier], wastePercent: 0 },
    IMPERIAL,
  ).report.tables[0].listRows();
  expect(rows.slice(0, 2).map(({ detail }) => detail)).toEqual([
    '10′ 0″ × 16″ × 12″ deep',
    'Ø 12″ × 48″ deep',
  ]);
});

it('orders a slab of 40 ft³ by truck or in each size of bag', () => {
  const { report } = getOutcome(concreteDefinition, concreteDefinition.createExample('imperial'), IMPERIAL);
  expect(report.tables[1].listRows().map(({ cells }) => cells[1])).toEqual(['1.5 yd³', '134', '89', '67']);
});

it.each(['metric', 'imperial'] as const)('has a %s example that needs no Pro', (unitSystem) => {
  expect(concreteDefinition.findGatedAction(concreteDefinition.createExample(unitSystem))).toBeUndefined();
});

it.each([
  ['addConcreteSegment', { segments: [SLAB, PIERS], wastePercent: 0 }],
  ['setConcreteWaste', { segments: [SLAB], wastePercent: 5 }],
])('gates the result behind %s', (type, inputs) => {
  expect(concreteDefinition.findGatedAction(inputs)).toEqual({ type });
});

it.each([
  ['segments.12.depthMm', 12],
  ['segments.3', 3],
  ['wastePercent', undefined],
])('turns from %s to the drawing at index %s', (focusId, index) => {
  expect(concreteDefinition.findDrawingIndex(focusId, undefined)).toBe(index);
});

it('draws with no label fault', () => {
  const lengths = fc.oneof(fc.integer({ min: 50, max: 1000 }), fc.integer({ min: 50, max: 60_000 }));
  const segments = fc.record({
    kind: fc.constantFrom('slab', 'footing', 'pier'),
    lengthMm: lengths,
    widthMm: lengths,
    diameterMm: lengths,
    depthMm: lengths,
    quantity: fc.constantFrom(1, 200),
  });
  assertProperty(
    fc.tuple(segments, fc.constantFrom(METRIC, IMPERIAL)),
    ([segment, units]) => {
      const { drawings } = getOutcome(concreteDefinition, { segments: [segment], wastePercent: 0 }, units);
      expect(listDrawingFaults(drawings[0]())).toEqual([]);
    },
    100,
  );
});
