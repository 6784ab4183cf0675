import { listMarks } from '../geometry';
import { floorWithTolerance, LENGTH_TOLERANCE_MM } from '../validation';
import { createLevelMember } from './members';
import type { WallMember } from './types';
import {
  getOpeningInterval,
  getPlateUndersideMm,
  getSillTopMm,
  hasOverlap,
  type Interval,
  type Wall,
} from './wall-geometry';

const MAX_NOGGING_ROW_COUNT = 10;

function getTallestStudMm(wall: Wall): number {
  return getPlateUndersideMm(wall, wall.slope > 0 ? wall.lengthMm : 0) - wall.timberThicknessMm;
}

/** A low wall takes fewer rows, since rows may not overlap. */
export function getMaxNoggingRowCount(wall: Wall): number {
  const fittingRowCount = floorWithTolerance(getTallestStudMm(wall) / wall.timberThicknessMm) - 1;
  return Math.min(Math.max(0, fittingRowCount), MAX_NOGGING_ROW_COUNT);
}

/** Rows are level, and divide the tallest stud into equal parts. */
export function listNoggingHeights(wall: Wall): number[] {
  const pitchMm = getTallestStudMm(wall) / (wall.noggingRowCount + 1);
  return listMarks(wall.noggingRowCount, wall.timberThicknessMm + pitchMm, pitchMm);
}

function coversRow({ outline: [bottomLeft], shortPointMm }: WallMember, row: Interval): boolean {
  return (
    bottomLeft.yMm <= row.startMm + LENGTH_TOLERANCE_MM &&
    bottomLeft.yMm + shortPointMm >= row.endMm - LENGTH_TOLERANCE_MM
  );
}

/** The horizontal extents in which the row would meet an opening, its sill or its lintel. */
function listBlockedIntervals(wall: Wall, row: Interval): Interval[] {
  return wall.openings
    .filter((opening) =>
      hasOverlap(row, {
        startMm: getSillTopMm(opening) - wall.timberThicknessMm,
        endMm: opening.headHeightMm + opening.lintelDepthMm,
      }),
    )
    .map((opening) => getOpeningInterval(opening, wall.timberThicknessMm));
}

/** Lists one row's noggings. A bay narrower than the timber's thickness gets none. */
export function listNoggings(
  wall: Wall,
  verticalMembers: WallMember[],
  centreHeightMm: number,
): WallMember[] {
  const thicknessMm = wall.timberThicknessMm;
  const bottomMm = centreHeightMm - thicknessMm / 2;
  const row = { startMm: bottomMm, endMm: bottomMm + thicknessMm };
  const blockedIntervals = listBlockedIntervals(wall, row);
  const leftEdgesMm = verticalMembers
    .filter((member) => coversRow(member, row))
    .map(({ outline }) => outline[0].xMm)
    .sort((first, second) => first - second);

  return leftEdgesMm
    .map((leftMm, index) => ({
      startMm: leftMm + thicknessMm,
      endMm: leftEdgesMm[index + 1] ?? leftMm,
    }))
    .filter(
      (bay) =>
        bay.endMm - bay.startMm >= thicknessMm - LENGTH_TOLERANCE_MM &&
        !blockedIntervals.some((blocked) => hasOverlap(bay, blocked)),
    )
    .map((bay) => createLevelMember('nogging', bay, bottomMm, thicknessMm));
}
