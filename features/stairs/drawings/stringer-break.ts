import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { Point, Shape } from '@/lib/diagram/drawing';
import { addScaled, getDotProduct } from '@/lib/diagram/geometry';
import { clipPolygon } from '@/lib/diagram/polygon';

import { getStepCorner, type StringerGeometry, traceStringer } from './stringer-geometry';

/** A break square across the stringer, which stands for the steps that are not drawn. */
export interface StringerBreak {
  /** Where the break crosses the line of the step corners, and the lower edge. */
  start: Point;
  end: Point;
  halfGapMm: number;
  /** The fewest treads that leave both ends of the stringer whole. */
  treadCount: number;
}

/** Half the width of the break, as a fraction of the stringer's width. */
const HALF_GAP_FRACTION = 0.06;
/** The break line, as fractions of the way across the stringer and multiples of the half gap along it. */
const ZIGZAG = [
  [0.05, 0],
  [0.5, 0],
  [0.55, 2],
  [0.65, -2],
  [0.7, 0],
  [1.15, 0],
] as const;

/** Breaks the middle of the lowest seat that lies beyond both the first step and the heel. */
export function locateBreak(inputs: StairsInputs, stairs: StairsValue): StringerBreak {
  const { slope, across, heel, trimmerX: singleTreadEndX } = traceStringer(inputs, stairs, 1);
  const halfGapMm = inputs.stringerWidthMm * HALF_GAP_FRACTION;
  const stepLengthMm = Math.hypot(stairs.riserHeightMm, stairs.goingMm);
  const getSeatMiddle = (index: number): Point =>
    addScaled(getStepCorner(inputs, stairs, index), slope, (stairs.goingMm * slope.x) / 2);

  const heelDistanceMm = getDotProduct(heel, slope) - getDotProduct(getSeatMiddle(0), slope);
  const breakIndex = Math.max(1, Math.ceil((heelDistanceMm + halfGapMm) / stepLengthMm));
  const start = getSeatMiddle(breakIndex);
  const end = addScaled(start, across, inputs.stringerWidthMm);
  const treadsToClearTrimmer = 1 + Math.ceil((end.x + halfGapMm - singleTreadEndX) / stairs.goingMm);
  return { start, end, halfGapMm, treadCount: Math.max(breakIndex + 2, treadsToClearTrimmer) };
}

export function drawBrokenStringer(
  { outline, slope }: StringerGeometry,
  { start, end, halfGapMm }: StringerBreak,
): Shape[] {
  const breakPosition = getDotProduct(start, slope);
  const lowerPiece = clipPolygon(outline, slope, breakPosition - halfGapMm);
  const upperPiece = clipPolygon(outline, { x: -slope.x, y: -slope.y }, -breakPosition - halfGapMm);
  const span = addScaled(end, start, -1);
  const breakLine = ZIGZAG.map(([fraction, offset]) =>
    addScaled(addScaled(start, span, fraction), slope, offset * halfGapMm),
  );
  return [
    { kind: 'polygon', style: 'timber', points: lowerPiece },
    { kind: 'polygon', style: 'timber', points: upperPiece },
    { kind: 'line', style: 'outline', points: breakLine },
  ];
}
