import type { TimberPiece } from '../timber-order';
import { LENGTH_TOLERANCE_MM } from '../validation';
import type { WallMember } from './types';

/** The least distance from a joint to the wall's right end, and to a joint in the other top plate. */
const PREFERRED_JOINT_DISTANCE_MM = 1200;
/** Applies where short stock leaves no joints at the preferred distance. */
const MIN_JOINT_DISTANCE_MM = 600;

export function isPlate({ role }: WallMember): boolean {
  return role === 'bottom_plate' || role === 'top_plate';
}

/** Picks the farthest of the ascending `candidatesMm` each time. Undefined if a piece cannot be short enough. */
function findJoints(candidatesMm: number[], wallLengthMm: number, maxSpanMm: number): number[] | undefined {
  const jointsMm: number[] = [];
  let startMm = 0;
  while (wallLengthMm - startMm > maxSpanMm + LENGTH_TOLERANCE_MM) {
    const limitMm = startMm + maxSpanMm + LENGTH_TOLERANCE_MM;
    const jointMm = candidatesMm.filter((xMm) => xMm <= limitMm).at(-1);
    if (jointMm === undefined || jointMm <= startMm) return undefined;
    jointsMm.push(jointMm);
    startMm = jointMm;
  }
  return jointsMm;
}

function getPlateName({ role }: WallMember, topPlateIndex: number): string {
  if (role === 'bottom_plate') return 'Bottom plate';
  return topPlateIndex === 0 ? 'Top plate' : 'Upper top plate';
}

/**
 * Lists the plates as pieces of at most `maxLengthMm`, from the left end. Joints are centred on
 * full-height studs, and staggered between two top plates. A plate with no such joints stays whole.
 */
export function splitPlates(members: WallMember[], maxLengthMm: number): TimberPiece[] {
  const studCentresMm = members
    .filter(({ studIndex }) => studIndex !== undefined)
    .map(({ outline }) => (outline[0].xMm + outline[1].xMm) / 2)
    .sort((first, second) => first - second);
  const topPlates = members.filter(({ role }) => role === 'top_plate');
  const topJointsMm: number[] = [];

  return members.filter(isPlate).flatMap((plate) => {
    const wallLengthMm = plate.outline[1].xMm;
    const rakeFactor = plate.lengthMm / wallLengthMm;
    const bevelAllowanceMm = plate.blankLengthMm - plate.lengthMm;
    const avoidedMm = [wallLengthMm, ...(plate.role === 'top_plate' ? topJointsMm : [])];
    const maxSpanMm = (maxLengthMm - bevelAllowanceMm) / rakeFactor;
    const findJointsAtDistance = (distanceMm: number): number[] | undefined => {
      const candidatesMm = studCentresMm.filter((xMm) =>
        avoidedMm.every((otherMm) => Math.abs(xMm - otherMm) >= distanceMm - LENGTH_TOLERANCE_MM),
      );
      return findJoints(candidatesMm, wallLengthMm, maxSpanMm);
    };
    const jointsMm =
      findJointsAtDistance(PREFERRED_JOINT_DISTANCE_MM) ?? findJointsAtDistance(MIN_JOINT_DISTANCE_MM) ?? [];
    if (plate.role === 'top_plate') topJointsMm.push(...jointsMm);

    const name = getPlateName(plate, topPlates.indexOf(plate));
    return [...jointsMm, wallLengthMm].map((endMm, index, endsMm) => ({
      name: endsMm.length === 1 ? name : `${name}, ${index + 1} of ${endsMm.length} from the left`,
      lengthMm: (endMm - (endsMm[index - 1] ?? 0)) * rakeFactor + bevelAllowanceMm,
      quantity: 1,
    }));
  });
}
