import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { AngleMark, Callout, Dimension, Drawing, Point, Shape, Side } from '@/lib/diagram/drawing';
import { addScaled } from '@/lib/diagram/geometry';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawTrimmer, getStepCorner, type StringerGeometry, traceStringer } from './stringer-geometry';

/** How much of each floor is drawn beyond the stair. */
const FLOOR_LENGTH_MM = 280;

function drawSteps(inputs: StairsInputs, stairs: StairsValue): Shape[] {
  const { nosingMm, treadThicknessMm, riserThicknessMm } = inputs;
  const shapes: Shape[] = [];
  for (let index = 0; index < stairs.treadCount; index++) {
    const id = `mark-${index}`;
    const { x, y } = getStepCorner(inputs, stairs, index);
    const riserX = x - riserThicknessMm;
    const width = stairs.goingMm + nosingMm;
    shapes.push({
      kind: 'rectangle',
      style: 'cutFace',
      id,
      x: riserX - nosingMm,
      y,
      width,
      height: treadThicknessMm,
    });
    if (riserThicknessMm > 0) {
      const height = index === 0 ? y : stairs.riserHeightMm;
      shapes.push({
        kind: 'rectangle',
        style: 'cutFace',
        id,
        x: riserX,
        y: y - height,
        width: riserThicknessMm,
        height,
      });
    }
  }
  return shapes;
}

function drawFloorFinishes(inputs: StairsInputs): Shape[] {
  const finishes = [
    {
      id: 'bottomFloorThicknessMm',
      x: inputs.nosingMm - FLOOR_LENGTH_MM,
      y: 0,
      height: inputs.bottomFloorThicknessMm,
    },
    {
      id: 'topFloorThicknessMm',
      x: inputs.availableRunMm,
      y: inputs.totalRiseMm,
      height: inputs.topFloorThicknessMm,
    },
  ];
  return finishes
    .filter(({ height }) => height > 0)
    .map((finish) => ({ kind: 'rectangle', style: 'cutFace', width: FLOOR_LENGTH_MM, ...finish }));
}

function listDimensions(inputs: StairsInputs, stairs: StairsValue, units: UnitPreferences): Dimension[] {
  const { totalRiseMm, availableRunMm, bottomFloorThicknessMm } = inputs;
  const fineUnits = { ...units, precision: 'fine' } as const;
  const firstTreadY = bottomFloorThicknessMm + stairs.riserHeightMm;
  const rightX = availableRunMm + FLOOR_LENGTH_MM;
  return [
    {
      id: 'totalRiseMm',
      from: { x: rightX, y: 0 },
      to: { x: rightX, y: totalRiseMm },
      side: 'right',
      text: formatLengthValue(totalRiseMm, units),
    },
    {
      id: 'availableRunMm',
      from: { x: 0, y: firstTreadY - inputs.treadThicknessMm },
      to: { x: availableRunMm, y: totalRiseMm },
      side: 'below',
      text: formatLengthValue(availableRunMm, units),
    },
    {
      id: 'stringerLengthMm',
      from: getStepCorner(inputs, stairs, 0),
      to: getStepCorner(inputs, stairs, stairs.treadCount),
      side: 'above',
      isAligned: true,
      text: formatLengthValue(stairs.stringerLengthMm, units),
    },
    {
      id: 'riserHeightMm',
      from: { x: 0, y: bottomFloorThicknessMm },
      to: { x: 0, y: firstTreadY },
      side: 'left',
      isLocal: true,
      isOptional: true,
      text: formatLengthValue(stairs.riserHeightMm, fineUnits),
    },
    {
      id: 'goingMm',
      from: { x: 0, y: firstTreadY },
      to: { x: stairs.goingMm, y: firstTreadY },
      side: 'above',
      isLocal: true,
      isOptional: true,
      text: formatLengthValue(stairs.goingMm, fineUnits),
    },
  ];
}

/** The pitch is marked under the stringer, unless the stringer lies on the floor all the way. */
function markPitch(inputs: StairsInputs, stairs: StairsValue, stringer: StringerGeometry): AngleMark {
  const vertex = stringer.plumbCutBottom.y > 0 ? stringer.heel : getStepCorner(inputs, stairs, 0);
  const armLength = stringer.trimmerX - vertex.x;
  return {
    id: 'angleDegrees',
    vertex,
    from: { x: stringer.trimmerX, y: vertex.y },
    to: addScaled(vertex, stringer.slope, armLength / stringer.slope.x),
    text: formatAngle(stairs.angleDegrees),
  };
}

/** The inputs that are too small to dimension at this scale, each pointed out while it is edited. */
function listInputCallouts(
  inputs: StairsInputs,
  stairs: StairsValue,
  stringer: StringerGeometry,
  units: UnitPreferences,
): Callout[] {
  const { nosingMm, treadThicknessMm, riserThicknessMm, stringerWidthMm } = inputs;
  const corner = getStepCorner(inputs, stairs, Math.floor(stairs.treadCount / 4));
  const riser = { x: corner.x - riserThicknessMm, y: corner.y - stairs.firstRiserCutMm / 2 };
  const treadY = corner.y + treadThicknessMm;
  const createCallout = (id: string, name: string, lengthMm: number, at: Point, side: Side): Callout => ({
    id,
    at,
    side,
    text: `${name} ${formatLengthValue(lengthMm, { ...units, precision: 'fine' })}`,
  });
  const middleCorner = getStepCorner(inputs, stairs, stairs.treadCount / 2);
  const lowerEdge = addScaled(middleCorner, stringer.across, stringerWidthMm);
  const lowerFloor = { x: nosingMm - FLOOR_LENGTH_MM / 2, y: inputs.bottomFloorThicknessMm };
  const upperFloor = { x: stringer.trimmerX + FLOOR_LENGTH_MM / 2, y: stringer.upperFloorY };
  return [
    createCallout('maxRiserMm', 'Each riser', stairs.riserHeightMm, riser, 'left'),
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

/** The whole flight from the side. Tread `index` has the id `mark-<index>`; the trimmer has the last mark. */
export function drawStairElevation(
  inputs: StairsInputs,
  stairs: StairsValue,
  units: UnitPreferences,
): Drawing {
  const stringer = traceStringer(inputs, stairs, stairs.treadCount);
  const markCallouts = stairs.marksMm.map((markMm, index) => ({
    id: `mark-${index}`,
    at: getStepCorner(inputs, stairs, index),
    text: `Mark ${index + 1} · ${formatLengthValue(markMm, units)}`,
  }));
  const fineUnits = { ...units, precision: 'fine' } as const;
  return {
    title: 'Stair elevation',
    summary:
      `${stairs.riserCount} risers of ${formatLength(stairs.riserHeightMm, fineUnits)} ` +
      `with a going of ${formatLength(stairs.goingMm, fineUnits)}, at ${formatAngle(stairs.angleDegrees)}. ` +
      `Total rise ${formatLength(inputs.totalRiseMm, units)}, run ${formatLength(inputs.availableRunMm, units)}, ` +
      `stringer ${formatLength(stairs.stringerLengthMm, units)}.`,
    groundY: 0,
    shapes: [
      { ...drawTrimmer(stringer, FLOOR_LENGTH_MM), id: `mark-${stairs.treadCount}` },
      { kind: 'polygon', style: 'timber', points: stringer.outline },
      ...drawFloorFinishes(inputs),
      ...drawSteps(inputs, stairs),
    ],
    dimensions: listDimensions(inputs, stairs, units),
    angles: [markPitch(inputs, stairs, stringer)],
    callouts: [...listInputCallouts(inputs, stairs, stringer, units), ...markCallouts],
  };
}
