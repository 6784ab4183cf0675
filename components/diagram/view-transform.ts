import type { Point } from '@/lib/diagram/drawing';
import type { ViewTransform } from '@/lib/diagram/scene';

export interface Size {
  width: number;
  height: number;
}

/** Enough to read one of 200 items across a phone. */
export const MAX_ZOOM = 40;

/** Moves `view` by `(deltaX, deltaY)`, stopping where the edge of the fitted scene would come into view. */
export function panView(view: ViewTransform, deltaX: number, deltaY: number, size: Size): ViewTransform {
  'worklet';
  return {
    zoom: view.zoom,
    x: Math.min(0, Math.max(view.x + deltaX, size.width * (1 - view.zoom))),
    y: Math.min(0, Math.max(view.y + deltaY, size.height * (1 - view.zoom))),
  };
}

/** Multiplies the zoom by `factor`, keeping what is under `focus` in position. */
export function zoomView(view: ViewTransform, factor: number, focus: Point, size: Size): ViewTransform {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(1, view.zoom * factor));
  const growth = zoom / view.zoom - 1;
  return panView(
    { zoom, x: view.x, y: view.y },
    (view.x - focus.x) * growth,
    (view.y - focus.y) * growth,
    size,
  );
}

export function invertView({ zoom, x, y }: ViewTransform): ViewTransform {
  return { zoom: 1 / zoom, x: -x / zoom, y: -y / zoom };
}

/** The `transform` style for a view whose `transformOrigin` is its top-left corner. */
export function getTransformStyle({ zoom, x, y }: ViewTransform): {
  transform: [{ translateX: number }, { translateY: number }, { scale: number }];
} {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
}
