import type { Dimension, Point } from '../drawing';
import { getDirection, getDotProduct, getPerpendicular } from '../geometry';
import { projectPoint, SIDE_NORMALS } from '../projection';
import { getLabelHeight, type LayoutContext } from './annotation';

/** Space between the subject and the first row of labels, and between rows. */
const SUBJECT_GAP = 4;
export const ROW_GAP = 2;

/** A dimension in its own coordinates: positions along `axis`, and offsets along `normal`. */
export interface DimensionFrame {
  from: Point;
  to: Point;
  /** The reading direction of the text: rightwards, or upwards when vertical. */
  axis: Point;
  normal: Point;
  start: number;
  end: number;
  /** The offset of the innermost row that the dimension may use. */
  offset: number;
}

function getNormal({ from, to, side, isAligned }: Dimension): Point {
  if (!isAligned) return SIDE_NORMALS[side];
  const direction = getDirection(from, to);
  const normal = { x: direction.y, y: direction.x };
  return getDotProduct(normal, SIDE_NORMALS[side]) >= 0 ? normal : { x: -normal.x, y: -normal.y };
}

/** `noteExtent` is the offset that notes on the dimension's side reach, or -Infinity. */
export function getDimensionFrame(
  dimension: Dimension,
  noteExtent: number,
  context: LayoutContext,
): DimensionFrame {
  const { projection, silhouette, fontSize } = context;
  const from = projectPoint(dimension.from, projection);
  const to = projectPoint(dimension.to, projection);
  const normal = getNormal(dimension);
  const tangent = getPerpendicular(normal);
  const isReadable = Math.abs(tangent.x) > 1e-6 ? tangent.x > 0 : tangent.y < 0;
  const axis = isReadable ? tangent : { x: -tangent.x, y: -tangent.y };

  let extent = Math.max(getDotProduct(from, normal), getDotProduct(to, normal));
  if (!dimension.isLocal) {
    extent = Math.max(extent, silhouette.getExtent(normal, projection));
    if (!dimension.isAligned) extent = Math.max(extent, noteExtent);
  }
  const labelHeight = getLabelHeight(fontSize);
  const fromPosition = getDotProduct(from, axis);
  const toPosition = getDotProduct(to, axis);
  return {
    from,
    to,
    axis,
    normal,
    start: Math.min(fromPosition, toPosition),
    end: Math.max(fromPosition, toPosition),
    offset: extent + SUBJECT_GAP + labelHeight / 2 + (dimension.row ?? 0) * (labelHeight + ROW_GAP),
  };
}

export function getFramePoint({ axis, normal }: DimensionFrame, position: number, offset: number): Point {
  return { x: axis.x * position + normal.x * offset, y: axis.y * position + normal.y * offset };
}
