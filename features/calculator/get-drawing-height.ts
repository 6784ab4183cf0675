import { clamp } from '@/lib/diagram/geometry';

/** The header, footer, result card, tabs and first row of fields of a phone, with its system bars. */
const HEIGHT_AROUND_DRAWING = 610;
const MIN_HEIGHT = 148;
/** Labels grow with the text, and the inputs need scrolling anyway. */
const MIN_HEIGHT_AT_LARGE_TEXT = 220;
const MAX_HEIGHT = 420;
/** The result bar and one field with its message. */
const HEIGHT_BELOW_PINNED_DRAWING = 188;
const MIN_PINNED_HEIGHT = 96;

/** The drawing gets the height that the answer and the first inputs leave. */
export function getDrawingHeight(windowHeight: number, isTextLarge: boolean): number {
  const minHeight = isTextLarge ? MIN_HEIGHT_AT_LARGE_TEXT : MIN_HEIGHT;
  return clamp(windowHeight - HEIGHT_AROUND_DRAWING, minHeight, MAX_HEIGHT);
}

/** The height above the open keypad. `bodyHeight` is the space between the header and the keypad. */
export function getPinnedDrawingHeight(drawingHeight: number, bodyHeight: number): number {
  return clamp(bodyHeight - HEIGHT_BELOW_PINNED_DRAWING, MIN_PINNED_HEIGHT, drawingHeight);
}
