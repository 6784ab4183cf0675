import { convertToRadians } from '@/lib/calculators/geometry';
import type { LabelledValue } from '@/lib/reports/report';
import { formatLengthValue } from '@/lib/units/format-length';
import { formatDecimal, NO_VALUE_TEXT } from '@/lib/units/format-number';
import { MM_PER_FOOT, type UnitSystem } from '@/lib/units/unit-preferences';

import type { LevelReading } from './level-tracker';
import type { Pose } from './tilt';

/** An axis is named if it has this fraction of the slope: sin 22.5°, which gives eight equal sectors. */
const NAMED_AXIS_FRACTION = 0.38;

/** A reading at the precision that the screen shows. Samples that display alike give equal fields. */
export interface DisplayedReading {
  pose: Pose;
  /** Rounded to 0.1. */
  slopeDegrees: number;
  isLevel: boolean;
  directionText: string;
}

function describeHighSide({ rightDegrees, topDegrees, slopeDegrees }: LevelReading): string {
  const isNamed = (degrees: number): boolean => Math.abs(degrees) >= slopeDegrees * NAMED_AXIS_FRACTION;
  const horizontal = rightDegrees > 0 ? 'right' : 'left';
  const vertical = topDegrees > 0 ? 'top' : 'bottom';
  if (!isNamed(topDegrees)) return `High on the ${horizontal}`;
  return `High at the ${vertical}${isNamed(rightDegrees) ? ` ${horizontal}` : ''}`;
}

export function roundReading(reading: LevelReading): DisplayedReading {
  const { pose, isLevel } = reading;
  return {
    pose,
    isLevel,
    slopeDegrees: Math.round(reading.slopeDegrees * 10) / 10,
    directionText: isLevel ? 'Level' : describeHighSide(reading),
  };
}

/** The slope as a percentage, as a rise per metre or foot, and as a fall of 1 in n. */
export function listSlopeStats(slopeDegrees: number, unitSystem: UnitSystem): LabelledValue[] {
  const gradient = Math.tan(convertToRadians(slopeDegrees));
  const run = 1 / gradient;
  const inchUnits = { unitSystem, fractionDenominator: 16, isInchesOnly: true } as const;
  return [
    { label: 'Slope', value: `${(gradient * 100).toFixed(1)}%` },
    unitSystem === 'metric'
      ? { label: 'mm per m', value: formatDecimal(gradient * 1000, 0) }
      : { label: 'Per foot', value: formatLengthValue(gradient * MM_PER_FOOT, inchUnits) },
    { label: 'Fall', value: gradient === 0 ? NO_VALUE_TEXT : `1 : ${formatDecimal(run, run < 10 ? 1 : 0)}` },
  ];
}
