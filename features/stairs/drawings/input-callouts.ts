import { getStepFormat } from '@/lib/calculators/models/stairs';
import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { Callout, Point, Side } from '@/lib/diagram/drawing';
import { getMidpoint } from '@/lib/diagram/geometry';
import { formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { FLOOR_LENGTH_MM, getStepCorner, type StringerGeometry } from './stringer-geometry';

/** The inputs that are too small to dimension at this scale, each with a callout while it is edited. */
export function listInputCallouts(
  inputs: StairsInputs,
  stairs: StairsValue,
  stringer: StringerGeometry,
  units: UnitPreferences,
): Callout[] {
  const { nosingMm, treadThicknessMm, riserThicknessMm, stringerWidthMm } = inputs;
  const corner = getStepCorner(inputs, stairs, Math.floor(stairs.treadCount * 0.7));
  const riser = {
    x: corner.x - riserThicknessMm,
    y: corner.y - (stairs.riserHeightMm - treadThicknessMm) / 2,
  };
  const treadY = corner.y + treadThicknessMm;
  const riserHeight = formatLengthValue(stairs.riserHeightMm, getStepFormat(inputs, stairs, units));
  const createCallout = (id: string, name: string, lengthMm: number, at: Point, side: Side): Callout => ({
    id,
    at,
    side,
    text: `${name} ${formatLengthInput(lengthMm, units)}`,
  });
  const { heel, plumbCutBottom } = stringer;
  const lowerEdge = plumbCutBottom.y > 0 ? getMidpoint(heel, plumbCutBottom) : plumbCutBottom;
  const lowerFloor = { x: nosingMm - FLOOR_LENGTH_MM / 2, y: inputs.bottomFloorThicknessMm };
  const upperFloor = { x: stringer.trimmerX + FLOOR_LENGTH_MM / 2, y: stringer.upperFloorY };
  return [
    { id: 'maxRiserMm', at: riser, side: 'left', text: `Each riser ${riserHeight}` },
    createCallout('nosingMm', 'Nosing', nosingMm, { x: riser.x - nosingMm, y: treadY }, 'left'),
    createCallout(
      'treadThicknessMm',
      'Tread',
      treadThicknessMm,
      { x: corner.x + stairs.goingMm / 2, y: treadY },
      'above',
    ),
    createCallout('riserThicknessMm', 'Riser board', riserThicknessMm, riser, 'left'),
    createCallout('stringerWidthMm', 'Stringer', stringerWidthMm, lowerEdge, 'below'),
    createCallout('bottomFloorThicknessMm', 'Flooring', inputs.bottomFloorThicknessMm, lowerFloor, 'above'),
    createCallout('topFloorThicknessMm', 'Flooring', inputs.topFloorThicknessMm, upperFloor, 'below'),
  ];
}
