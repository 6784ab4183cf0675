import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { Dimension, Drawing, Point, Shape, Side } from '@/lib/diagram/drawing';
import { addScaled, getDotProduct } from '@/lib/diagram/geometry';
import { clipPolygon } from '@/lib/diagram/polygon';
import { formatLength, formatLengthValue, type LengthFormat } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawTrimmer, getStepCorner, type StringerGeometry, traceStringer } from './stringer-geometry';

type DimensionId = 'firstRiserCutMm' | 'topTreadCutMm' | 'topDropMm' | 'goingMm' | 'riserHeightMm';

/** The first step, the top step, and one between them that is broken to stand for all the others. */
const DRAWN_TREAD_COUNT = 3;
const TRIMMER_WIDTH_MM = 70;
/** The width of the break, as a fraction of the distance between step marks. */
const BREAK_FRACTION = 0.12;

/** The stringer in two pieces, cut square across its middle step, with a break line between them. */
function drawBrokenStringer(inputs: StairsInputs, stairs: StairsValue, stringer: StringerGeometry): Shape[] {
  const { outline, slope, across } = stringer;
  const stepLengthMm = Math.hypot(stairs.riserHeightMm, stairs.goingMm);
  const halfGapMm = (stepLengthMm * BREAK_FRACTION) / 2;
  const breakStart = addScaled(getStepCorner(inputs, stairs, 1), slope, (stairs.goingMm * slope.x) / 2);
  const breakPosition = getDotProduct(breakStart, slope);
  const getBreakPoint = (widthFraction: number, offsetMm: number): Point =>
    addScaled(addScaled(breakStart, across, inputs.stringerWidthMm * widthFraction), slope, offsetMm);

  const lowerPiece = clipPolygon(outline, slope, breakPosition - halfGapMm);
  const upperPiece = clipPolygon(outline, { x: -slope.x, y: -slope.y }, -breakPosition - halfGapMm);
  const breakLine = [
    getBreakPoint(0.05, 0),
    getBreakPoint(0.5, 0),
    getBreakPoint(0.55, 2 * halfGapMm),
    getBreakPoint(0.65, -2 * halfGapMm),
    getBreakPoint(0.7, 0),
    getBreakPoint(1.15, 0),
  ];
  return [
    { kind: 'polygon', style: 'timber', points: lowerPiece },
    { kind: 'polygon', style: 'timber', points: upperPiece },
    { kind: 'line', style: 'outline', points: breakLine },
  ];
}

function listDimensions(
  stairs: StairsValue,
  { trimmerX, upperFloorY }: StringerGeometry,
  [firstCorner, topCorner]: [Point, Point],
  format: LengthFormat,
): Dimension[] {
  const createDimension = (id: DimensionId, name: string, from: Point, to: Point, side: Side): Dimension => {
    const shortText = formatLengthValue(stairs[id], format);
    return { id, from, to, side, text: `${name} ${shortText}`, shortText, isLocal: true, hasLevelText: true };
  };
  const topSeatEnd = { x: trimmerX, y: topCorner.y };
  const trimmerCorner = { x: trimmerX + TRIMMER_WIDTH_MM, y: upperFloorY };
  const dimensions = [
    createDimension('firstRiserCutMm', 'First cut', { x: firstCorner.x, y: 0 }, firstCorner, 'left'),
    createDimension('topTreadCutMm', 'Top cut', topCorner, topSeatEnd, 'above'),
    createDimension('topDropMm', 'Drop', topSeatEnd, trimmerCorner, 'right'),
  ];
  if (stairs.treadCount === 1) return dimensions;
  const firstSeatEnd = { x: firstCorner.x + stairs.goingMm, y: firstCorner.y };
  const topRiserFoot = { x: topCorner.x, y: topCorner.y - stairs.riserHeightMm };
  return [
    ...dimensions,
    createDimension('goingMm', 'Going', firstCorner, firstSeatEnd, 'above'),
    createDimension('riserHeightMm', 'Rise', topRiserFoot, topCorner, 'left'),
  ];
}

/** Both ends of the bare stringer, enlarged, with the cuts that differ from the other steps marked. */
export function drawStringerCuts(inputs: StairsInputs, stairs: StairsValue, units: UnitPreferences): Drawing {
  const format = { ...units, precision: 'fine' } as const;
  const drawnTreadCount = Math.min(stairs.treadCount, DRAWN_TREAD_COUNT);
  const stringer = traceStringer(inputs, stairs, drawnTreadCount);
  const firstCorner = getStepCorner(inputs, stairs, 0);
  const topCorner = getStepCorner(inputs, stairs, drawnTreadCount - 1);

  const throatStart = { x: topCorner.x, y: topCorner.y - stairs.riserHeightMm };
  const throatEnd = addScaled(throatStart, stringer.across, stairs.throatMm);
  // On a very short stringer, the floor or the trimmer cuts off the lower edge opposite the notch.
  const hasThroat = throatEnd.y > 0 && throatEnd.x < stringer.trimmerX;

  const shapes: Shape[] = [
    drawTrimmer(stringer, TRIMMER_WIDTH_MM),
    ...(stairs.treadCount > DRAWN_TREAD_COUNT
      ? drawBrokenStringer(inputs, stairs, stringer)
      : [{ kind: 'polygon', style: 'timber', points: stringer.outline } as const]),
    { kind: 'line', style: 'accent', points: [{ x: firstCorner.x, y: 0 }, firstCorner] },
    { kind: 'line', style: 'accent', points: [topCorner, { x: stringer.trimmerX, y: topCorner.y }] },
  ];
  if (hasThroat)
    shapes.push({ kind: 'line', style: 'guide', id: 'throatMm', points: [throatStart, throatEnd] });
  const throatText = `Throat ${formatLengthValue(stairs.throatMm, units)}`;

  return {
    title: 'Stringer cuts',
    summary:
      `First riser cut ${formatLength(stairs.firstRiserCutMm, format)}. ` +
      `Top tread cut ${formatLength(stairs.topTreadCutMm, format)}, ` +
      `${formatLength(stairs.topDropMm, format)} below the unfinished upper floor. ` +
      `Throat ${formatLength(stairs.throatMm, units)}.`,
    groundY: 0,
    shapes,
    dimensions: listDimensions(stairs, stringer, [firstCorner, topCorner], format),
    notes: hasThroat ? [{ id: 'throatMm', at: throatEnd, side: 'right', text: throatText }] : [],
  };
}
