import { MAX_LENGTH_MM } from '@/constants/limits';
import type { WallInputs } from '@/lib/calculators/models/wall';
import { getOpeningInterval, hasOverlap, type Interval } from '@/lib/calculators/wall-framing/wall-geometry';

/** Room for the jack and king studs of a new item and of its neighbour, in stud thicknesses. */
const CLEARANCE_STUD_COUNT = 4;

/**
 * The first multiple of `stepMm` at which an item of `widthMm` clears the wall's ends, openings and
 * joining walls. NaN, an empty field, when there is none.
 */
export function findFreePosition(inputs: WallInputs, widthMm: number, stepMm: number): number {
  const clearanceMm = CLEARANCE_STUD_COUNT * inputs.timberThicknessMm;
  const occupied: Interval[] = [
    ...inputs.openings.map((opening) => getOpeningInterval(opening)),
    ...inputs.intersections.map((intersection) => ({
      startMm: intersection.positionMm - intersection.widthMm / 2,
      endMm: intersection.positionMm + intersection.widthMm / 2,
    })),
  ];
  const limitMm = Math.min(inputs.lengthMm, MAX_LENGTH_MM);
  for (let stepCount = 1; stepCount * stepMm + widthMm + clearanceMm <= limitMm; stepCount++) {
    const positionMm = stepCount * stepMm;
    const candidate = { startMm: positionMm - clearanceMm, endMm: positionMm + widthMm + clearanceMm };
    if (candidate.startMm >= 0 && !occupied.some((interval) => hasOverlap(interval, candidate)))
      return positionMm;
  }
  return NaN;
}
