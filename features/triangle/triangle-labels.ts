import type { TriangleField } from '@/lib/calculators/triangle';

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
