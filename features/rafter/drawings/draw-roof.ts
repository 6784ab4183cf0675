import type { RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterValue } from '@/lib/calculators/rafter';
import type { Drawing, Point, Shape } from '@/lib/diagram/drawing';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import { ceilLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { createRafterGeometry } from './rafter-geometry';

const WALL_WIDTH_MM = 90;
/** How much of each wall shows, as a fraction of the span. */
const WALL_HEIGHT_RATIO = 0.1;

/** A pair of common rafters on their walls. */
export function drawRoof(
  inputs: RafterInputs,
  rafter: RafterValue,
  units: UnitPreferences,
  highlightId?: string,
): Drawing {
  const { spanMm, overhangMm, ridgeThicknessMm } = inputs;
  const { getTopPoint, getBottomPoint, traceOutline } = createRafterGeometry(inputs, rafter);
  const formatValue = (lengthMm: number): string => formatLengthValue(lengthMm, units);
  const outline = traceOutline(-overhangMm, rafter.runMm);
  const [tail, heel, peak] = [getTopPoint(-overhangMm), getTopPoint(0), getTopPoint(rafter.runMm)];
  const ridgeBottomY = getBottomPoint(rafter.runMm).y;
  const wallWidth = Math.min(Math.max(WALL_WIDTH_MM, inputs.seatLengthMm), rafter.runMm);
  const wallHeight = spanMm * WALL_HEIGHT_RATIO;
  const walls = [0, spanMm - wallWidth].map((x): Shape => ({
    kind: 'rectangle',
    style: 'masonry',
    x,
    y: -wallHeight,
    width: wallWidth,
    height: wallHeight,
  }));
  const mirrorPoint = ({ x, y }: Point): Point => ({ x: spanMm - x, y });
  const seat = getBottomPoint(inputs.seatLengthMm);
  // There is space for one dimension along the rafter.
  const lengthId = highlightId === 'rafterLengthMm' ? highlightId : 'totalLengthMm';

  return {
    title: 'Common rafters',
    summary: `Rafters ${formatLength(rafter.totalLengthMm, units)} long at ${formatAngle(rafter.angleDegrees)}, over a span of ${formatLength(spanMm, units)}.`,
    shapes: [
      ...walls,
      { kind: 'line', style: 'guide', points: [seat, mirrorPoint(seat)] },
      { kind: 'polygon', style: 'timber', points: outline },
      { kind: 'polygon', style: 'timber', points: outline.map(mirrorPoint) },
      {
        kind: 'rectangle',
        style: 'cutFace',
        id: 'ridgeThicknessMm',
        x: rafter.runMm,
        y: ridgeBottomY,
        width: ridgeThicknessMm,
        height: peak.y - ridgeBottomY,
      },
    ],
    dimensions: [
      {
        id: lengthId,
        from: lengthId === 'totalLengthMm' ? tail : heel,
        to: peak,
        side: 'above',
        isAligned: true,
        text: formatValue(rafter[lengthId]),
      },
      {
        id: 'spanMm',
        from: { x: 0, y: -wallHeight },
        to: { x: spanMm, y: -wallHeight },
        side: 'below',
        text: formatLengthInput(spanMm, units),
      },
      {
        id: 'riseMm',
        from: mirrorPoint(heel),
        to: mirrorPoint(peak),
        side: 'right',
        text: formatValue(rafter.riseMm),
      },
    ],
    angles: [
      {
        id: inputs.pitchMode === 'degrees' ? 'angleDegrees' : 'risePer12',
        vertex: seat,
        from: mirrorPoint(seat),
        to: getBottomPoint(rafter.runMm),
        text: formatAngle(rafter.angleDegrees),
      },
    ],
    callouts: [
      { id: 'overhangMm', at: tail, text: `Overhang ${formatLengthInput(overhangMm, units)}` },
      { id: 'tailLengthMm', at: tail, text: `Tail ${formatValue(rafter.tailLengthMm)}` },
      { id: 'ridgeThicknessMm', at: peak, text: `Ridge ${formatLengthInput(ridgeThicknessMm, units)}` },
      { id: 'runMm', at: { x: rafter.runMm / 2, y: 0 }, text: `Run ${formatValue(rafter.runMm)}` },
      {
        id: 'boardLengthMm',
        at: tail,
        text: `Buy ${formatLengthValue(ceilLength(rafter.boardLengthMm, units), units)}`,
      },
    ],
  };
}
