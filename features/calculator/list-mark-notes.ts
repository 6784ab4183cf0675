import type { Note } from '@/lib/diagram/drawing';
import { getMarkId } from '@/lib/reports/marks-table';
import { formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** The running marks under a plan whose lower edge is y = 0. Zooming in reveals those that do not fit. */
export function listMarkNotes(marksMm: readonly number[], units: UnitPreferences): Note[] {
  return marksMm.map((markMm, index) => ({
    id: getMarkId(index),
    at: { x: markMm, y: 0 },
    side: 'below',
    text: formatLengthValue(markMm, units),
  }));
}
