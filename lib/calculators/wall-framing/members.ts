import type { StudPosition } from './stud-layout';
import type { MemberRole, WallMember, WallOpening } from './types';
import {
  getOpeningInterval,
  getPlateUndersideMm,
  getSillTopMm,
  hasSill,
  type Interval,
  type Wall,
} from './wall-geometry';

/** A cripple shorter than this cannot be cut, and is left out. */
const MIN_CRIPPLE_LENGTH_MM = 1;

export function createLevelMember(
  role: MemberRole,
  { startMm, endMm }: Interval,
  bottomMm: number,
  depthMm: number,
): WallMember {
  const lengthMm = endMm - startMm;
  return {
    role,
    outline: [
      { xMm: startMm, yMm: bottomMm },
      { xMm: endMm, yMm: bottomMm },
      { xMm: endMm, yMm: bottomMm + depthMm },
      { xMm: startMm, yMm: bottomMm + depthMm },
    ],
    lengthMm,
    shortPointMm: lengthMm,
    blankLengthMm: lengthMm,
  };
}

/** Without `topMm`, the member runs up to the top plate and takes its bevel. */
function createVerticalMember(
  wall: Wall,
  role: MemberRole,
  leftMm: number,
  bottomMm: number,
  topMm?: number,
): WallMember {
  const rightMm = leftMm + wall.timberThicknessMm;
  const topLeftMm = topMm ?? getPlateUndersideMm(wall, leftMm);
  const topRightMm = topMm ?? getPlateUndersideMm(wall, rightMm);
  const lengthMm = Math.max(topLeftMm, topRightMm) - bottomMm;
  return {
    role,
    outline: [
      { xMm: leftMm, yMm: bottomMm },
      { xMm: rightMm, yMm: bottomMm },
      { xMm: rightMm, yMm: topRightMm },
      { xMm: leftMm, yMm: topLeftMm },
    ],
    lengthMm,
    shortPointMm: Math.min(topLeftMm, topRightMm) - bottomMm,
    blankLengthMm: lengthMm,
  };
}

function createTopPlate(wall: Wall, plateIndex: number): WallMember {
  const plumbDepthMm = wall.timberThicknessMm * wall.rakeFactor;
  const leftBottomMm = getPlateUndersideMm(wall, 0) + plateIndex * plumbDepthMm;
  const rightBottomMm = getPlateUndersideMm(wall, wall.lengthMm) + plateIndex * plumbDepthMm;
  const lengthMm = wall.lengthMm * wall.rakeFactor;
  return {
    role: 'top_plate',
    outline: [
      { xMm: 0, yMm: leftBottomMm },
      { xMm: wall.lengthMm, yMm: rightBottomMm },
      { xMm: wall.lengthMm, yMm: rightBottomMm + plumbDepthMm },
      { xMm: 0, yMm: leftBottomMm + plumbDepthMm },
    ],
    lengthMm,
    shortPointMm: lengthMm,
    blankLengthMm: lengthMm + wall.timberThicknessMm * Math.abs(wall.slope),
  };
}

/** The bottom plate runs through doorways: it is cut out once the wall stands. */
export function listPlates(wall: Wall): WallMember[] {
  const wallInterval = { startMm: 0, endMm: wall.lengthMm };
  return [
    createLevelMember('bottom_plate', wallInterval, 0, wall.timberThicknessMm),
    ...Array.from({ length: wall.topPlateCount }, (_, index) => createTopPlate(wall, index)),
  ];
}

export function listLintelAndSill(wall: Wall, opening: WallOpening): WallMember[] {
  const thicknessMm = wall.timberThicknessMm;
  const { headHeightMm, lintelDepthMm } = opening;
  const lintelInterval = getOpeningInterval(opening, thicknessMm);
  const lintel = {
    ...createLevelMember('lintel', lintelInterval, headHeightMm, lintelDepthMm),
    lintelDepthMm,
  };
  if (!hasSill(wall, opening)) return [lintel];
  const sillBottomMm = getSillTopMm(opening) - thicknessMm;
  return [lintel, createLevelMember('sill', getOpeningInterval(opening), sillBottomMm, thicknessMm)];
}

function listCripples(wall: Wall, leftMm: number, opening: WallOpening): WallMember[] {
  const thicknessMm = wall.timberThicknessMm;
  const lintelTopMm = opening.headHeightMm + opening.lintelDepthMm;
  const cripples = [createVerticalMember(wall, 'upper_cripple', leftMm, lintelTopMm)];
  if (hasSill(wall, opening)) {
    const sillBottomMm = getSillTopMm(opening) - thicknessMm;
    cripples.push(createVerticalMember(wall, 'lower_cripple', leftMm, thicknessMm, sillBottomMm));
  }
  return cripples.filter(({ lengthMm }) => lengthMm >= MIN_CRIPPLE_LENGTH_MM);
}

/** The members that stand at one position: a stud, a jack, or up to two cripples. */
export function listVerticalMembers(wall: Wall, position: StudPosition): WallMember[] {
  const { role, leftMm, opening } = position;
  if (role === 'cripple') return opening ? listCripples(wall, leftMm, opening) : [];
  return [createVerticalMember(wall, role, leftMm, wall.timberThicknessMm, opening?.headHeightMm)];
}
