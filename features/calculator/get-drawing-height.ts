import { clamp } from '@/lib/diagram/geometry';

/** The header, footer, result card, tabs and first row of fields of a phone, with its system bars. */
const HEIGHT_AROUND_DRAWING = 610;
/** Enough for all the labels and the expand button, at the regular text size. */
const MIN_HEIGHT = 148;
const MAX_HEIGHT = 420;
/** The result bar and one field with its message. */
const HEIGHT_BELOW_PINNED_DRAWING = 188;
const MIN_PINNED_HEIGHT = 96;

/** The drawing gets the height that the answer and the first inputs leave. */
export function getDrawingHeight(windowHeight: number, labelScale: number): number {
  return clamp(windowHeight - HEIGHT_AROUND_DRAWING, MIN_HEIGHT * labelScale, MAX_HEIGHT);
}

/** The height above the open keypad. `bodyHeight` is the space between the header and the keypad. */
export function getPinnedDrawingHeight(drawingHeight: number, bodyHeight: number): number {
  return clamp(bodyHeight - HEIGHT_BELOW_PINNED_DRAWING, MIN_PINNED_HEIGHT, drawingHeight);
}
