import { formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { ReportTable } from './report';

interface MarksTableOptions {
  /** The heading of the first column, such as "Board". */
  itemName: string;
  marksMm: readonly number[];
  origin: string;
  note: string;
  units: UnitPreferences;
}

export const MARKS_TABLE_ID = 'marks';

export function getMarkId(index: number): string {
  return `mark-${index}`;
}

/** A numbered list of marks that opens in the set-out view. */
export function createMarksTable({ itemName, marksMm, origin, note, units }: MarksTableOptions): ReportTable {
  return {
    id: MARKS_TABLE_ID,
    title: 'Marks',
    columns: [itemName, 'Mark'],
    note,
    listRows: () =>
      marksMm.map((markMm, index) => ({
        id: getMarkId(index),
        cells: [`${index + 1}`, formatLengthValue(markMm, units)],
      })),
    listMarks: () => ({ origin, marks: marksMm.map((positionMm) => ({ positionMm })) }),
  };
}
