import type { WallInputs } from '@/lib/calculators/models/wall';
import type { WallMark, WallMember, WallValue } from '@/lib/calculators/wall';
import { getMarkId, MARKS_TABLE_ID } from '@/lib/reports/marks-table';
import type { ReportRow, ReportTable } from '@/lib/reports/report';
import { formatLengthValue } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { MARK_ROLE_NAMES } from '../wall-names';

const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;

interface MarkedPosition extends WallMark {
  index: number;
  /** The highest member at the mark. */
  member: WallMember;
  /** The lower cripple, where `member` is the upper one. */
  lowerCripple: WallMember | undefined;
}

function listPositions(wall: WallValue): MarkedPosition[] {
  const membersByMark = wall.marks.map((): WallMember[] => []);
  for (const member of wall.members) {
    if (member.markIndex !== undefined) membersByMark[member.markIndex]?.push(member);
  }
  return wall.marks.flatMap((mark, index) => {
    const [member, lowerCripple] = membersByMark[index] ?? [];
    return member ? [{ ...mark, index, member, lowerCripple }] : [];
  });
}

function reachesTopPlate({ member }: MarkedPosition): boolean {
  return member.role !== 'jack_stud' && member.role !== 'lower_cripple';
}

/** Common studs need no description. */
function describePosition(position: MarkedPosition, units: UnitPreferences): string | undefined {
  const { role, member, lowerCripple } = position;
  if (role === 'common_stud') return undefined;
  if (role !== 'cripple') return MARK_ROLE_NAMES[role];
  if (member.role === 'lower_cripple') return 'Cripple under the sill';
  if (!lowerCripple) return 'Cripple over the lintel';
  return `Cripple over the lintel, and one of ${formatLengthValue(lowerCripple.lengthMm, units)} under the sill`;
}

/** Three feet-and-inches columns do not fit a phone, so there the short point goes on a second line. */
function listLengthColumns(wall: WallValue, units: UnitPreferences): string[] {
  if (wall.rakeAngleDegrees === 0) return ['Length'];
  return units.unitSystem === 'metric' ? ['Short', 'Long'] : ['Long point'];
}

function createStudRow(position: MarkedPosition, wall: WallValue, units: UnitPreferences): ReportRow {
  const { index, markMm, member } = position;
  const isBevelled = wall.rakeAngleDegrees > 0 && reachesTopPlate(position);
  const hasShortColumn = listLengthColumns(wall, units).length > 1;
  const shortPoint = formatLengthValue(member.shortPointMm, units);
  const details = [
    isBevelled && !hasShortColumn && `Short point ${shortPoint}`,
    describePosition(position, units),
    wall.rakeAngleDegrees > 0 && !isBevelled && 'cut square',
  ];
  return {
    id: getMarkId(index),
    cells: [
      `${index + 1}`,
      formatLengthValue(markMm, units),
      ...(hasShortColumn ? [shortPoint] : []),
      formatLengthValue(member.lengthMm, units),
    ],
    detail: details.filter(Boolean).join(' · ') || undefined,
  };
}

function formatMarkLabel({ role }: WallMark, { layoutDirection }: WallInputs): string {
  return `${MARK_ROLE_NAMES[role]}, ${OPPOSITE_SIDES[layoutDirection]} of the mark`;
}

function describeMarkSide({ layoutDirection }: WallInputs): string {
  return `Each stud goes to the ${OPPOSITE_SIDES[layoutDirection]} of its mark.`;
}

function describeBevel(inputs: WallInputs, wall: WallValue): string {
  if (inputs.wallType === 'straight' || wall.rakeAngleDegrees === 0) return 'Mark the top plate the same.';
  const highSide = inputs.endHeightMm > inputs.startHeightMm ? 'right' : 'left';
  return `Cut the tops at ${formatAngle(wall.rakeAngleDegrees)}, long point to the ${highSide}.`;
}

export function createStudMarksTable(
  inputs: WallInputs,
  wall: WallValue,
  units: UnitPreferences,
): ReportTable {
  const end = `${inputs.layoutDirection} end`;
  return {
    id: MARKS_TABLE_ID,
    title: 'Studs',
    columns: ['Stud', 'Mark', ...listLengthColumns(wall, units)],
    note: `Hook the tape on the ${end} of the bottom plate. ${describeMarkSide(inputs)} ${describeBevel(inputs, wall)}`,
    listRows: () => listPositions(wall).map((position) => createStudRow(position, wall, units)),
    listMarks: () => ({
      origin: `from the bottom plate’s ${end}`,
      marks: wall.marks.map((mark) => ({ positionMm: mark.markMm, label: formatMarkLabel(mark, inputs) })),
    }),
  };
}

/** Its rows have the numbers and ids of the same studs in the stud table. */
export function createTopPlateMarksTable(
  inputs: WallInputs,
  wall: WallValue,
  units: UnitPreferences,
): ReportTable {
  const end = `${inputs.layoutDirection} end`;
  const listTopPositions = (): MarkedPosition[] => listPositions(wall).filter(reachesTopPlate);
  return {
    id: 'top-plate',
    title: 'Top plate',
    columns: ['Stud', 'Mark'],
    note: `Cut the ${end} of the top plate plumb, hook the tape on it, and measure along the underside. ${describeMarkSide(inputs)}`,
    listRows: () =>
      listTopPositions().map(({ index, role, topPlateMarkMm }) => ({
        id: getMarkId(index),
        cells: [`${index + 1}`, formatLengthValue(topPlateMarkMm, units)],
        detail: role === 'common_stud' ? undefined : MARK_ROLE_NAMES[role],
      })),
    listMarks: () => ({
      origin: `from the top plate’s ${end}`,
      marks: listTopPositions().map((mark) => ({
        positionMm: mark.topPlateMarkMm,
        label: formatMarkLabel(mark, inputs),
      })),
    }),
  };
}
