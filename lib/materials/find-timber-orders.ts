import type { CalculatorModel } from '@/lib/calculators/calculator-model';
import { timberModel } from '@/lib/calculators/models/timber';
import { listWallPieces, wallModel, type WallInputs } from '@/lib/calculators/models/wall';
import { readSavedCalculation } from '@/lib/calculators/saved-calculation';
import type { TimberInputs, TimberPiece } from '@/lib/calculators/timber-order';
import { roundLength } from '@/lib/units/round-length';
import { FRACTION_DENOMINATORS, type UnitPreferences } from '@/lib/units/unit-preferences';

import type { SavedRow } from './saved-row';

/** A timber order takes a wall's lengths rounded as they were displayed, and does not record how. */
const ROUNDINGS: UnitPreferences[] = [
  { unitSystem: 'metric', fractionDenominator: 16 },
  ...FRACTION_DENOMINATORS.map((fractionDenominator) => ({
    unitSystem: 'imperial' as const,
    fractionDenominator,
  })),
];

/** Quantities by length, to a hundredth of a millimetre. */
type PieceCounts = Map<string, number>;

interface ReadRow<Inputs, Value> {
  row: SavedRow;
  inputs: Inputs;
  value: Value;
}

function readRows<Inputs, Value>(
  model: CalculatorModel<Inputs, Value>,
  rows: readonly SavedRow[],
): ReadRow<Inputs, Value>[] {
  return rows.flatMap((row) => {
    const saved = row.kind === model.kind ? readSavedCalculation(model, row) : undefined;
    return saved?.ok ? [{ row, ...saved.value }] : [];
  });
}

function countPieces(pieces: readonly TimberPiece[], rounding?: UnitPreferences): PieceCounts {
  const counts: PieceCounts = new Map();
  for (const { lengthMm, quantity } of pieces) {
    const countedMm = rounding ? roundLength(lengthMm, rounding) : lengthMm;
    const key = countedMm.toFixed(2);
    if (countedMm > 0) counts.set(key, (counts.get(key) ?? 0) + quantity);
  }
  return counts;
}

/** Removes `pieces` from `remaining` and returns true, only if all of them are in it. */
function takePieces(remaining: PieceCounts, pieces: readonly TimberPiece[]): boolean {
  const match = ROUNDINGS.map((rounding) => countPieces(pieces, rounding)).find((counts) =>
    [...counts].every(([key, count]) => (remaining.get(key) ?? 0) >= count),
  );
  match?.forEach((count, key) => remaining.set(key, (remaining.get(key) ?? 0) - count));
  return match !== undefined;
}

/** A size that either side leaves blank matches any. */
function isSameSection(order: TimberInputs, wall: WallInputs): boolean {
  const isSameSize = (firstMm?: number, secondMm?: number): boolean =>
    firstMm === undefined || secondMm === undefined || Math.abs(firstMm - secondMm) < 0.01;
  return (
    isSameSize(order.thicknessMm, wall.timberThicknessMm) && isSameSize(order.widthMm, wall.timberDepthMm)
  );
}

/**
 * Maps each wall's id to the timber order that holds every piece of its cut list. A piece serves one wall,
 * so of two identical walls and one order, only the first wall is mapped.
 */
export function findTimberOrders(rows: readonly SavedRow[]): Map<string, SavedRow> {
  const walls = readRows(wallModel, rows);
  const ordersByWallId = new Map<string, SavedRow>();
  for (const order of walls.length > 0 ? readRows(timberModel, rows) : []) {
    const remaining = countPieces(order.inputs.pieces);
    // Plates were joined to suit the longest stock at the time, and longer stock may have been added since.
    const maxLengthsMm = [Infinity, ...order.inputs.stockLengthsMm];
    for (const wall of walls) {
      const isOrdered =
        !ordersByWallId.has(wall.row.id) &&
        isSameSection(order.inputs, wall.inputs) &&
        maxLengthsMm.some((maxLengthMm) => takePieces(remaining, listWallPieces(wall.value, maxLengthMm)));
      if (isOrdered) ordersByWallId.set(wall.row.id, order.row);
    }
  }
  return ordersByWallId;
}
