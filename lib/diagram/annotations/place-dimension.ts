import type { Dimension, Point } from '../drawing';
import {
  addScaled,
  clipSegment,
  getDirection,
  getDotProduct,
  getPerpendicular,
  insetBounds,
} from '../geometry';
import { createBox, getBoxRadius } from '../oriented-box';
import { projectPoint, SIDE_NORMALS } from '../projection';
import {
  type Annotation,
  createLabel,
  getLabelHeight,
  getLabelWidth,
  type Label,
  type LayoutContext,
} from './annotation';

/** Space between the subject and the first row of labels, and between rows. */
const SUBJECT_GAP = 4;
const ROW_GAP = 2;
const MAX_STACKED_ROWS = 4;
const TICK_RADIUS = 3;
const LINE_THICKNESS = 4;
/** Where a label tries to sit, as fractions of the free length of its line. */
const LABEL_POSITIONS = [0.5, 0.25, 0.75, 0, 1];

/** A dimension in its own coordinates: positions along `axis`, and offsets along `normal`. */
export interface DimensionFrame {
  from: Point;
  to: Point;
  /** The reading direction of the text: rightwards, or upwards when vertical. */
  axis: Point;
  normal: Point;
  start: number;
  end: number;
  /** The offset of the innermost row that the dimension may use. */
  offset: number;
}

function getNormal({ from, to, side, isAligned }: Dimension): Point {
  if (!isAligned) return SIDE_NORMALS[side];
  const direction = getDirection(from, to);
  const normal = { x: direction.y, y: direction.x };
  return getDotProduct(normal, SIDE_NORMALS[side]) >= 0 ? normal : { x: -normal.x, y: -normal.y };
}

/** `noteExtent` is the offset that notes on the dimension's side reach, or -Infinity. */
export function getDimensionFrame(
  dimension: Dimension,
  noteExtent: number,
  context: LayoutContext,
): DimensionFrame {
  const { projection, silhouette, fontSize } = context;
  const from = projectPoint(dimension.from, projection);
  const to = projectPoint(dimension.to, projection);
  const normal = getNormal(dimension);
  const tangent = getPerpendicular(normal);
  const isReadable = Math.abs(tangent.x) > 1e-6 ? tangent.x > 0 : tangent.y < 0;
  const axis = isReadable ? tangent : { x: -tangent.x, y: -tangent.y };

  let extent = Math.max(getDotProduct(from, normal), getDotProduct(to, normal));
  if (!dimension.isLocal) {
    extent = Math.max(extent, silhouette.getExtent(normal, projection));
    if (!dimension.isAligned) extent = Math.max(extent, noteExtent);
  }
  const labelHeight = getLabelHeight(fontSize);
  const fromPosition = getDotProduct(from, axis);
  const toPosition = getDotProduct(to, axis);
  return {
    from,
    to,
    axis,
    normal,
    start: Math.min(fromPosition, toPosition),
    end: Math.max(fromPosition, toPosition),
    offset: extent + SUBJECT_GAP + labelHeight / 2 + (dimension.row ?? 0) * (labelHeight + ROW_GAP),
  };
}

export function getFramePoint({ axis, normal }: DimensionFrame, position: number, offset: number): Point {
  return { x: axis.x * position + normal.x * offset, y: axis.y * position + normal.y * offset };
}

function findLabel(
  dimension: Dimension,
  frame: DimensionFrame,
  offset: number,
  context: LayoutContext,
): Label | undefined {
  const { space, fontSize } = context;
  const labelHeight = getLabelHeight(fontSize);
  // A zoomed view may show only part of the line, and the label stays on that part.
  const visiblePart = clipSegment(
    getFramePoint(frame, frame.start, offset),
    getFramePoint(frame, frame.end, offset),
    insetBounds(space.bounds, labelHeight / 2),
  );
  if (!visiblePart) return undefined;
  const start = getDotProduct(visiblePart[0], frame.axis);
  const end = getDotProduct(visiblePart[1], frame.axis);

  const tryLabel = (text: string, position: number, labelOffset: number): Label | undefined => {
    const label = createLabel(text, getFramePoint(frame, position, labelOffset), fontSize, frame.axis);
    return space.isFreeForLabel(label.box) ? label : undefined;
  };

  for (const text of dimension.shortText ? [dimension.text, dimension.shortText] : [dimension.text]) {
    const margin = getLabelWidth(text, fontSize) / 2 + TICK_RADIUS;
    const freeLength = end - start - 2 * margin;
    for (const fraction of freeLength >= 0 ? LABEL_POSITIONS : []) {
      const label = tryLabel(text, start + margin + freeLength * fraction, offset);
      if (label) return label;
    }
  }
  if (dimension.isOptional) return undefined;

  const text = dimension.shortText ?? dimension.text;
  if (dimension.hasLevelText) {
    const midpoint = getFramePoint(frame, (start + end) / 2, offset);
    const distance = getBoxRadius(createLabel(text, midpoint, fontSize).box, frame.normal) + TICK_RADIUS;
    const label = createLabel(text, addScaled(midpoint, frame.normal, distance), fontSize);
    if (space.isFreeForLabel(label.box)) return label;
  }

  // Beside the line, centred or flush with either end, and failing that beyond either end.
  const halfWidth = getLabelWidth(text, fontSize) / 2;
  const besideOffset = offset + labelHeight / 2 + TICK_RADIUS;
  return (
    tryLabel(text, (start + end) / 2, besideOffset) ??
    tryLabel(text, start + halfWidth, besideOffset) ??
    tryLabel(text, end - halfWidth, besideOffset) ??
    tryLabel(text, end + halfWidth + TICK_RADIUS, offset) ??
    tryLabel(text, start - halfWidth - TICK_RADIUS, offset)
  );
}

function traceLines(frame: DimensionFrame, offset: number): Pick<Annotation, 'strokes' | 'extensionLines'> {
  const { from, to, axis, normal } = frame;
  const ends = [getFramePoint(frame, frame.start, offset), getFramePoint(frame, frame.end, offset)];
  const tick = addScaled(axis, getPerpendicular(axis), -1);
  const ticks = ends.map((end) => [addScaled(end, tick, -TICK_RADIUS), addScaled(end, tick, TICK_RADIUS)]);
  const extensionLines = [from, to].map((point) => [
    addScaled(point, normal, 2),
    getFramePoint(frame, getDotProduct(point, axis), offset + TICK_RADIUS),
  ]);
  return { strokes: [ends, ...ticks], extensionLines };
}

/** Puts the dimension in the innermost row where both its line and its label are clear. */
export function placeDimension(
  dimension: Dimension,
  noteExtent: number,
  context: LayoutContext,
): Annotation | undefined {
  const frame = getDimensionFrame(dimension, noteExtent, context);
  const length = frame.end - frame.start;
  const labelHeight = getLabelHeight(context.fontSize);
  if (dimension.isOptional && length < labelHeight) return undefined;

  for (let row = 0; row < (dimension.isOptional ? 1 : MAX_STACKED_ROWS); row++) {
    const offset = frame.offset + row * (labelHeight + ROW_GAP);
    const center = getFramePoint(frame, frame.start + length / 2, offset);
    // Slightly short, so that the dimensions of a chain can share their ticks.
    const lineBox = createBox(center, Math.max(length - 1, 0), LINE_THICKNESS, frame.axis);
    const label = context.space.isFreeForLine(lineBox) && findLabel(dimension, frame, offset, context);
    if (label) return { id: dimension.id, label, lineBox, ...traceLines(frame, offset) };
  }
  return undefined;
}
