import type { Point } from './drawing';
import { addScaled, clamp, getDistance, getDotProduct } from './geometry';

/** Consecutive pairs of `points`, with the last joined to the first when `isClosed`. */
export function listEdges(points: Point[], isClosed: boolean): [Point, Point][] {
  const edges: [Point, Point][] = [];
  let previous = isClosed ? points[points.length - 1] : undefined;
  for (const point of points) {
    if (previous) edges.push([previous, point]);
    previous = point;
  }
  return edges;
}

/** Positive when `points` run anticlockwise with y up. */
export function getSignedArea(points: Point[]): number {
  return listEdges(points, true).reduce((sum, [from, to]) => sum + from.x * to.y - to.x * from.y, 0) / 2;
}

export function isInsidePolygon(point: Point, polygon: Point[]): boolean {
  const crossings = listEdges(polygon, true).filter(
    ([from, to]) =>
      from.y > point.y !== to.y > point.y &&
      point.x < from.x + ((to.x - from.x) * (point.y - from.y)) / (to.y - from.y),
  );
  return crossings.length % 2 === 1;
}

export function getDistanceToSegment(point: Point, from: Point, to: Point): number {
  const segment = addScaled(to, from, -1);
  const squaredLength = getDotProduct(segment, segment);
  const fraction =
    squaredLength === 0 ? 0 : getDotProduct(addScaled(point, from, -1), segment) / squaredLength;
  return getDistance(point, addScaled(from, segment, clamp(fraction, 0, 1)));
}

/** The part of a polygon where `getDotProduct(point, normal) <= limit` (Sutherland–Hodgman). */
export function clipPolygon(points: Point[], normal: Point, limit: number): Point[] {
  const clipped: Point[] = [];
  for (const [from, to] of listEdges(points, true)) {
    const fromExcess = getDotProduct(from, normal) - limit;
    const toExcess = getDotProduct(to, normal) - limit;
    if (fromExcess * toExcess < 0) {
      clipped.push(addScaled(from, addScaled(to, from, -1), fromExcess / (fromExcess - toExcess)));
    }
    if (toExcess <= 0) clipped.push(to);
  }
  return clipped;
}
