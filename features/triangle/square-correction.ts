import type { SquareCheck, SquareCheckInputs } from '@/lib/calculators/triangle';
import { roundLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export interface SquareCorrection {
  /** `in` is towards the far end of side A, and closes the corner. */
  direction: 'in' | 'out';
  distanceMm: number;
}

/**
 * How to move the far end of side B. Undefined without a measurement, and for one within half a
 * displayed step of the diagonal, so that measuring the displayed diagonal always reads as square.
 */
export function findSquareCorrection(
  { measuredDiagonalMm }: SquareCheckInputs,
  { diagonalMm, offsetMm }: SquareCheck,
  units: UnitPreferences,
): SquareCorrection | undefined {
  if (measuredDiagonalMm === undefined || offsetMm === undefined) return undefined;
  if (roundLength(diagonalMm - measuredDiagonalMm, units) === 0) return undefined;
  return { direction: offsetMm > 0 ? 'in' : 'out', distanceMm: Math.abs(offsetMm) };
}
