import type { Point, Side } from './drawing';
import type { Bounds } from './geometry';

/** Maps millimetres (y up) to points (y down). `x` and `y` are where the drawing's origin lands. */
export interface Projection {
  scale: number;
  x: number;
  y: number;
}

/** The unit vector towards each side, in scene coordinates. */
export const SIDE_NORMALS: Record<Side, Point> = {
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

export function projectPoint(point: Point, { scale, x, y }: Projection): Point {
  return { x: x + point.x * scale, y: y - point.y * scale };
}

export function projectBounds(bounds: Bounds, { scale, x, y }: Projection): Bounds {
  return {
    minX: x + bounds.minX * scale,
    minY: y - bounds.maxY * scale,
    maxX: x + bounds.maxX * scale,
    maxY: y - bounds.minY * scale,
  };
}

export function unprojectBounds(bounds: Bounds, { scale, x, y }: Projection): Bounds {
  return projectBounds(bounds, { scale: 1 / scale, x: -x / scale, y: y / scale });
}
