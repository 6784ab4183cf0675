import type { TimberInputs, TimberLayout, TimberPiece } from '@/lib/calculators/timber-order';
import { formatLengthInput } from '@/lib/units/format-length';
import { formatDecimal } from '@/lib/units/format-number';
import { MM_PER_FOOT, type UnitPreferences } from '@/lib/units/unit-preferences';

export function getPieceName(piece: TimberPiece | undefined, pieceIndex: number): string {
  return piece?.name?.trim() || `Piece ${pieceIndex + 1}`;
}

export function getLayoutId(layoutIndex: number): string {
  return `layout-${layoutIndex}`;
}

export function getStockId(stockLengthMm: number): string {
  return `stock-${stockLengthMm}`;
}

/** Stock is sold in metres or whole feet: `4.8 m`, `16′`. Any other length reads as usual. */
export function formatStockLength(lengthMm: number, units: UnitPreferences): string {
  if (units.unitSystem === 'imperial') {
    return formatLengthInput(lengthMm, { ...units, isInchesOnly: false }).replace(/ 0″$/, '');
  }
  return `${formatDecimal(lengthMm / 1000, 3)} m`;
}

export function formatStockQuantity(
  { quantity, stockLengthMm }: Pick<TimberLayout, 'quantity' | 'stockLengthMm'>,
  units: UnitPreferences,
): string {
  return `${quantity} × ${formatStockLength(stockLengthMm, units)}`;
}

export function formatTotalLength(lengthMm: number, { unitSystem }: UnitPreferences): string {
  if (unitSystem === 'metric') return `${formatDecimal(lengthMm / 1000, 2)} m`;
  return `${formatDecimal(lengthMm / MM_PER_FOOT, 1)} ft`;
}

/** Metric sections read width first (`90 × 45`), and imperial ones thickness first. */
export function formatSection(
  { thicknessMm, widthMm }: Pick<TimberInputs, 'thicknessMm' | 'widthMm'>,
  units: UnitPreferences,
): string | undefined {
  if (thicknessMm === undefined || widthMm === undefined) return undefined;
  const sidesMm = units.unitSystem === 'metric' ? [widthMm, thicknessMm] : [thicknessMm, widthMm];
  return sidesMm.map((sideMm) => formatLengthInput(sideMm, units)).join(' × ');
}
