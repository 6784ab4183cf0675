import { createFailure, createSuccess, type Result } from '@/lib/result';

import { convertToDegrees } from './geometry';
import { checkWall } from './wall-framing/check-wall';
import { createCutList } from './wall-framing/cut-list';
import { listLintelAndSill, listPlates, listVerticalMembers } from './wall-framing/members';
import { listNoggingHeights, listNoggings } from './wall-framing/noggings';
import {
  convertTapePosition,
  layOutStuds,
  listPackingWarnings,
  type StudPosition,
} from './wall-framing/stud-layout';
import type { WallError, WallFrameInputs, WallValue } from './wall-framing/types';
import { createWall, type Wall } from './wall-framing/wall-geometry';

export * from './wall-framing/types';

type VerticalFraming = Pick<WallValue, 'studs' | 'marks' | 'members'>;

/** Walks the positions in tape order, and links each member to its mark and its stud. */
function frameVerticals(wall: Wall, positions: StudPosition[]): VerticalFraming {
  const framing: VerticalFraming = { studs: [], marks: [], members: [] };
  const tapeOrder = wall.layoutDirection === 'left' ? positions : [...positions].reverse();
  for (const position of tapeOrder) {
    const { role, leftMm } = position;
    const markMm = convertTapePosition(wall, leftMm);
    const topPlateMarkMm = markMm * wall.rakeFactor;
    const members = listVerticalMembers(wall, position);
    for (const member of members) {
      member.markIndex = framing.marks.length;
      framing.members.push(member);
      if (role === 'jack_stud' || role === 'cripple') continue;
      member.studIndex = framing.studs.length;
      const { shortPointMm, lengthMm: longPointMm } = member;
      framing.studs.push({ role, markMm, topPlateMarkMm, shortPointMm, longPointMm });
    }
    if (members.length > 0) framing.marks.push({ role, markMm, topPlateMarkMm });
  }
  return framing;
}

export function calculateWall(inputs: WallFrameInputs): Result<WallValue, WallError> {
  const wall = createWall(inputs);
  const error = checkWall(wall);
  if (error) return createFailure(error);

  const positions = layOutStuds(wall);
  const verticals = frameVerticals(wall, positions);
  const noggingHeightsMm = listNoggingHeights(wall);
  const members = [
    ...listPlates(wall),
    ...verticals.members,
    ...wall.openings.flatMap((opening) => listLintelAndSill(wall, opening)),
    ...noggingHeightsMm.flatMap((heightMm) => listNoggings(wall, verticals.members, heightMm)),
  ];
  return createSuccess({
    studs: verticals.studs,
    marks: verticals.marks,
    rakeAngleDegrees: convertToDegrees(Math.atan(Math.abs(wall.slope))),
    topPlateLengthMm: wall.lengthMm * wall.rakeFactor,
    noggingHeightsMm,
    members,
    cutList: createCutList(members),
    warnings: listPackingWarnings(wall, positions),
  });
}
