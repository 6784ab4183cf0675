import type { Dimension } from '../drawing';
import { addScaled, clipSegment, getDotProduct, getPerpendicular, insetBounds } from '../geometry';
import { createBox, getBoxRadius } from '../oriented-box';
import {
  type Annotation,
  createLabel,
  getLabelHeight,
  getLabelWidth,
  type Label,
  type LayoutContext,
  selectFreeLabel,
} from './annotation';
import { type DimensionFrame, getDimensionFrame, getFramePoint, ROW_GAP } from './dimension-frame';

const MAX_STACKED_ROWS = 4;
const TICK_RADIUS = 3;
/** A label has padding and round ends, so it may come closer to a tick than the tick is long. */
const TICK_CLEARANCE = 1;
const LINE_THICKNESS = 4;
/** Where a label tries to sit, as fractions of the free length of its line. */
const LABEL_POSITIONS = [0.5, 0.25, 0.75, 0, 1];

/** Labels for a line that is too short for its text: beside the line, and failing that beyond either end. */
function listOutsideLabels(dimension: Dimension, frame: DimensionFrame, fontSize: number): Label[] {
  const { start, end, offset, axis, normal } = frame;
  const text = dimension.shortText ?? dimension.text;
  const halfWidth = getLabelWidth(text, fontSize) / 2;
  const besideOffset = offset + getLabelHeight(fontSize) / 2 + TICK_RADIUS;
  const labels = [
    getFramePoint(frame, (start + end) / 2, besideOffset),
    getFramePoint(frame, start + halfWidth, besideOffset),
    getFramePoint(frame, end - halfWidth, besideOffset),
    getFramePoint(frame, end + halfWidth + TICK_RADIUS, offset),
    getFramePoint(frame, start - halfWidth - TICK_RADIUS, offset),
  ].map((center) => createLabel(text, center, fontSize, axis));
  if (!dimension.hasLevelText) return labels;

  const midpoint = getFramePoint(frame, (start + end) / 2, offset);
  const distance = getBoxRadius(createLabel(text, midpoint, fontSize).box, normal) + TICK_RADIUS;
  return [createLabel(text, addScaled(midpoint, normal, distance), fontSize), ...labels];
}

function findLabel(dimension: Dimension, frame: DimensionFrame, context: LayoutContext): Label | undefined {
  const { space, fontSize } = context;
  // A zoomed view may show only part of the line, and the label stays on that part.
  const visiblePart = clipSegment(
    getFramePoint(frame, frame.start, frame.offset),
    getFramePoint(frame, frame.end, frame.offset),
    insetBounds(space.bounds, getLabelHeight(fontSize) / 2),
  );
  if (!visiblePart) return undefined;
  const start = getDotProduct(visiblePart[0], frame.axis);
  const end = getDotProduct(visiblePart[1], frame.axis);

  for (const text of dimension.shortText ? [dimension.text, dimension.shortText] : [dimension.text]) {
    const margin = getLabelWidth(text, fontSize) / 2 + TICK_CLEARANCE;
    const freeLength = end - start - 2 * margin;
    if (freeLength < 0) continue;
    for (const fraction of LABEL_POSITIONS) {
      const center = getFramePoint(frame, start + margin + freeLength * fraction, frame.offset);
      const label = createLabel(text, center, fontSize, frame.axis);
      if (space.isFreeForLabel(label.box)) return label;
    }
  }
  if (dimension.isOptional) return undefined;
  const labels = listOutsideLabels(dimension, { ...frame, start, end }, fontSize);
  return dimension.isLocal
    ? selectFreeLabel(labels, context)
    : labels.find(({ box }) => space.isFreeForLabel(box));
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
    const label = context.space.isFreeForLine(lineBox) && findLabel(dimension, { ...frame, offset }, context);
    if (label) return { id: dimension.id, label, lineBox, ...traceLines(frame, offset) };
  }
  return undefined;
}
