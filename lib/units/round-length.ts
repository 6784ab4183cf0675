import { roundHalfUp } from './format-number';
import { MM_PER_INCH, type UnitPreferences } from './unit-preferences';

/** Absorbs floating-point noise, so that a length on a step stays on it. */
const STEP_TOLERANCE = 1e-7;

/** The finest step that `formatLength` shows: a millimetre, or the chosen fraction of an inch. */
function getStepMm({ unitSystem, fractionDenominator }: UnitPreferences): number {
  return unitSystem === 'metric' ? 1 : MM_PER_INCH / fractionDenominator;
}

/** The length that `formatLength` shows for `lengthMm`. */
export function roundLength(lengthMm: number, units: UnitPreferences): number {
  const stepMm = getStepMm(units);
  return roundHalfUp(lengthMm / stepMm) * stepMm;
}

export function floorLength(lengthMm: number, units: UnitPreferences): number {
  const stepMm = getStepMm(units);
  return Math.floor(lengthMm / stepMm + STEP_TOLERANCE) * stepMm;
}

export function ceilLength(lengthMm: number, units: UnitPreferences): number {
  const stepMm = getStepMm(units);
  return Math.ceil(lengthMm / stepMm - STEP_TOLERANCE) * stepMm;
}
