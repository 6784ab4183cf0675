import type { TriangleSolveInputs } from '@/lib/calculators/models/triangle';
import type { RightTriangle, TriangleField } from '@/lib/calculators/triangle';
import type { Drawing } from '@/lib/diagram/drawing';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export function drawTriangle(
  { given }: TriangleSolveInputs,
  triangle: RightTriangle,
  units: UnitPreferences,
): Drawing {
  const { riseMm, runMm, diagonalMm, angleDegrees } = triangle;
  const foot = { x: 0, y: 0 };
  const corner = { x: runMm, y: 0 };
  const apex = { x: runMm, y: riseMm };
  const formatSide = (field: TriangleField): string =>
    given.some(({ name }) => name === field)
      ? formatLengthInput(triangle[field], units)
      : formatLengthValue(triangle[field], units);
  return {
    title: 'Right triangle',
    summary: `A right triangle with a rise of ${formatLength(riseMm, units)}, a run of ${formatLength(runMm, units)} and a diagonal of ${formatLength(diagonalMm, units)}, at ${formatAngle(angleDegrees)}.`,
    shapes: [{ kind: 'polygon', style: 'tint', points: [foot, corner, apex] }],
    dimensions: [
      { id: 'runMm', side: 'below', from: foot, to: corner, text: formatSide('runMm') },
      { id: 'riseMm', side: 'right', from: corner, to: apex, text: formatSide('riseMm'), hasLevelText: true },
      {
        id: 'diagonalMm',
        side: riseMm > runMm ? 'left' : 'above',
        from: foot,
        to: apex,
        text: formatSide('diagonalMm'),
        isAligned: true,
      },
    ],
    angles: [
      { id: 'angleDegrees', vertex: foot, from: corner, to: apex, text: formatAngle(angleDegrees) },
      { vertex: corner, from: foot, to: apex },
    ],
  };
}
