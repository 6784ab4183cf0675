import type { WallInputs } from '@/lib/calculators/models/wall';
import type { WallMember, WallPoint, WallValue } from '@/lib/calculators/wall';
import type { Point } from '@/lib/diagram/drawing';
import { getMidpoint } from '@/lib/diagram/geometry';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatLengthInput, formatLengthValue } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { getCutId } from '../report/cut-list-table';
import { formatStudSpacing, MARK_ROLE_NAMES } from '../wall-names';

/** The members that are highlighted for a row or a field, and the text of their callout. */
export interface MemberHighlight {
  members: WallMember[];
  text: string;
}

export function convertToPoint({ xMm, yMm }: WallPoint): Point {
  return { x: xMm, y: yMm };
}

export function getTopCentre({ outline }: WallMember): Point {
  return getMidpoint(convertToPoint(outline[2]), convertToPoint(outline[3]));
}

function formatCut({ lengthMm, shortPointMm }: WallMember, units: UnitPreferences): string {
  const length = formatLengthValue(lengthMm, units);
  return shortPointMm < lengthMm ? `LP ${length} · SP ${formatLengthValue(shortPointMm, units)}` : length;
}

function findMarkHighlight(wall: WallValue, id: string, units: UnitPreferences): MemberHighlight | undefined {
  const markIndex = wall.marks.findIndex((_mark, index) => getMarkId(index) === id);
  const mark = wall.marks[markIndex];
  const members = wall.members.filter((member) => member.markIndex === markIndex);
  const [member, lowerCripple] = members;
  if (!mark || !member) return undefined;
  const cut = formatCut(member, units);
  if (member.shortPointMm < member.lengthMm) return { members, text: cut };
  if (lowerCripple) return { members, text: `${cut} over · ${formatCut(lowerCripple, units)} under` };
  return { members, text: `${MARK_ROLE_NAMES[mark.role]} ${cut}` };
}

function findCutHighlight(wall: WallValue, id: string, units: UnitPreferences): MemberHighlight | undefined {
  const entry = wall.cutList.find((_entry, index) => getCutId(index) === id);
  if (!entry) return undefined;
  return {
    members: entry.memberIndices.flatMap((memberIndex) => wall.members[memberIndex] ?? []),
    text: `${entry.quantity} × ${formatLengthValue(entry.lengthMm, units)}`,
  };
}

export function findMemberHighlight(
  inputs: WallInputs,
  wall: WallValue,
  highlightId: string,
  units: UnitPreferences,
): MemberHighlight | undefined {
  const listMembers = (role: WallMember['role']): WallMember[] =>
    wall.members.filter((member) => member.role === role);
  const formatSize = (lengthMm = NaN): string => formatLengthInput(lengthMm, units);
  switch (highlightId) {
    case 'studSpacingMm':
      return {
        members: listMembers('common_stud'),
        text: `${formatStudSpacing(inputs.studSpacingMm, units)} centres`,
      };
    case 'timberThicknessMm':
      return { members: listMembers('end_stud'), text: `${formatSize(inputs.timberThicknessMm)} thick` };
    case 'timberDepthMm':
      return { members: listMembers('end_stud'), text: `${formatSize(inputs.timberDepthMm)} deep` };
    case 'noggingRowCount': {
      const members = listMembers('nogging');
      return { members, text: formatCount(members.length, 'nogging') };
    }
    default:
      return findMarkHighlight(wall, highlightId, units) ?? findCutHighlight(wall, highlightId, units);
  }
}
