import {
  checkEach,
  checkLength,
  checkLengthOrZero,
  createLengthRangeError,
  LENGTH_TOLERANCE_MM,
} from '../validation';
import type { OpeningError, WallError, WallOpening } from './types';
import {
  getOpeningInterval,
  getPlateUndersideMm,
  getSillTopMm,
  hasOverlap,
  hasSill,
  type Wall,
} from './wall-geometry';

/** `headHeightMm` precedes `heightMm`, because a door's form has one field for both. */
const SIZE_FIELDS = ['widthMm', 'headHeightMm', 'heightMm', 'lintelDepthMm'] as const;

function locateField(
  openingIndex: number,
  name: keyof WallOpening,
): Pick<OpeningError, 'field' | 'openingIndex'> {
  return { field: `openings.${openingIndex}.${name}`, openingIndex };
}

/** Each jack must stand clear of the end studs, which can serve as its king stud. */
function checkPosition(wall: Wall, opening: WallOpening, index: number): OpeningError | undefined {
  const minimumPositionMm = (wall.doubleStuds === 'none' ? 2 : 3) * wall.timberThicknessMm;
  const maximumWidthMm = Math.max(0, wall.lengthMm - 2 * minimumPositionMm);
  if (opening.widthMm > maximumWidthMm + LENGTH_TOLERANCE_MM) {
    return { code: 'opening_too_wide', ...locateField(index, 'widthMm'), maximumWidthMm };
  }
  const maximumPositionMm = wall.lengthMm - minimumPositionMm - opening.widthMm;
  if (
    opening.positionMm < minimumPositionMm - LENGTH_TOLERANCE_MM ||
    opening.positionMm > maximumPositionMm + LENGTH_TOLERANCE_MM
  ) {
    const location = locateField(index, 'positionMm');
    return { code: 'opening_outside_wall', ...location, minimumPositionMm, maximumPositionMm };
  }
  return undefined;
}

function checkHeights(wall: Wall, opening: WallOpening, index: number): WallError | undefined {
  const thicknessMm = wall.timberThicknessMm;
  const head = locateField(index, 'headHeightMm');
  if (opening.headHeightMm <= thicknessMm) return createLengthRangeError(head.field, thicknessMm);

  const lintel = getOpeningInterval(opening, thicknessMm);
  const lowEndMm = wall.slope > 0 ? lintel.startMm : lintel.endMm;
  const maximumHeadHeightMm = getPlateUndersideMm(wall, lowEndMm) - opening.lintelDepthMm;
  if (opening.headHeightMm > maximumHeadHeightMm + LENGTH_TOLERANCE_MM) {
    return { code: 'opening_too_tall', ...head, maximumHeadHeightMm };
  }

  const height = locateField(index, 'heightMm');
  const sillTopMm = getSillTopMm(opening);
  if (sillTopMm < -LENGTH_TOLERANCE_MM) return { code: 'opening_below_floor', ...height };
  const minimumSillHeightMm = 2 * thicknessMm;
  if (hasSill(wall, opening) && sillTopMm < minimumSillHeightMm - LENGTH_TOLERANCE_MM) {
    return { code: 'opening_sill_too_low', ...height, minimumSillHeightMm };
  }
  return undefined;
}

function checkNeighbours(wall: Wall, opening: WallOpening, index: number): OpeningError | undefined {
  const location = locateField(index, 'positionMm');
  // Two openings need a jack each and one shared king stud between them.
  const framedOpening = getOpeningInterval(opening, 3 * wall.timberThicknessMm);
  const otherOpeningIndex = wall.openings
    .slice(0, index)
    .findIndex((other) => hasOverlap(framedOpening, getOpeningInterval(other)));
  if (otherOpeningIndex >= 0) {
    return { code: 'opening_overlaps_opening', ...location, otherOpeningIndex };
  }

  const openingWithJacks = getOpeningInterval(opening, wall.timberThicknessMm);
  const intersectionIndex = wall.intersections.findIndex(({ positionMm, widthMm }) =>
    hasOverlap(openingWithJacks, {
      startMm: positionMm - widthMm / 2,
      endMm: positionMm + widthMm / 2,
    }),
  );
  if (intersectionIndex >= 0) {
    return { code: 'opening_overlaps_intersection', ...location, intersectionIndex };
  }
  return undefined;
}

export function checkOpenings(wall: Wall): WallError | undefined {
  return checkEach(
    wall.openings,
    (opening, index) =>
      checkLengthOrZero(locateField(index, 'positionMm').field, opening.positionMm) ??
      checkEach(SIZE_FIELDS, (name) => checkLength(locateField(index, name).field, opening[name])) ??
      checkPosition(wall, opening, index) ??
      checkHeights(wall, opening, index) ??
      checkNeighbours(wall, opening, index),
  );
}
