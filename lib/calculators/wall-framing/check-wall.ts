import {
  ceilWithTolerance,
  checkEach,
  checkInteger,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  createLengthRangeError,
  LENGTH_TOLERANCE_MM,
} from '../validation';
import { checkOpenings } from './check-openings';
import { getMaxNoggingRowCount } from './noggings';
import type { WallError, WallIntersection } from './types';
import { getPlateUndersideMm, type Wall } from './wall-geometry';

const MAX_TOP_PLATE_COUNT = 2;

function checkRanges(wall: Wall): WallError | undefined {
  return (
    checkLength('lengthMm', wall.lengthMm) ??
    checkLength('startHeightMm', wall.startHeightMm) ??
    checkLength('endHeightMm', wall.endHeightMm) ??
    checkLength('studSpacingMm', wall.studSpacingMm) ??
    checkLength('timberThicknessMm', wall.timberThicknessMm) ??
    checkInteger('topPlateCount', wall.topPlateCount, 1, MAX_TOP_PLATE_COUNT)
  );
}

function checkFrame(wall: Wall): WallError | undefined {
  const thicknessMm = wall.timberThicknessMm;
  if (wall.lengthMm < 2 * thicknessMm - LENGTH_TOLERANCE_MM) {
    return createLengthRangeError('lengthMm', 2 * thicknessMm);
  }
  const isEndLower = wall.slope < 0;
  const lowestUndersideMm = getPlateUndersideMm(wall, isEndLower ? wall.lengthMm : 0);
  if (lowestUndersideMm <= thicknessMm + LENGTH_TOLERANCE_MM) {
    return { code: 'insufficient_wall_height', field: isEndLower ? 'endHeightMm' : 'startHeightMm' };
  }
  const studsPerCentre = wall.doubleStuds === 'all' ? 2 : 1;
  if (wall.studSpacingMm <= studsPerCentre * thicknessMm) {
    return { code: 'spacing_too_small', field: 'studSpacingMm' };
  }

  const bayCount = ceilWithTolerance(wall.lengthMm / wall.studSpacingMm);
  const studCount =
    (bayCount + 1) * studsPerCentre + 2 * wall.intersections.length + 4 * wall.openings.length;
  return (
    checkItemLimit(studCount, 'studSpacingMm') ??
    checkInteger('noggingRowCount', wall.noggingRowCount, 0, getMaxNoggingRowCount(wall)) ??
    checkItemLimit(bayCount * wall.noggingRowCount, 'noggingRowCount')
  );
}

function checkIntersection(
  wall: Wall,
  { positionMm, widthMm }: WallIntersection,
  intersectionIndex: number,
): WallError | undefined {
  const field = `intersections.${intersectionIndex}.positionMm`;
  const rangeError =
    checkLength(field, positionMm) ??
    checkLengthOrZero(`intersections.${intersectionIndex}.widthMm`, widthMm);
  if (rangeError) return rangeError;
  const distanceToEndMm = Math.min(positionMm, wall.lengthMm - positionMm);
  if (distanceToEndMm >= widthMm / 2 - LENGTH_TOLERANCE_MM) return undefined;
  return { code: 'intersection_outside_wall', field, intersectionIndex };
}

/** Returns the first reason why the wall cannot be framed. */
export function checkWall(wall: Wall): WallError | undefined {
  return (
    checkRanges(wall) ??
    checkFrame(wall) ??
    checkEach(wall.intersections, (intersection, index) => checkIntersection(wall, intersection, index)) ??
    checkOpenings(wall)
  );
}
