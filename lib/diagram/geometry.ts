import { convertToDegrees, convertToRadians } from '@/lib/calculators/geometry';

import type { Point } from './drawing';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const DEGREES_PER_ARC_SEGMENT = 5;

export function addScaled(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMidpoint(from: Point, to: Point): Point {
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** The unit vector from `from` to `to`, or the x axis when they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const length = getDistance(from, to);
  return length === 0 ? { x: 1, y: 0 } : { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function getPerpendicular(direction: Point): Point {
  return { x: -direction.y, y: direction.x };
}

/** The angle of `direction` from the x axis towards the y axis, from -180 to 180. */
export function getHeadingDegrees(direction: Point): number {
  return convertToDegrees(Math.atan2(direction.y, direction.x));
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getBounds(points: Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

export function getCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

export function insetBounds({ minX, minY, maxX, maxY }: Bounds, inset: number): Bounds {
  return { minX: minX + inset, minY: minY + inset, maxX: maxX - inset, maxY: maxY - inset };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

/** Points along an elliptical arc, with angles measured from the x axis towards the y axis. */
export function traceArc(
  center: Point,
  radiusX: number,
  radiusY: number,
  startDegrees: number,
  endDegrees: number,
): Point[] {
  const sweepDegrees = endDegrees - startDegrees;
  const segmentCount = Math.max(1, Math.ceil(Math.abs(sweepDegrees) / DEGREES_PER_ARC_SEGMENT));
  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    const radians = convertToRadians(startDegrees + (sweepDegrees * index) / segmentCount);
    points.push({ x: center.x + radiusX * Math.cos(radians), y: center.y + radiusY * Math.sin(radians) });
  }
  return points;
}

/** The part of a segment that is inside `bounds` (Liang–Barsky), or undefined if there is none. */
export function clipSegment(from: Point, to: Point, bounds: Bounds): [Point, Point] | undefined {
  const delta = { x: to.x - from.x, y: to.y - from.y };
  if (delta.x === 0 && (from.x < bounds.minX || from.x > bounds.maxX)) return undefined;
  if (delta.y === 0 && (from.y < bounds.minY || from.y > bounds.maxY)) return undefined;

  let entry = 0;
  let exit = 1;
  if (delta.x !== 0) {
    entry = Math.max(entry, ((delta.x > 0 ? bounds.minX : bounds.maxX) - from.x) / delta.x);
    exit = Math.min(exit, ((delta.x > 0 ? bounds.maxX : bounds.minX) - from.x) / delta.x);
  }
  if (delta.y !== 0) {
    entry = Math.max(entry, ((delta.y > 0 ? bounds.minY : bounds.maxY) - from.y) / delta.y);
    exit = Math.min(exit, ((delta.y > 0 ? bounds.maxY : bounds.minY) - from.y) / delta.y);
  }
  return entry > exit ? undefined : [addScaled(from, delta, entry), addScaled(from, delta, exit)];
}
