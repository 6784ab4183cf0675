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
  /** An instruction for one mark, shown in its row and in the set-out view. */
  describeMark?: (index: number) => string | undefined;
}

export const MARKS_TABLE_ID = 'marks';

export function getMarkId(index: number): string {
  return `mark-${index}`;
}

/** A numbered list of marks that opens in the set-out view. */
export function createMarksTable(options: MarksTableOptions): ReportTable {
  const { itemName, marksMm, origin, note, units, describeMark } = options;
  return {
    id: MARKS_TABLE_ID,
    title: 'Marks',
    columns: [itemName, 'Mark'],
    note,
    listRows: () =>
      marksMm.map((markMm, index) => ({
        id: getMarkId(index),
        cells: [`${index + 1}`, formatLengthValue(markMm, units)],
        detail: describeMark?.(index),
      })),
    listMarks: () => ({
      origin,
      marks: marksMm.map((positionMm, index) => ({ positionMm, label: describeMark?.(index) })),
    }),
  };
}
