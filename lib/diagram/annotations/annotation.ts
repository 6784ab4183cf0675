import type { Point } from '../drawing';
import { type Bounds, containsBounds, getDotProduct } from '../geometry';
import { createBox, doBoxesOverlap, LEVEL_AXIS, type OrientedBox } from '../oriented-box';
import { type Projection, unprojectBounds } from '../projection';
import type { Silhouette } from '../silhouette';
import { measureText } from '../text-metrics';

export interface Label {
  text: string;
  box: OrientedBox;
}

/** A dimension, angle mark, note or callout, placed in scene coordinates. */
export interface Annotation {
  id?: string;
  label?: Label;
  strokes: Point[][];
  extensionLines?: Point[][];
  /** The dimension line, which other labels and parallel lines keep clear of. */
  lineBox?: OrientedBox;
}

export interface LayoutContext {
  projection: Projection;
  fontSize: number;
  silhouette: Silhouette;
  space: LabelSpace;
}

export const LABEL_PADDING_X = 5;
const LABEL_PADDING_Y = 3;
const MIN_PARALLEL_COSINE = 0.98;

export function getLabelHeight(fontSize: number): number {
  return fontSize + 2 * LABEL_PADDING_Y;
}

/** Every label reserves the size of its pill, so that highlighting it moves nothing. */
export function getLabelWidth(text: string, fontSize: number): number {
  return Math.max(measureText(text, fontSize) + 2 * LABEL_PADDING_X, getLabelHeight(fontSize));
}

export function createLabel(text: string, center: Point, fontSize: number, axis = LEVEL_AXIS): Label {
  return { text, box: createBox(center, getLabelWidth(text, fontSize), getLabelHeight(fontSize), axis) };
}

/** The first of `labels` that is free, preferring one that covers no shape. */
export function selectFreeLabel(
  labels: Label[],
  { space, silhouette, projection }: LayoutContext,
): Label | undefined {
  let firstFree: Label | undefined;
  for (const label of labels) {
    if (!space.isFreeForLabel(label.box)) continue;
    if (!silhouette.overlapsArea(unprojectBounds(label.box.bounds, projection))) return label;
    firstFree ??= label;
  }
  return firstFree;
}

/** Records which parts of the view are taken. */
export class LabelSpace {
  annotations: Annotation[] = [];
  private labelBoxes: OrientedBox[] = [];
  private lineBoxes: OrientedBox[] = [];

  constructor(
    readonly bounds: Bounds,
    private readonly reservedBoxes: OrientedBox[],
  ) {}

  /** Whether `box` is in view and clear of the reserved areas, ignoring annotations. */
  isVisible(box: OrientedBox): boolean {
    return containsBounds(this.bounds, box.bounds) && !overlapsAny(box, this.reservedBoxes);
  }

  isFreeForLabel(box: OrientedBox): boolean {
    return this.isVisible(box) && !overlapsAny(box, this.labelBoxes) && !overlapsAny(box, this.lineBoxes);
  }

  /** Dimension lines may cross each other, but not run along each other or through a label. */
  isFreeForLine(box: OrientedBox): boolean {
    const parallelLines = this.lineBoxes.filter(
      (other) => Math.abs(getDotProduct(box.axis, other.axis)) > MIN_PARALLEL_COSINE,
    );
    return !overlapsAny(box, this.labelBoxes) && !overlapsAny(box, parallelLines);
  }

  add(annotation: Annotation | undefined): void {
    if (!annotation) return;
    this.annotations.push(annotation);
    if (annotation.label) this.labelBoxes.push(annotation.label.box);
    if (annotation.lineBox) this.lineBoxes.push(annotation.lineBox);
  }

  reserve(box: OrientedBox): void {
    this.reservedBoxes.push(box);
  }

  /** Removes the annotations whose labels overlap `box`. */
  evict(box: OrientedBox): void {
    const kept = this.annotations.filter(({ label }) => !label || !doBoxesOverlap(label.box, box));
    this.annotations = [];
    this.labelBoxes = [];
    this.lineBoxes = [];
    kept.forEach((annotation) => this.add(annotation));
  }
}

function overlapsAny(box: OrientedBox, others: OrientedBox[]): boolean {
  // Newest first: annotations come in runs, so a collision is usually with the latest one.
  for (let index = others.length - 1; index >= 0; index--) {
    const other = others[index];
    if (other && doBoxesOverlap(box, other)) return true;
  }
  return false;
}
