import { getStepFormat } from '@/lib/calculators/models/stairs';
import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { AngleMark, Callout, Dimension, Drawing, Shape } from '@/lib/diagram/drawing';
import { addScaled } from '@/lib/diagram/geometry';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatLength, formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { listInputCallouts } from './input-callouts';
import {
  drawTrimmer,
  FLOOR_LENGTH_MM,
  getStepCorner,
  type StringerGeometry,
  traceStringer,
} from './stringer-geometry';

function drawSteps(inputs: StairsInputs, stairs: StairsValue): Shape[] {
  const { nosingMm, treadThicknessMm, riserThicknessMm } = inputs;
  const shapes: Shape[] = [];
  for (let index = 0; index < stairs.treadCount; index++) {
    const id = getMarkId(index);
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
  const stepFormat = getStepFormat(inputs, stairs, units);
  const firstTreadY = bottomFloorThicknessMm + stairs.riserHeightMm;
  const rightX = availableRunMm + FLOOR_LENGTH_MM;
  return [
    {
      id: 'totalRiseMm',
      from: { x: rightX, y: 0 },
      to: { x: rightX, y: totalRiseMm },
      side: 'right',
      text: formatLengthInput(totalRiseMm, units),
    },
    {
      id: 'availableRunMm',
      from: { x: 0, y: firstTreadY - inputs.treadThicknessMm },
      to: { x: availableRunMm, y: totalRiseMm },
      side: 'below',
      text: formatLengthInput(availableRunMm, units),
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
      text: formatLengthValue(stairs.riserHeightMm, stepFormat),
    },
    {
      id: 'goingMm',
      from: { x: 0, y: firstTreadY },
      to: { x: stairs.goingMm, y: firstTreadY },
      side: 'above',
      isLocal: true,
      isOptional: true,
      text: formatLengthValue(stairs.goingMm, stepFormat),
    },
  ];
}

/** The pitch is marked under the stringer, or at the first nosing if the stringer never leaves the floor. */
function markPitch(inputs: StairsInputs, stairs: StairsValue, stringer: StringerGeometry): AngleMark {
  const firstNosing = { x: 0, y: inputs.bottomFloorThicknessMm + stairs.riserHeightMm };
  const vertex = stringer.plumbCutBottom.y > 0 ? stringer.heel : firstNosing;
  const armLength = stringer.trimmerX - vertex.x;
  return {
    id: 'angleDegrees',
    vertex,
    from: { x: stringer.trimmerX, y: vertex.y },
    to: addScaled(vertex, stringer.slope, armLength / stringer.slope.x),
    text: formatAngle(stairs.angleDegrees),
  };
}

/** The whole flight from the side. Tread `index` has the id `mark-<index>`; the trimmer has the last mark. */
export function drawStairElevation(
  inputs: StairsInputs,
  stairs: StairsValue,
  units: UnitPreferences,
): Drawing {
  const stringer = traceStringer(inputs, stairs, stairs.treadCount);
  const pitch = markPitch(inputs, stairs, stringer);
  const pitchLine: Shape = { kind: 'line', style: 'guide', points: [pitch.vertex, pitch.to] };
  const markCallouts = stairs.marksMm.map((markMm, index): Callout => ({
    side: 'below',
    id: getMarkId(index),
    at: getStepCorner(inputs, stairs, index),
    text: `Mark ${index + 1} · ${formatLengthValue(markMm, units)}`,
  }));
  const stepFormat = getStepFormat(inputs, stairs, units);
  return {
    title: 'Stair elevation',
    summary:
      `${stairs.riserCount} risers of ${formatLength(stairs.riserHeightMm, stepFormat)} ` +
      `with a going of ${formatLength(stairs.goingMm, stepFormat)}, at ${formatAngle(stairs.angleDegrees)}. ` +
      `Total rise ${formatLength(inputs.totalRiseMm, units)}, run ${formatLength(inputs.availableRunMm, units)}, ` +
      `stringer ${formatLength(stairs.stringerLengthMm, units)}.`,
    groundY: 0,
    shapes: [
      ...(pitch.vertex === stringer.heel ? [] : [pitchLine]),
      { ...drawTrimmer(stringer, FLOOR_LENGTH_MM), id: getMarkId(stairs.treadCount) },
      { kind: 'polygon', style: 'timber', points: stringer.outline },
      ...drawFloorFinishes(inputs),
      ...drawSteps(inputs, stairs),
    ],
    dimensions: listDimensions(inputs, stairs, units),
    angles: [pitch],
    callouts: [...listInputCallouts(inputs, stairs, stringer, units), ...markCallouts],
  };
}
