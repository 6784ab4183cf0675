import type { Material } from '@/lib/calculators/calculator-model';
import { findModel } from '@/lib/calculators/registry';
import { readSavedCalculation } from '@/lib/calculators/saved-calculation';
import { createFailure, createSuccess, type Result } from '@/lib/result';

import { findTimberOrders } from './find-timber-orders';
import type { SavedRow, UnreadableRow } from './saved-row';

/** What one saved calculation contributes to its job's order list. */
export interface MaterialSource {
  row: SavedRow;
  isIncluded: boolean;
  materials: Material[];
  /** The timber order that already buys this wall's framing. `materials` then holds only its lintels. */
  timberOrder?: SavedRow;
}

export interface JobMaterials {
  /** Omits calculations that need no materials, such as a triangle. */
  sources: MaterialSource[];
  unreadableRows: UnreadableRow[];
}

/** True if the calculation counts rows of unknown length, each of which may take several boards. */
export function isCountedInRows({ kind }: SavedRow): boolean {
  return kind === 'deck' || kind === 'flooring';
}

/** Of a wall's timber, only the lintels have no thickness. */
function isLintel(material: Material): boolean {
  return material.type === 'timber' && material.thicknessMm === undefined;
}

function readMaterials(row: SavedRow): Result<Material[], UnreadableRow> {
  const model = findModel(row.kind);
  if (!model) return createFailure({ row, code: 'newer_version' });
  const saved = readSavedCalculation(model, row);
  if (!saved.ok) return createFailure({ row, ...saved.error });
  return createSuccess(model.listMaterials(saved.value.inputs, saved.value.value));
}

export function readJobMaterials(rows: readonly SavedRow[], excludedIds: readonly string[]): JobMaterials {
  const isIncluded = ({ id }: SavedRow): boolean => !excludedIds.includes(id);
  const timberOrdersByWallId = findTimberOrders(rows.filter(isIncluded));
  const sources: MaterialSource[] = [];
  const unreadableRows: UnreadableRow[] = [];
  for (const row of rows) {
    const result = readMaterials(row);
    if (!result.ok) {
      unreadableRows.push(result.error);
    } else if (result.value.length > 0) {
      const timberOrder = timberOrdersByWallId.get(row.id);
      const materials = timberOrder ? result.value.filter(isLintel) : result.value;
      sources.push({ row, isIncluded: isIncluded(row), materials, timberOrder });
    }
  }
  return { sources, unreadableRows };
}

/**
 * The walls that an unmatched timber order may also list, because the order was edited after it was made
 * from the wall, or the other way round.
 */
export function listPossiblyOrderedWalls(sources: readonly MaterialSource[]): SavedRow[] {
  const included = sources.filter(({ isIncluded }) => isIncluded);
  const matchedOrders = new Set(included.map(({ timberOrder }) => timberOrder));
  const hasUnmatchedOrder = included.some(({ row }) => row.kind === 'timber' && !matchedOrders.has(row));
  if (!hasUnmatchedOrder) return [];
  return included.filter(({ row, timberOrder }) => row.kind === 'wall' && !timberOrder).map(({ row }) => row);
}
