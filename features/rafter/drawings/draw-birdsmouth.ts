import type { RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterValue } from '@/lib/calculators/rafter';
import type { Dimension, Drawing } from '@/lib/diagram/drawing';
import { getMidpoint } from '@/lib/diagram/geometry';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { createRafterGeometry, PLATE_CORNER } from './rafter-geometry';

const PLATE_WIDTH_MM = 90;
const PLATE_THICKNESS_MM = 45;

/** The rafter where it sits on the wall plate, enlarged. */
export function drawBirdsmouth(inputs: RafterInputs, rafter: RafterValue, units: UnitPreferences): Drawing {
  const { seatLengthMm, rafterDepthMm } = inputs;
  const { getTopPoint, getBottomPoint, traceOutline } = createRafterGeometry(inputs, rafter);
  const formatValue = (lengthMm: number): string => formatLengthValue(lengthMm, units);
  // The same length of rafter shows on each side of the notch, whatever the pitch.
  const marginMm = (rafterDepthMm * rafter.runMm) / rafter.rafterLengthMm;
  const startX = -Math.min(inputs.overhangMm, marginMm);
  const endX = Math.min(rafter.runMm, seatLengthMm + marginMm);
  const plateHeight = Math.max(PLATE_THICKNESS_MM, rafter.heelHeightMm);
  const seatEnd = getBottomPoint(seatLengthMm);
  const notchDimensions: Dimension[] = [
    {
      id: 'seatLengthMm',
      from: PLATE_CORNER,
      to: seatEnd,
      side: 'below',
      text: `Seat ${formatLengthInput(seatLengthMm, units)}`,
    },
    {
      id: 'heelHeightMm',
      from: getBottomPoint(0),
      to: PLATE_CORNER,
      side: 'left',
      hasLevelText: true,
      text: `Heel ${formatValue(rafter.heelHeightMm)}`,
    },
  ];

  return {
    title: 'Birdsmouth',
    summary: `A seat of ${formatLength(seatLengthMm, units)} and a heel of ${formatLength(rafter.heelHeightMm, units)}, leaving ${formatLength(rafter.heightAbovePlateMm, units)} above the plate.`,
    shapes: [
      {
        kind: 'rectangle',
        style: 'masonry',
        x: 0,
        y: -plateHeight,
        width: Math.max(PLATE_WIDTH_MM, seatLengthMm),
        height: plateHeight,
      },
      { kind: 'polygon', style: 'timber', points: traceOutline(startX, endX) },
      { kind: 'line', style: 'guide', points: [PLATE_CORNER, getTopPoint(0)] },
    ],
    dimensions: [
      ...(seatLengthMm > 0 ? notchDimensions : []),
      {
        id: 'heightAbovePlateMm',
        from: PLATE_CORNER,
        to: getTopPoint(0),
        side: 'right',
        text: `${formatValue(rafter.heightAbovePlateMm)} above plate`,
      },
    ],
    callouts: [
      {
        id: 'rafterDepthMm',
        at: getTopPoint(endX / 2),
        text: `Depth ${formatLengthInput(rafterDepthMm, units)}`,
      },
      {
        id: 'plumbCut',
        at: getBottomPoint(0),
        side: 'left',
        text: `Plumb ${formatAngle(rafter.plumbCutDegrees)}`,
      },
      {
        id: 'seatCut',
        at: getMidpoint(PLATE_CORNER, seatEnd),
        text: `Seat ${formatAngle(rafter.seatCutDegrees)}`,
      },
      { id: 'notchDepthMm', at: PLATE_CORNER, text: `Notch ${formatValue(rafter.notchDepthMm)} deep` },
    ],
  };
}
