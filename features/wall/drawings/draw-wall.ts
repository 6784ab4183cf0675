import { convertToFrameInputs, type WallInputs } from '@/lib/calculators/models/wall';
import type { MemberRole, WallMember, WallValue } from '@/lib/calculators/wall';
import { createWall, type Wall } from '@/lib/calculators/wall-framing/wall-geometry';
import type { Dimension, Drawing, Shape } from '@/lib/diagram/drawing';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatLength, formatLengthInput } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { drawWallItems } from './draw-wall-items';
import { convertToPoint, findMemberHighlight, getTopCentre } from './wall-highlight';
import { getCutId } from '../report/cut-list-table';

const DARK_ROLES: readonly MemberRole[] = ['lintel', 'jack_stud'];

/** A tap on a vertical member selects its mark, and a tap on any other selects its cut-list line. */
function listMemberShapes(
  value: WallValue,
  highlightedMembers: Set<WallMember>,
  highlightId?: string,
): Shape[] {
  return value.cutList.flatMap(({ memberIndices }, entryIndex) =>
    memberIndices.flatMap((memberIndex): Shape | [] => {
      const member = value.members[memberIndex];
      if (!member) return [];
      const ownId = member.markIndex === undefined ? getCutId(entryIndex) : getMarkId(member.markIndex);
      return {
        kind: 'polygon',
        style: DARK_ROLES.includes(member.role) ? 'cutFace' : 'timber',
        id: highlightedMembers.has(member) ? highlightId : ownId,
        points: member.outline.map(convertToPoint),
      };
    }),
  );
}

function listDimensions(inputs: WallInputs, wall: Wall, units: UnitPreferences): Dimension[] {
  const { lengthMm, startHeightMm, endHeightMm } = wall;
  const createHeight = (id: string, side: 'left' | 'right', x: number, heightMm: number): Dimension => ({
    id,
    side,
    from: { x, y: 0 },
    to: { x, y: heightMm },
    text: formatLengthInput(heightMm, units),
  });
  const length: Dimension = {
    id: 'lengthMm',
    side: 'below',
    from: { x: 0, y: 0 },
    to: { x: lengthMm, y: 0 },
    text: formatLengthInput(lengthMm, units),
  };
  if (inputs.wallType === 'straight')
    return [length, createHeight('heightMm', 'right', lengthMm, endHeightMm)];
  return [
    length,
    createHeight('startHeightMm', 'left', 0, startHeightMm),
    createHeight('endHeightMm', 'right', lengthMm, endHeightMm),
  ];
}

export function drawWall(
  inputs: WallInputs,
  value: WallValue,
  units: UnitPreferences,
  highlightId?: string,
): Drawing {
  const wall = createWall(convertToFrameInputs(inputs));
  const highlight = highlightId ? findMemberHighlight(inputs, value, highlightId, units) : undefined;
  const anchorMember = highlight?.members[Math.floor((highlight.members.length - 1) / 2)];
  const { shapes, callouts } = drawWallItems(inputs, wall, units, highlightId);
  if (highlightId && highlight && anchorMember) {
    callouts.push({ id: highlightId, at: getTopCentre(anchorMember), text: highlight.text });
  }
  const contents = [
    formatCount(value.studs.length, 'stud'),
    ...(inputs.openings.length > 0 ? [formatCount(inputs.openings.length, 'opening')] : []),
  ];
  return {
    title: 'Wall elevation',
    summary: `A ${inputs.wallType} wall, ${formatLength(wall.lengthMm, units)} long, with ${contents.join(' and ')}.`,
    shapes: [...shapes, ...listMemberShapes(value, new Set(highlight?.members), highlightId)],
    dimensions: listDimensions(inputs, wall, units),
    callouts,
  };
}
