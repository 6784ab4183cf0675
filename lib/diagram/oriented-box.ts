import type { Point } from './drawing';
import {
  addScaled,
  type Bounds,
  doBoundsOverlap,
  getDotProduct,
  getMidpoint,
  getPerpendicular,
} from './geometry';

/** A rectangle whose width runs along the unit vector `axis`. */
export interface OrientedBox {
  center: Point;
  axis: Point;
  width: number;
  height: number;
  bounds: Bounds;
}

export const LEVEL_AXIS: Point = { x: 1, y: 0 };

export function createBox(center: Point, width: number, height: number, axis = LEVEL_AXIS): OrientedBox {
  const cosine = Math.abs(axis.x);
  const sine = Math.abs(axis.y);
  const radiusX = (cosine * width + sine * height) / 2;
  const radiusY = (sine * width + cosine * height) / 2;
  const { x, y } = center;
  const bounds = { minX: x - radiusX, minY: y - radiusY, maxX: x + radiusX, maxY: y + radiusY };
  return { center, axis, width, height, bounds };
}

export function convertBoundsToBox({ minX, minY, maxX, maxY }: Bounds): OrientedBox {
  return createBox(getMidpoint({ x: minX, y: minY }, { x: maxX, y: maxY }), maxX - minX, maxY - minY);
}

export function getBoxCorners({ center, axis, width, height }: OrientedBox): Point[] {
  const normal = getPerpendicular(axis);
  const start = addScaled(center, axis, -width / 2);
  const end = addScaled(center, axis, width / 2);
  return [
    addScaled(start, normal, -height / 2),
    addScaled(end, normal, -height / 2),
    addScaled(end, normal, height / 2),
    addScaled(start, normal, height / 2),
  ];
}

/** How far `box` extends from its centre along the unit vector `direction`. */
export function getBoxRadius({ axis, width, height }: OrientedBox, direction: Point): number {
  const along = Math.abs(getDotProduct(axis, direction));
  const across = Math.abs(axis.x * direction.y - axis.y * direction.x);
  return (along * width + across * height) / 2;
}

/** The separating axis test. Boxes that only touch do not overlap. */
export function doBoxesOverlap(first: OrientedBox, second: OrientedBox): boolean {
  if (!doBoundsOverlap(first.bounds, second.bounds)) return false;
  const offset = addScaled(second.center, first.center, -1);
  return [first.axis, getPerpendicular(first.axis), second.axis, getPerpendicular(second.axis)].every(
    (axis) => Math.abs(getDotProduct(offset, axis)) < getBoxRadius(first, axis) + getBoxRadius(second, axis),
  );
}
