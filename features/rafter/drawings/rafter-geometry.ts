import { convertToRadians } from '@/lib/calculators/geometry';
import type { RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterValue } from '@/lib/calculators/rafter';
import type { Point } from '@/lib/diagram/drawing';

/** The left rafter. The origin is the top of the wall plate at its outer face. */
export interface RafterGeometry {
  getTopPoint(x: number): Point;
  getBottomPoint(x: number): Point;
  /** The outline between two plumb cuts, the birdsmouth included. `startX` is at most 0. */
  traceOutline(startX: number, endX: number): Point[];
}

export const PLATE_CORNER: Point = { x: 0, y: 0 };

export function createRafterGeometry(inputs: RafterInputs, rafter: RafterValue): RafterGeometry {
  const slope = Math.tan(convertToRadians(rafter.angleDegrees));
  const getTopPoint = (x: number): Point => ({ x, y: rafter.heightAbovePlateMm + x * slope });
  const getBottomPoint = (x: number): Point => ({ x, y: (x - inputs.seatLengthMm) * slope });
  return {
    getTopPoint,
    getBottomPoint,
    traceOutline: (startX, endX) => [
      getTopPoint(startX),
      getTopPoint(endX),
      getBottomPoint(endX),
      getBottomPoint(inputs.seatLengthMm),
      PLATE_CORNER,
      ...(startX < 0 ? [getBottomPoint(0), getBottomPoint(startX)] : []),
    ],
  };
}
