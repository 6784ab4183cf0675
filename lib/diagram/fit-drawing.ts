import { LabelSpace, type LayoutContext } from './annotations/annotation';
import { getDimensionFrame, getFramePoint } from './annotations/dimension-frame';
import { placeAngle } from './annotations/place-angle';
import { placeDimension } from './annotations/place-dimension';
import { createNoteLabel, measureNoteExtents } from './annotations/place-note';
import type { Dimension, Drawing, Note, Point } from './drawing';
import { type Bounds, getBounds, getCorners, insetBounds } from './geometry';
import { convertBoundsToBox, createBox, doBoxesOverlap, type OrientedBox } from './oriented-box';
import { projectBounds, type Projection, unprojectBounds } from './projection';
import type { Silhouette } from './silhouette';

export interface FitRequest {
  drawing: Drawing;
  silhouette: Silhouette;
  boundingNotes: Note[];
  viewport: Bounds;
  /** Areas along the top edge that nothing may enter. */
  reservedAreas: Bounds[];
  fontSize: number;
}

const PADDING = 8;
const UNBOUNDED: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };
/** The search covers this fraction of the scale at which the bare shapes fill the view, up to all of it. */
const MIN_SCALE_FRACTION = 0.15;
const BISECTION_COUNT = 7;
/** Where the drawing tries to sit in the spare space, as fractions of it: centred, then away from the top left. */
const ALIGNMENTS: Point[] = [
  { x: 0.5, y: 0.5 },
  { x: 0.5, y: 0.75 },
  { x: 0.75, y: 0.5 },
  { x: 0.5, y: 1 },
  { x: 1, y: 0.5 },
  { x: 1, y: 1 },
];

/** Adds the annotations that fitting makes space for: angles, then the dimensions that are not optional. */
export function addRequiredAnnotations(
  drawing: Drawing,
  boundingNotes: Note[],
  context: LayoutContext,
): void {
  const noteExtents = measureNoteExtents(boundingNotes, context);
  for (const angle of drawing.angles ?? []) context.space.add(placeAngle(angle, context));
  for (const dimension of drawing.dimensions ?? []) {
    if (!dimension.isOptional)
      context.space.add(placeDimension(dimension, noteExtents[dimension.side], context));
  }
}

/** One optional dimension for each outer row, so that the row gets its space. */
function selectRowSamples(dimensions: Dimension[]): Dimension[] {
  const outerDimensions = dimensions.filter(({ isOptional, isLocal }) => isOptional && !isLocal);
  return [...new Map(outerDimensions.map((item) => [`${item.side} ${item.row ?? 0}`, item])).values()];
}

/** The boxes that annotations occupy at `scale`, with the drawing's origin at (0, 0). */
function measureAnnotations(request: FitRequest, rowSamples: Dimension[], scale: number): OrientedBox[] {
  const { drawing, silhouette, boundingNotes, fontSize } = request;
  const space = new LabelSpace(UNBOUNDED, []);
  const context = { projection: { scale, x: 0, y: 0 }, fontSize, silhouette, space };
  addRequiredAnnotations(drawing, boundingNotes, context);

  const boxes = boundingNotes.map((note) => createNoteLabel(note, context).box);
  for (const { label, lineBox } of space.annotations) {
    if (label) boxes.push(label.box);
    if (lineBox) boxes.push(lineBox);
  }
  const noteExtents = measureNoteExtents(boundingNotes, context);
  for (const dimension of rowSamples) {
    const frame = getDimensionFrame(dimension, noteExtents[dimension.side], context);
    const center = getFramePoint(frame, (frame.start + frame.end) / 2, frame.offset);
    boxes.push(createBox(center, frame.end - frame.start, fontSize, frame.axis));
  }
  return boxes;
}

function alignContent(content: Bounds, area: Bounds, alignment: Point, scale: number): Projection {
  const spareWidth = area.maxX - area.minX - (content.maxX - content.minX);
  const spareHeight = area.maxY - area.minY - (content.maxY - content.minY);
  return {
    scale,
    x: area.minX - content.minX + spareWidth * alignment.x,
    y: area.minY - content.minY + spareHeight * alignment.y,
  };
}

/** The projection at `scale` that keeps everything in `area` and out of the reserved areas, if there is one. */
function findProjection(
  request: FitRequest,
  boxes: OrientedBox[],
  area: Bounds,
  scale: number,
): Projection | undefined {
  const { silhouette, reservedAreas } = request;
  const shapeBounds = projectBounds(silhouette.bounds, { scale, x: 0, y: 0 });
  const content = getBounds([shapeBounds, ...boxes.map((box) => box.bounds)].flatMap(getCorners));
  const isTooWide = content.maxX - content.minX > area.maxX - area.minX;
  const isTooTall = content.maxY - content.minY > area.maxY - area.minY;
  if (isTooWide || isTooTall) return undefined;

  const isClear = (reserved: Bounds, projection: Projection): boolean => {
    const { center, width, height } = convertBoundsToBox(reserved);
    const shifted = createBox({ x: center.x - projection.x, y: center.y - projection.y }, width, height);
    return (
      !boxes.some((box) => doBoxesOverlap(box, shifted)) &&
      !silhouette.overlapsArea(unprojectBounds(reserved, projection))
    );
  };
  return ALIGNMENTS.map((alignment) => alignContent(content, area, alignment, scale)).find((projection) =>
    reservedAreas.every((reserved) => isClear(reserved, projection)),
  );
}

/** Finds by bisection the largest scale at which the shapes and their required annotations fit. */
export function fitDrawing(request: FitRequest): Projection {
  const area = insetBounds(request.viewport, PADDING);
  const { bounds } = request.silhouette;
  const fillScale = Math.min(
    Math.max(area.maxX - area.minX, 1) / (bounds.maxX - bounds.minX),
    Math.max(area.maxY - area.minY, 1) / (bounds.maxY - bounds.minY),
  );
  const rowSamples = selectRowSamples(request.drawing.dimensions ?? []);

  let high = Number.isFinite(fillScale) ? fillScale : 1;
  let low = high * MIN_SCALE_FRACTION;
  // If no scale fits, the shapes are drawn at half size and the labels that have no space are left out.
  const halfSizeBounds = projectBounds(bounds, { scale: high / 2, x: 0, y: 0 });
  let best = alignContent(halfSizeBounds, area, { x: 0.5, y: 0.5 }, high / 2);
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const scale = (low + high) / 2;
    const projection = findProjection(request, measureAnnotations(request, rowSamples, scale), area, scale);
    if (projection) {
      best = projection;
      low = scale;
    } else {
      high = scale;
    }
  }
  return best;
}
