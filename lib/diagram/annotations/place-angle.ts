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
import { type Annotation, createLabel, type Label, type LayoutContext, selectFreeLabel } from './annotation';

const SQUARE_SIZE = 10;
const MIN_RADIUS = 26;
const MAX_RADIUS = 90;
const LABEL_GAP = 2;

/** Puts the label between the arms where they are far enough apart, and otherwise outside them. */
export function placeAngle(angle: AngleMark, context: LayoutContext): Annotation | undefined {
  const { projection, fontSize, space } = context;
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

  const createAnnotation = (label: Label, radius: number): Annotation => ({
    id,
    label,
    strokes: [traceArc(vertex, radius, radius, startDegrees, startDegrees + sweepDegrees)],
  });
  if (insideDistance + labelRadius <= armLength) {
    const label = createLabel(text, addScaled(vertex, bisector, insideDistance), fontSize);
    const radius = clamp(insideDistance - labelRadius, minRadius, MAX_RADIUS);
    if (space.isFreeForLabel(label.box)) return createAnnotation(label, radius);
  }

  const getCenterBeside = (direction: Point, sign: number): Point => {
    const normal = getPerpendicular(direction);
    return addScaled(
      addScaled(vertex, direction, minRadius),
      normal,
      sign * (getBoxRadius(box, normal) + LABEL_GAP),
    );
  };
  const outsideLabels = [
    getCenterBeside(fromDirection, -Math.sign(sweepDegrees)),
    addScaled(vertex, bisector, -labelRadius - LABEL_GAP),
    getCenterBeside(toDirection, Math.sign(sweepDegrees)),
  ].map((center) => createLabel(text, center, fontSize));
  const label = selectFreeLabel(outsideLabels, context);
  return label && createAnnotation(label, minRadius);
}
