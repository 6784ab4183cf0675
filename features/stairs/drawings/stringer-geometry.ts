import { convertToRadians } from '@/lib/calculators/geometry';
import type { StairsInputs, StairsValue } from '@/lib/calculators/stairs';
import type { Point, Shape } from '@/lib/diagram/drawing';
import { addScaled, getDotProduct } from '@/lib/diagram/geometry';
import { clipPolygon } from '@/lib/diagram/polygon';

/** How much of each floor the elevation shows beyond the stair. */
export const FLOOR_LENGTH_MM = 280;

/** The origin is on the unfinished lower floor, under the tip of the first nosing. */
export interface StringerGeometry {
  outline: Point[];
  /** The unit vector up the slope. */
  slope: Point;
  /** The unit vector across the board, from the notched edge to the lower edge. */
  across: Point;
  trimmerX: number;
  /** The height of the unfinished upper floor. */
  upperFloorY: number;
  /** Where the lower edge meets the floor. It is beyond the trimmer when the edge never leaves the floor. */
  heel: Point;
  /** The bottom of the cut against the trimmer. */
  plumbCutBottom: Point;
}

/** The outer corner of the notch for tread `index`. Index `treadCount` lies beyond the top cut. */
export function getStepCorner(inputs: StairsInputs, stairs: StairsValue, index: number): Point {
  return {
    x: inputs.nosingMm + inputs.riserThicknessMm + index * stairs.goingMm,
    y: stairs.firstRiserCutMm + index * stairs.riserHeightMm,
  };
}

/** A `treadCount` below the stair's own gives the same two ends with fewer steps between them. */
export function traceStringer(
  inputs: StairsInputs,
  stairs: StairsValue,
  treadCount: number,
): StringerGeometry {
  const radians = convertToRadians(stairs.angleDegrees);
  const slope = { x: Math.cos(radians), y: Math.sin(radians) };
  const across = { x: slope.y, y: -slope.x };

  const steps: Point[] = [];
  let seatY = 0;
  for (let index = 0; index < treadCount; index++) {
    const corner = getStepCorner(inputs, stairs, index);
    steps.push({ x: corner.x, y: seatY }, corner);
    seatY = corner.y;
  }
  const trimmerX = getStepCorner(inputs, stairs, treadCount - 1).x + stairs.topTreadCutMm;
  steps.push({ x: trimmerX, y: seatY }, { x: trimmerX, y: 0 });

  const edgePoint = addScaled(getStepCorner(inputs, stairs, 0), across, inputs.stringerWidthMm);
  const heel = { x: edgePoint.x - (edgePoint.y * slope.x) / slope.y, y: 0 };
  return {
    outline: clipPolygon(steps, across, getDotProduct(edgePoint, across)),
    slope,
    across,
    trimmerX,
    upperFloorY: seatY + stairs.topDropMm,
    heel,
    plumbCutBottom: { x: trimmerX, y: Math.max(0, ((trimmerX - heel.x) * slope.y) / slope.x) },
  };
}

/** The trimmer, `widthMm` wide and deep enough to back the whole plumb cut. Its size is not an input. */
export function drawTrimmer({ plumbCutBottom, upperFloorY }: StringerGeometry, widthMm: number): Shape {
  return {
    kind: 'rectangle',
    style: 'masonry',
    ...plumbCutBottom,
    width: widthMm,
    height: upperFloorY - plumbCutBottom.y,
  };
}
