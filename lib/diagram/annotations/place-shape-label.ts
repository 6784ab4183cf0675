import { addScaled, getPerpendicular } from '../geometry';
import { convertBoundsToBox, createBox, LEVEL_AXIS } from '../oriented-box';
import { projectBounds } from '../projection';
import type { Outline } from '../silhouette';
import { measureText } from '../text-metrics';
import type { Label, LayoutContext } from './annotation';

const UPWARD_AXIS = { x: 0, y: -1 };
const LINE_SPACING = 1.2;
const PADDING = 2;

/** Reserves the first of the shape's `labels` that fits in its visible part, and returns its lines. */
export function addShapeLabel(
  { shape, bounds }: Outline,
  { projection, fontSize, space }: LayoutContext,
): Label[] {
  if (!shape.labels) return [];
  const { minX, minY, maxX, maxY } = projectBounds(bounds, projection);
  const area = convertBoundsToBox({
    minX: Math.max(minX, space.bounds.minX),
    minY: Math.max(minY, space.bounds.minY),
    maxX: Math.min(maxX, space.bounds.maxX),
    maxY: Math.min(maxY, space.bounds.maxY),
  });
  const lineHeight = fontSize * LINE_SPACING;
  if (Math.max(area.width, area.height) < lineHeight) return [];

  for (const alternative of shape.labels) {
    const lines = alternative.split('\n');
    const width = Math.max(...lines.map((line) => measureText(line, fontSize))) + 2 * PADDING;
    const height = lines.length * lineHeight;
    const fitsLevel = width <= area.width && height <= area.height;
    const fitsRotated = width > height && width <= area.height && height <= area.width;
    if (!fitsLevel && !fitsRotated) continue;

    const axis = fitsLevel ? LEVEL_AXIS : UPWARD_AXIS;
    const box = createBox(area.center, width, height, axis);
    if (!space.isFreeForLabel(box)) continue;
    space.reserve(box);
    return lines.map((text, index) => {
      const center = addScaled(
        area.center,
        getPerpendicular(axis),
        (index - (lines.length - 1) / 2) * lineHeight,
      );
      return { text, box: createBox(center, width, lineHeight, axis) };
    });
  }
  return [];
}
