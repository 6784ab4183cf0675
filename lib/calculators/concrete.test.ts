import { approximate, getError, getValue } from '@/test/calculator-assertions';

import { calculateConcrete } from './concrete';

const SLAB = { kind: 'slab', lengthMm: 4000, widthMm: 3000, depthMm: 100, quantity: 1 };
const PIERS = { kind: 'pier', diameterMm: 450, depthMm: 900, quantity: 6 };

it('adds waste to a slab', () => {
  expect(getValue(calculateConcrete({ segments: [SLAB], wastePercent: 10 }))).toMatchObject(
    approximate({ netVolumeM3: 1.2, totalVolumeM3: 1.32 }),
  );
});

it('sums a footing and piers', () => {
  const footing = { kind: 'footing', lengthMm: 12_000, widthMm: 300, depthMm: 400, quantity: 1 };
  expect(getValue(calculateConcrete({ segments: [footing, PIERS], wastePercent: 5 }))).toMatchObject(
    approximate({ segmentVolumesM3: [1.44, 0.858833], netVolumeM3: 2.298833, totalVolumeM3: 2.413775 }),
  );
});

it('rounds the metric order up', () => {
  expect(getValue(calculateConcrete({ segments: [SLAB], wastePercent: 10 })).order.metric).toEqual(
    approximate({ truckVolumeM3: 1.4, bags: [{ size: '20 kg', count: 143 }] }),
  );
});

it('orders exactly one cubic yard for 9 by 9 feet at 4 inches', () => {
  const slab = { ...SLAB, lengthMm: 2743.2, widthMm: 2743.2, depthMm: 101.6 };
  const { truckVolumeM3, bags } = getValue(calculateConcrete({ segments: [slab], wastePercent: 0 })).order
    .imperial;
  expect([truckVolumeM3, ...bags.map(({ count }) => count)]).toEqual(approximate([0.764555, 90, 60, 45]));
});

it.each([
  [{ segments: [] }, 'out_of_range', 'segments'],
  [{ segments: [SLAB, { ...PIERS, diameterMm: 0 }] }, 'out_of_range', 'segments.1.diameterMm'],
  [{ segments: [{ ...SLAB, quantity: 1.5 }] }, 'out_of_range', 'segments.0.quantity'],
  [{ segments: [{ ...PIERS, quantity: 2001 }] }, 'too_many_items', 'segments.0.quantity'],
  [{ wastePercent: 101 }, 'out_of_range', 'wastePercent'],
])('refuses %j with %s on %s', (overrides, code, field) => {
  expect(getError(calculateConcrete({ segments: [SLAB], wastePercent: 0, ...overrides }))).toMatchObject({
    code,
    field,
  });
});
