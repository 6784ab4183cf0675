import type { TimberInputs } from '@/lib/calculators/timber-order';
import { checkLength, checkLengthOrZero } from '@/lib/calculators/validation';
import { floorLength, roundLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { TIMBER_EXAMPLES } from './timber-presets';
import type { TimberRequest } from './timber-request-store';

/**
 * Combines `request` with the valid stock lengths and kerf of `lastInputs`, or else the example's.
 * Lengths are rounded as the cut list shows them: eight noggings of 532.5 mm are cut at 533 mm, and
 * would overrun a stock length that the unrounded ones fill.
 */
export function createRequestedInputs(
  { listPieces, thicknessMm, widthMm }: TimberRequest,
  lastInputs: TimberInputs | undefined,
  units: UnitPreferences,
): TimberInputs {
  const example = TIMBER_EXAMPLES[units.unitSystem];
  const last = lastInputs ?? example;
  const validStockMm = last.stockLengthsMm.filter((lengthMm) => !checkLength('stockLengthsMm', lengthMm));
  const stockLengthsMm = validStockMm.length > 0 ? validStockMm : example.stockLengthsMm;
  const kerfMm = checkLengthOrZero('kerfMm', last.kerfMm) ? example.kerfMm : last.kerfMm;
  const pieces = listPieces(floorLength(Math.max(...stockLengthsMm), units))
    .map((piece) => ({ ...piece, lengthMm: roundLength(piece.lengthMm, units) }))
    .filter(({ lengthMm }) => lengthMm > 0);
  return { pieces, stockLengthsMm, kerfMm, thicknessMm, widthMm };
}
