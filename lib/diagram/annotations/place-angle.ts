import { convertToRadians } from '@/lib/calculators/geometry';

import type { AngleMark, Point } from '../drawing';
import {
  addScaled,
  clamp,
  getDirection,
  getDistance,
  getHeadingDegrees,
  getPerpendicular,
  traceArc,
} from '../geometry';
import { getBoxRadius } from '../oriented-box';
import { projectPoint } from '../projection';
import { type Annotation, createLabel, type LayoutContext } from './annotation';

const SQUARE_SIZE = 10;
const MIN_RADIUS = 26;
const MAX_RADIUS = 90;
const LABEL_GAP = 2;

/** Puts the label between the arms where they are far enough apart, and otherwise outside them. */
export function placeAngle(
  angle: AngleMark,
  { projection, fontSize, space }: LayoutContext,
): Annotation | undefined {
  const vertex = projectPoint(angle.vertex, projection);
  const from = projectPoint(angle.from, projection);
  const to = projectPoint(angle.to, projection);
  const fromDirection = getDirection(vertex, from);
  const toDirection = getDirection(vertex, to);
  const armLength = Math.min(getDistance(vertex, from), getDistance(vertex, to));

  const { id, text } = angle;
  if (text === undefined) {
    const size = Math.min(SQUARE_SIZE, armLength / 2);
    const corner = addScaled(vertex, fromDirection, size);
    return {
      id,
      strokes: [[corner, addScaled(corner, toDirection, size), addScaled(vertex, toDirection, size)]],
    };
  }

  const startDegrees = getHeadingDegrees(fromDirection);
  const sweepDegrees = ((getHeadingDegrees(toDirection) - startDegrees + 540) % 360) - 180;
  const bisectorRadians = convertToRadians(startDegrees + sweepDegrees / 2);
  const bisector = { x: Math.cos(bisectorRadians), y: Math.sin(bisectorRadians) };
  const { box } = createLabel(text, vertex, fontSize);
  const labelRadius = getBoxRadius(box, bisector) + LABEL_GAP;
  const minRadius = Math.min(MIN_RADIUS, armLength * 0.6);

  const fromNormal = getPerpendicular(fromDirection);
  const toNormal = getPerpendicular(toDirection);
  const armClearance = Math.max(getBoxRadius(box, fromNormal), getBoxRadius(box, toNormal));
  const clearDistance = armClearance / Math.sin(convertToRadians(Math.abs(sweepDegrees) / 2));
  const insideDistance = Math.max(clearDistance, minRadius + labelRadius);

  const candidates: { center: Point; radius: number }[] = [];
  if (insideDistance + labelRadius <= armLength) {
    const radius = clamp(insideDistance - labelRadius, minRadius, MAX_RADIUS);
    candidates.push({ center: addScaled(vertex, bisector, insideDistance), radius });
  }
  const outwards = -Math.sign(sweepDegrees);
  const besideFromArm = addScaled(
    addScaled(vertex, fromDirection, minRadius),
    fromNormal,
    outwards * (getBoxRadius(box, fromNormal) + LABEL_GAP),
  );
  for (const center of [besideFromArm, addScaled(vertex, bisector, -labelRadius - LABEL_GAP)]) {
    candidates.push({ center, radius: minRadius });
  }

  for (const { center, radius } of candidates) {
    const label = createLabel(text, center, fontSize);
    if (!space.isFreeForLabel(label.box)) continue;
    return {
      id,
      label,
      strokes: [traceArc(vertex, radius, radius, startDegrees, startDegrees + sweepDegrees)],
    };
  }
  return undefined;
}
