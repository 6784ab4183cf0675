import type { WallInputs } from '@/lib/calculators/models/wall';
import type { WallCutListEntry, WallValue } from '@/lib/calculators/wall';
import type { ReportTable } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength } from '@/lib/units/format-length';
import { formatMinimumLength } from '@/lib/units/format-limit';
import { formatAngle } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { describeNoggingRows } from '../wall-names';

export const CUT_LIST_TABLE_ID = 'cut-list';

export function getCutId(entryIndex: number): string {
  return `cut-${entryIndex}`;
}

function describeCut(entry: WallCutListEntry, wall: WallValue, units: UnitPreferences): string | undefined {
  const { lengthMm, shortPointMm, blankLengthMm, lintelDepthMm } = entry;
  const angle = formatAngle(wall.rakeAngleDegrees);
  if (lintelDepthMm !== undefined) return `${formatEnteredLength(lintelDepthMm, units)} deep`;
  if (shortPointMm < lengthMm)
    return `Long point. Short point ${formatLength(shortPointMm, units)}, at ${angle}`;
  if (blankLengthMm > lengthMm) {
    return `Along one edge, both ends cut plumb at ${angle}. Takes ${formatMinimumLength(blankLengthMm, units)} of timber`;
  }
  return undefined;
}

export function createCutListTable(inputs: WallInputs, wall: WallValue, units: UnitPreferences): ReportTable {
  const notes = [
    'Longest first.',
    inputs.noggingRowCount > 0 && describeNoggingRows(wall.noggingHeightsMm, units),
    inputs.openings.some(({ isDoor }) => isDoor) &&
      'The bottom plate runs through a doorway: cut it out once the wall stands.',
  ];
  return {
    id: CUT_LIST_TABLE_ID,
    title: 'Cut list',
    note: notes.filter(Boolean).join(' '),
    gatedAction: { type: 'viewWallCutList' },
    listRows: () =>
      wall.cutList.map((entry, index) => ({
        id: getCutId(index),
        cells: [entry.name, `${entry.quantity} × ${formatLength(entry.lengthMm, units)}`],
        detail: describeCut(entry, wall, units),
      })),
  };
}
