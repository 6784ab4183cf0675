import { convertToRadians } from '@/lib/calculators/geometry';
import type { SquareCheck, SquareCheckInputs } from '@/lib/calculators/triangle';
import type { Drawing, Point, Shape } from '@/lib/diagram/drawing';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { findSquareCorrection } from './square-correction';

/** A real error is a fraction of a degree, so side B is drawn at least this far from square. */
const MIN_LEAN_DEGREES = 12;
/** The arrow's head, as a fraction of its length. */
const ARROW_HEAD_RATIO = 0.4;

const CORNER = { x: 0, y: 0 };

/** A level arrow from `tail` to the line where side B is square. */
function drawArrow(tail: Point): Shape {
  const { x, y } = tail;
  const headX = x * ARROW_HEAD_RATIO;
  const tip = { x: 0, y };
  const points = [
    tail,
    { x: headX, y },
    { x: headX, y: y + headX / 2 },
    tip,
    { x: headX, y: y - headX / 2 },
    { x: headX, y },
  ];
  return { kind: 'polygon', style: 'accent', points };
}

export function drawSquare(inputs: SquareCheckInputs, check: SquareCheck, units: UnitPreferences): Drawing {
  const { sideAMm, sideBMm, measuredDiagonalMm } = inputs;
  const correction = findSquareCorrection(inputs, check, units);
  const errorDegrees = correction ? (check.cornerAngleDegrees ?? 90) - 90 : 0;
  const leanDegrees = Math.sign(errorDegrees) * Math.max(MIN_LEAN_DEGREES, Math.abs(errorDegrees));
  const lean = convertToRadians(leanDegrees);
  const endA = { x: sideAMm, y: 0 };
  const endB = { x: -sideBMm * Math.sin(lean), y: sideBMm * Math.cos(lean) };
  const sideBText = `B ${formatLengthInput(sideBMm, units)}`;
  const outline: Shape = { kind: 'polygon', style: 'tint', points: [CORNER, endA, endB] };
  const drawing: Drawing = {
    title: 'Square check',
    summary: `A corner that is square at a diagonal of ${formatLength(check.diagonalMm, units)}.`,
    shapes: [outline],
    dimensions: [
      {
        id: 'sideAMm',
        side: 'below',
        from: CORNER,
        to: endA,
        text: `A ${formatLengthInput(sideAMm, units)}`,
      },
      { id: 'sideBMm', side: 'left', from: CORNER, to: endB, text: sideBText, isAligned: true },
      {
        id: 'measuredDiagonalMm',
        side: sideBMm > sideAMm ? 'right' : 'above',
        from: endB,
        to: endA,
        text:
          measuredDiagonalMm === undefined
            ? formatLengthValue(check.diagonalMm, units)
            : formatLengthInput(measuredDiagonalMm, units),
        isAligned: true,
      },
    ],
  };
  if (!correction) return { ...drawing, angles: [{ vertex: CORNER, from: endA, to: endB }] };

  const squareLine: Shape = { kind: 'line', style: 'guide', points: [CORNER, { x: 0, y: sideBMm }] };
  return {
    ...drawing,
    shapes: [outline, squareLine, drawArrow(endB)],
    caption: Math.abs(errorDegrees) < MIN_LEAN_DEGREES ? 'Lean exaggerated' : undefined,
  };
}
