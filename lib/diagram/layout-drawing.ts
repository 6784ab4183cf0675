import { SPACING, TOUCH_TARGET } from '@/constants/theme';

import {
  createLabel,
  getLabelWidth,
  type Label,
  LABEL_PADDING_X,
  LabelSpace,
  type LayoutContext,
} from './annotations/annotation';
import { addCallout, findCallout } from './annotations/place-callout';
import { placeDimension } from './annotations/place-dimension';
import { measureNoteExtents, placeNote, selectBoundingNotes } from './annotations/place-note';
import { addShapeLabel } from './annotations/place-shape-label';
import type { Drawing, Note } from './drawing';
import { addRequiredAnnotations, fitDrawing } from './fit-drawing';
import { type Bounds, insetBounds } from './geometry';
import { convertBoundsToBox } from './oriented-box';
import { convertLabelToText, paintAnnotations, paintExtensionLines } from './paint-annotations';
import { paintShapes } from './paint-shapes';
import { formatPolyline } from './path-data';
import { type Projection, projectPoint } from './projection';
import { FITTED_VIEW, type Scene, type ScenePath, type SceneText, type ViewTransform } from './scene';
import { Silhouette } from './silhouette';
import { truncateText } from './text-metrics';

export interface LayoutOptions {
  width: number;
  height: number;
  highlightId?: string;
  view?: ViewTransform;
  fontSize?: number;
  /** Keeps the top-left corner clear for the expand button. True by default. */
  hasCornerButton?: boolean;
}

export const MIN_FONT_SIZE = 12;
export const CORNER_BUTTON_INSET = SPACING.sm;

const CORNER_SIZE = CORNER_BUTTON_INSET + TOUCH_TARGET + SPACING.xs;
export const CORNER_BUTTON_AREA: Bounds = { minX: 0, minY: 0, maxX: CORNER_SIZE, maxY: CORNER_SIZE };

const EDGE_MARGIN = 3;
/** The ground line is drawn below `groundY` by half its stroke, so that shapes stand on it. */
const GROUND_OFFSET = 2;

function createCaption(caption: string, width: number, fontSize: number, hasCornerButton: boolean): Label {
  const right = width - SPACING.sm;
  const left = hasCornerButton ? CORNER_SIZE : SPACING.sm;
  const text = truncateText(caption, fontSize, right - left - 2 * LABEL_PADDING_X);
  return createLabel(
    text,
    { x: right - getLabelWidth(text, fontSize) / 2, y: SPACING.md + fontSize / 2 },
    fontSize,
  );
}

function paintGround(groundY: number, projection: Projection, width: number): ScenePath {
  const y = projectPoint({ x: 0, y: groundY }, projection).y + GROUND_OFFSET;
  return { style: 'ground', data: formatPolyline([0, width].map((x) => ({ x, y }))) };
}

/** Adds the annotations that appear only where there is space left for them. */
function addOptionalAnnotations(drawing: Drawing, boundingNotes: Note[], context: LayoutContext): void {
  const noteExtents = measureNoteExtents(boundingNotes, context);
  for (const dimension of drawing.dimensions ?? []) {
    if (dimension.isOptional)
      context.space.add(placeDimension(dimension, noteExtents[dimension.side], context));
  }
  for (const note of drawing.notes ?? []) context.space.add(placeNote(note, context));
}

function addShapeLabels(context: LayoutContext, highlightId: string | undefined): SceneText[] {
  return context.silhouette.outlines.flatMap((outline) => {
    const { id, style } = outline.shape;
    const isOnAccent =
      style === 'accent' || (id !== undefined && id === highlightId && style !== 'invisible');
    return addShapeLabel(outline, context).map((line) =>
      convertLabelToText(line, isOnAccent ? 'onAccent' : 'shapeLabel', context.fontSize),
    );
  });
}

/** Fits `drawing` to the view, to scale, and places its labels so that none overlaps or is clipped. */
export function layoutDrawing(drawing: Drawing, options: LayoutOptions): Scene {
  const {
    width,
    height,
    highlightId,
    view = FITTED_VIEW,
    fontSize = MIN_FONT_SIZE,
    hasCornerButton = true,
  } = options;
  const viewport = { minX: 0, minY: 0, maxX: width, maxY: height };
  const silhouette = new Silhouette(drawing.shapes);
  const boundingNotes = selectBoundingNotes(drawing.notes ?? []);
  const captions = drawing.caption ? [createCaption(drawing.caption, width, fontSize, hasCornerButton)] : [];
  const reservedAreas = [
    ...(hasCornerButton ? [CORNER_BUTTON_AREA] : []),
    ...captions.map(({ box }) => box.bounds),
  ];

  const fit = fitDrawing({ drawing, silhouette, boundingNotes, viewport, reservedAreas, fontSize });
  const projection = {
    scale: fit.scale * view.zoom,
    x: fit.x * view.zoom + view.x,
    y: fit.y * view.zoom + view.y,
  };

  const space = new LabelSpace(insetBounds(viewport, EDGE_MARGIN), reservedAreas.map(convertBoundsToBox));
  const context = { projection, fontSize, silhouette, space };
  addRequiredAnnotations(drawing, boundingNotes, context);
  addOptionalAnnotations(drawing, boundingNotes, context);
  if (highlightId !== undefined) {
    const isLabelled = space.annotations.some(({ id }) => id === highlightId);
    const callout = findCallout(drawing, highlightId, isLabelled);
    if (callout) addCallout(callout, context);
  }
  const shapeTexts = addShapeLabels(context, highlightId);

  const shapes = paintShapes(silhouette.outlines, projection, viewport, highlightId);
  const captionAnnotations = captions.map((label) => ({ label, strokes: [] }));
  const annotations = paintAnnotations([...captionAnnotations, ...space.annotations], fontSize, highlightId);
  const paths = [
    ...(drawing.groundY === undefined ? [] : [paintGround(drawing.groundY, projection, width)]),
    paintExtensionLines(space.annotations),
    ...shapes.paths,
    ...annotations.paths,
  ];
  return {
    width,
    height,
    title: drawing.title,
    summary: drawing.summary,
    pointsPerMm: projection.scale,
    paths: paths.filter(({ data }) => data !== ''),
    texts: [...shapeTexts, ...annotations.texts],
    targets: [...shapes.targets, ...annotations.targets],
  };
}
