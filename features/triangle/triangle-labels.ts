import type { TriangleField } from '@/lib/calculators/triangle';
import { formatLength } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export const TRIANGLE_LABELS: Record<TriangleField, string> = {
  riseMm: 'Rise',
  runMm: 'Run',
  diagonalMm: 'Diagonal',
  angleDegrees: 'Angle',
};

export const SQUARE_LABELS = {
  sideAMm: 'Side A',
  sideBMm: 'Side B',
  measuredDiagonalMm: 'Measured diagonal',
};

export function formatTriangleValue(field: TriangleField, value: number, units: UnitPreferences): string {
  return field === 'angleDegrees' ? formatAngle(value) : formatLength(value, units);
}
