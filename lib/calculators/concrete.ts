import { createFailure, createSuccess, type Result } from '@/lib/result';
import { sumBy } from '@/lib/sum-by';
import { M3_PER_CUBIC_FOOT, M3_PER_CUBIC_YARD, type UnitSystem } from '@/lib/units/unit-preferences';

import {
  ceilWithTolerance,
  checkCount,
  checkEach,
  checkInclusiveRange,
  checkLength,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

const MAX_WASTE_PERCENT = 100;

const MM3_PER_M3 = 1e9;

/** How concrete is sold: the truck's order step, and what each size of bag yields. */
const SUPPLY = {
  metric: { truckStepM3: 0.2, bags: [{ size: '20 kg', yieldM3: 1 / 108 }] },
  imperial: {
    truckStepM3: M3_PER_CUBIC_YARD / 4,
    bags: [
      { size: '40 lb', yieldM3: 0.3 * M3_PER_CUBIC_FOOT },
      { size: '60 lb', yieldM3: 0.45 * M3_PER_CUBIC_FOOT },
      { size: '80 lb', yieldM3: 0.6 * M3_PER_CUBIC_FOOT },
    ],
  },
};

export type ConcreteSegment =
  | { kind: 'slab' | 'footing'; lengthMm: number; widthMm: number; depthMm: number; quantity: number }
  | { kind: 'pier'; diameterMm: number; depthMm: number; quantity: number };

export interface ConcreteInputs {
  segments: ConcreteSegment[];
  wastePercent: number;
}

export interface ConcreteOrder {
  /** Rounded up to 0.2 m³ or 1/4 yd³. */
  truckVolumeM3: number;
  /** Alternatives: each size alone makes the whole volume. */
  bags: { size: string; count: number }[];
}

export interface ConcreteValue {
  /** Each segment's volume times its quantity, without waste. */
  segmentVolumesM3: number[];
  netVolumeM3: number;
  totalVolumeM3: number;
  order: Record<UnitSystem, ConcreteOrder>;
}

export type ConcreteError = OutOfRangeError | TooManyItemsError;

function checkSegment(segment: ConcreteSegment, index: number): ConcreteError | undefined {
  const path = `segments.${index}`;
  const planError =
    segment.kind === 'pier'
      ? checkLength(`${path}.diameterMm`, segment.diameterMm)
      : (checkLength(`${path}.lengthMm`, segment.lengthMm) ??
        checkLength(`${path}.widthMm`, segment.widthMm));
  return (
    planError ??
    checkLength(`${path}.depthMm`, segment.depthMm) ??
    checkCount(`${path}.quantity`, segment.quantity)
  );
}

function calculateSegmentVolume(segment: ConcreteSegment): number {
  const areaMm2 =
    segment.kind === 'pier' ? Math.PI * (segment.diameterMm / 2) ** 2 : segment.lengthMm * segment.widthMm;
  return (areaMm2 * segment.depthMm * segment.quantity) / MM3_PER_M3;
}

export function calculateConcreteOrder(volumeM3: number, unitSystem: UnitSystem): ConcreteOrder {
  const { truckStepM3, bags } = SUPPLY[unitSystem];
  return {
    truckVolumeM3: ceilWithTolerance(volumeM3 / truckStepM3) * truckStepM3,
    bags: bags.map(({ size, yieldM3 }) => ({ size, count: ceilWithTolerance(volumeM3 / yieldM3) })),
  };
}

export function calculateConcrete(inputs: ConcreteInputs): Result<ConcreteValue, ConcreteError> {
  const error =
    checkCount('segments', inputs.segments.length) ??
    checkEach(inputs.segments, checkSegment) ??
    checkInclusiveRange('wastePercent', inputs.wastePercent, {
      valueType: 'number',
      minimum: 0,
      maximum: MAX_WASTE_PERCENT,
    });
  if (error) return createFailure(error);

  const segmentVolumesM3 = inputs.segments.map(calculateSegmentVolume);
  const netVolumeM3 = sumBy(segmentVolumesM3, (volumeM3) => volumeM3);
  const totalVolumeM3 = netVolumeM3 * (1 + inputs.wastePercent / 100);
  return createSuccess({
    segmentVolumesM3,
    netVolumeM3,
    totalVolumeM3,
    order: {
      metric: calculateConcreteOrder(totalVolumeM3, 'metric'),
      imperial: calculateConcreteOrder(totalVolumeM3, 'imperial'),
    },
  });
}
