import type { SavedCalculationError } from '@/lib/calculators/saved-calculation';
import type { Calculation } from '@/lib/database/rows';

export type SavedRow = Pick<Calculation, 'id' | 'title' | 'kind' | 'inputs' | 'results'>;

export interface UnreadableRow extends SavedCalculationError {
  row: SavedRow;
}

export function describeUnreadableRow({ row, code }: UnreadableRow): string {
  const reason = code === 'newer_version' ? 'it needs a newer version of Storypole' : 'it couldn’t be read';
  return `“${row.title}” is left out: ${reason}.`;
}
