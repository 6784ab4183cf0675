import type { RightTriangle } from '@/lib/calculators/triangle';
import type { Drawing } from '@/lib/diagram/drawing';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export function drawTriangle(triangle: RightTriangle, units: UnitPreferences): Drawing {
  const { riseMm, runMm, diagonalMm, angleDegrees } = triangle;
  const foot = { x: 0, y: 0 };
  const corner = { x: runMm, y: 0 };
  const apex = { x: runMm, y: riseMm };
  const format = (lengthMm: number): string => formatLengthValue(lengthMm, units);
  return {
    title: 'Right triangle',
    summary: `A right triangle with a rise of ${formatLength(riseMm, units)} and a run of ${formatLength(runMm, units)}.`,
    shapes: [{ kind: 'polygon', style: 'tint', points: [foot, corner, apex] }],
    dimensions: [
      { id: 'runMm', side: 'below', from: foot, to: corner, text: format(runMm) },
      { id: 'riseMm', side: 'right', from: corner, to: apex, text: format(riseMm), hasLevelText: true },
      {
        id: 'diagonalMm',
        side: riseMm > runMm ? 'left' : 'above',
        from: foot,
        to: apex,
        text: format(diagonalMm),
        isAligned: true,
      },
    ],
    angles: [
      { id: 'angleDegrees', vertex: foot, from: corner, to: apex, text: formatAngle(angleDegrees) },
      { vertex: corner, from: foot, to: apex },
    ],
  };
}
