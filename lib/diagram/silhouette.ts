import type { Point, Shape } from './drawing';
import {
  type Bounds,
  clipSegment,
  doBoundsOverlap,
  getBounds,
  getCorners,
  getDotProduct,
  traceArc,
} from './geometry';
import { getSignedArea, isInsidePolygon, listEdges } from './polygon';
import type { Projection } from './projection';

/** A shape reduced to points, in millimetres. */
export interface Outline {
  shape: Shape;
  points: Point[];
  bounds: Bounds;
  isClosed: boolean;
}

/** Closed shapes run anticlockwise: opposite windings in one path would cut holes in each other. */
function tracePoints(shape: Shape): Point[] {
  switch (shape.kind) {
    case 'rectangle': {
      const { x, y, width, height } = shape;
      return getCorners({
        minX: Math.min(x, x + width),
        minY: Math.min(y, y + height),
        maxX: Math.max(x, x + width),
        maxY: Math.max(y, y + height),
      });
    }
    case 'polygon':
      return getSignedArea(shape.points) < 0 ? [...shape.points].reverse() : shape.points;
    case 'ellipse':
      return traceArc(shape.center, shape.radiusX, shape.radiusY, 0, 360);
    case 'line':
      return shape.points;
  }
}

/** The space that a drawing's shapes take up, in millimetres. */
export class Silhouette {
  readonly outlines: Outline[];
  readonly bounds: Bounds;
  private readonly points: Point[];
  private readonly extentsByNormal = new Map<string, number>();

  constructor(shapes: Shape[]) {
    this.outlines = shapes.map((shape) => {
      const points = tracePoints(shape);
      return { shape, points, bounds: getBounds(points), isClosed: shape.kind !== 'line' };
    });
    this.points = this.outlines.flatMap((outline) => outline.points);
    this.bounds = getBounds(this.points.length > 0 ? this.points : [{ x: 0, y: 0 }]);
  }

  /** The greatest position of any shape along the scene direction `normal`, in points. */
  getExtent(normal: Point, projection: Projection): number {
    const key = `${normal.x.toFixed(6)} ${normal.y.toFixed(6)}`;
    let extentMm = this.extentsByNormal.get(key);
    if (extentMm === undefined) {
      extentMm = -Infinity;
      const isAxisAligned = normal.x === 0 || normal.y === 0;
      for (const { x, y } of isAxisAligned ? getCorners(this.bounds) : this.points) {
        extentMm = Math.max(extentMm, x * normal.x - y * normal.y);
      }
      this.extentsByNormal.set(key, extentMm);
    }
    return extentMm * projection.scale + getDotProduct(projection, normal);
  }

  overlapsArea(area: Bounds): boolean {
    return (
      doBoundsOverlap(this.bounds, area) &&
      this.outlines.some(
        ({ points, bounds, isClosed }) =>
          doBoundsOverlap(bounds, area) &&
          (listEdges(points, isClosed).some(([from, to]) => clipSegment(from, to, area)) ||
            (isClosed && isInsidePolygon({ x: area.minX, y: area.minY }, points))),
      )
    );
  }
}
