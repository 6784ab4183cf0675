import { getStepFormat } from '@/lib/calculators/models/stairs';
import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { Dimension, Drawing, Point, Shape, Side } from '@/lib/diagram/drawing';
import { addScaled } from '@/lib/diagram/geometry';
import { formatLength, formatLengthValue, type LengthFormat } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawBrokenStringer, locateBreak } from './stringer-break';
import { drawTrimmer, getStepCorner, type StringerGeometry, traceStringer } from './stringer-geometry';

type DimensionId = 'firstRiserCutMm' | 'topTreadCutMm' | 'topDropMm' | 'goingMm' | 'riserHeightMm';

const TRIMMER_WIDTH_MM = 70;
/** How far the throat's guide line runs past the lower edge, to keep its note off the timber. */
const THROAT_OVERRUN_MM = 30;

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
    { ...createDimension('goingMm', 'Going', firstCorner, firstSeatEnd, 'above'), isOptional: true },
    { ...createDimension('riserHeightMm', 'Riser', topRiserFoot, topCorner, 'left'), isOptional: true },
  ];
}

/** Both ends of the bare stringer, enlarged, with the cuts that differ from the other steps marked. */
export function drawStringerCuts(inputs: StairsInputs, stairs: StairsValue, units: UnitPreferences): Drawing {
  const format = getStepFormat(inputs, stairs, units);
  const stringerBreak = locateBreak(inputs, stairs);
  const drawnTreadCount = Math.min(stairs.treadCount, stringerBreak.treadCount);
  const stringer = traceStringer(inputs, stairs, drawnTreadCount);
  const firstCorner = getStepCorner(inputs, stairs, 0);
  const topCorner = getStepCorner(inputs, stairs, drawnTreadCount - 1);

  const throatStart = { x: topCorner.x, y: topCorner.y - stairs.riserHeightMm };
  const throatEnd = addScaled(throatStart, stringer.across, stairs.throatMm + THROAT_OVERRUN_MM);
  // On a very short stringer, the floor or the trimmer cuts off the lower edge opposite the notch.
  const hasThroat = throatEnd.y > 0 && throatEnd.x < stringer.trimmerX;

  const shapes: Shape[] = [
    drawTrimmer(stringer, TRIMMER_WIDTH_MM),
    ...(stairs.treadCount > drawnTreadCount
      ? drawBrokenStringer(stringer, stringerBreak)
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
