import type { OpeningInputs } from '@/lib/calculators/models/wall';
import type { MarkRole } from '@/lib/calculators/wall';
import { formatLength, formatLengthInput } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export const WALL_LABELS = {
  wallType: 'Wall type',
  lengthMm: 'Wall length',
  heightMm: 'Wall height',
  startHeightMm: 'Left height',
  endHeightMm: 'Right height',
  studSpacingMm: 'Stud spacing',
  timberThicknessMm: 'Stud thickness',
  timberDepthMm: 'Stud depth',
  layoutDirection: 'Lay out from',
  doubleStuds: 'Double studs',
  topPlateCount: 'Top plates',
};

export const DOUBLE_STUD_NAMES = { none: 'None', ends: 'Ends', all: 'All' };

export const MARK_ROLE_NAMES: Record<MarkRole, string> = {
  end_stud: 'End stud',
  common_stud: 'Stud',
  intersection_stud: 'Joining wall stud',
  king_stud: 'King stud',
  jack_stud: 'Jack stud',
  cripple: 'Cripple',
};

/** Doors and windows are numbered separately: "Window 1", "Door 1", "Window 2". */
export function getOpeningName(openings: readonly OpeningInputs[], openingIndex: number): string {
  const isDoor = Boolean(openings[openingIndex]?.isDoor);
  const sameKind = openings.slice(0, openingIndex + 1).filter((other) => Boolean(other.isDoor) === isDoor);
  return `${isDoor ? 'Door' : 'Window'} ${sameKind.length}`;
}

export function getIntersectionName(intersectionIndex: number): string {
  return `Joining wall ${intersectionIndex + 1}`;
}

/** Framers give a spacing in inches: 16″, not 1′ 4″. */
export function formatStudSpacing(spacingMm: number, units: UnitPreferences): string {
  return formatLengthInput(spacingMm, { ...units, isInchesOnly: true });
}

export function describeNoggingRows(heightsMm: readonly number[], units: UnitPreferences): string {
  const heights = heightsMm.map((heightMm) => formatLength(heightMm, units));
  return `Centre the noggings ${heights.join(', ')} above the floor.`;
}
