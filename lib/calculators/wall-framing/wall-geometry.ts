import { LENGTH_TOLERANCE_MM } from '../validation';
import type { WallFrameInputs, WallOpening } from './types';

/** A horizontal or vertical extent. */
export interface Interval {
  startMm: number;
  endMm: number;
}

/** Wall inputs with their defaults filled in, and the values that the rake fixes. */
export interface Wall extends Required<WallFrameInputs> {
  /** Rise over run of the top plate; negative when it falls to the right. */
  slope: number;
  /** 1 / cos θ: turns a level distance into a distance along the rake. */
  rakeFactor: number;
}

export function createWall(inputs: WallFrameInputs): Wall {
  const slope = (inputs.endHeightMm - inputs.startHeightMm) / inputs.lengthMm;
  return {
    ...inputs,
    openings: inputs.openings ?? [],
    noggingRowCount: inputs.noggingRowCount ?? 0,
    slope,
    rakeFactor: Math.hypot(1, slope),
  };
}

/** The height of the underside of the lowest top plate, `xMm` from the left end. */
export function getPlateUndersideMm(wall: Wall, xMm: number): number {
  const plateDepthMm = wall.topPlateCount * wall.timberThicknessMm * wall.rakeFactor;
  return wall.startHeightMm + wall.slope * xMm - plateDepthMm;
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return (
    first.startMm < second.endMm - LENGTH_TOLERANCE_MM && second.startMm < first.endMm - LENGTH_TOLERANCE_MM
  );
}

/** The opening's horizontal extent, widened by `marginMm` on each side. */
export function getOpeningInterval(opening: WallOpening, marginMm = 0): Interval {
  return {
    startMm: opening.positionMm - marginMm,
    endMm: opening.positionMm + opening.widthMm + marginMm,
  };
}

export function getSillTopMm(opening: WallOpening): number {
  return opening.headHeightMm - opening.heightMm;
}

/** An opening that reaches down to the bottom plate has no sill. */
export function hasSill(wall: Wall, opening: WallOpening): boolean {
  return getSillTopMm(opening) > wall.timberThicknessMm + LENGTH_TOLERANCE_MM;
}
