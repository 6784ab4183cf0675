import type { Axis } from './cut-tree';
import type { Placement } from './types';

/** Above the rounding error of the packing grid, and far below anything a saw can cut. */
export const TOLERANCE_MM = 0.002;

export const POSITION_KEYS = { x: 'xMm', y: 'yMm' } as const;
export const SIZE_KEYS = { x: 'widthMm', y: 'heightMm' } as const;

/** Placements that no cut across the axis separates, and their extent along it. */
export interface Strip {
  startMm: number;
  endMm: number;
  placements: Placement[];
}

/** Divides `placements` at every position along `axis` where an edge-to-edge cut fits between them. */
export function splitPlacements(placements: readonly Placement[], axis: Axis, kerfMm: number): Strip[] {
  const positionKey = POSITION_KEYS[axis];
  const sizeKey = SIZE_KEYS[axis];
  const strips: Strip[] = [];
  for (const placement of [...placements].sort((left, right) => left[positionKey] - right[positionKey])) {
    const startMm = placement[positionKey];
    const endMm = startMm + placement[sizeKey];
    const strip = strips[strips.length - 1];
    if (strip === undefined || strip.endMm + kerfMm <= startMm + TOLERANCE_MM) {
      strips.push({ startMm, endMm, placements: [placement] });
    } else {
      strip.endMm = Math.max(strip.endMm, endMm);
      strip.placements.push(placement);
    }
  }
  return strips;
}
