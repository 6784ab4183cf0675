import type { Solution } from '@/features/calculator/calculator-definition';
import type { TimberCut, TimberInputs, TimberLayout, TimberValue } from '@/lib/calculators/timber-order';
import type { Drawing, Shape } from '@/lib/diagram/drawing';
import { getPartStyle } from '@/lib/diagram/styles';
import { formatLengthInput } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { formatStockQuantity, getLayoutId, getStockId } from './timber-names';

export const LAYOUTS_PER_PAGE = 4;

/** Lengths are to scale. Heights are fractions of the page's longest stock, so that labels fit in a bar. */
const BAR_HEIGHT_FRACTION = 0.115;
const ROW_PITCH_FRACTION = 0.15;

function isCutHighlighted({ pieceIndex }: TimberCut, highlightId: string | undefined): boolean {
  return highlightId?.startsWith(`pieces.${pieceIndex}.`) ?? false;
}

/** The index of the first layout that a row or a field refers to, or −1. */
export function findLayoutIndex(layouts: readonly TimberLayout[], focusId: string): number {
  return layouts.findIndex(
    ({ stockLengthMm, cuts }, index) =>
      focusId === getLayoutId(index) ||
      focusId === getStockId(stockLengthMm) ||
      cuts.some((cut) => isCutHighlighted(cut, focusId)),
  );
}

function listBarShapes(
  layout: TimberLayout,
  id: string,
  bar: { y: number; height: number },
  units: UnitPreferences,
  highlightId: string | undefined,
): Shape[] {
  const { stockLengthMm, cuts, offcutMm } = layout;
  // A selected bar is tinted, because the solid highlight would hide its cuts.
  const isSelected = highlightId === id || highlightId === getStockId(stockLengthMm);
  const tapId = isSelected ? undefined : id;
  const pieces = cuts.map((cut): Shape => ({
    ...bar,
    kind: 'rectangle',
    style: isSelected ? 'tint' : getPartStyle(cut.pieceIndex),
    id: isCutHighlighted(cut, highlightId) ? highlightId : tapId,
    x: cut.startMm,
    width: cut.lengthMm,
    labels: [
      formatLengthInput(cut.lengthMm, units),
      formatLengthInput(cut.lengthMm, { ...units, isInchesOnly: true }),
    ],
  }));
  if (offcutMm === 0) return pieces;
  return [
    ...pieces,
    { ...bar, kind: 'rectangle', style: 'offcut', x: stockLengthMm - offcutMm, width: offcutMm },
  ];
}

/** Draws one page of cutting layouts as bars, each named by how many of its stock length to cut that way. */
export function drawLayouts(
  { value }: Solution<TimberInputs, TimberValue>,
  pageIndex: number,
  units: UnitPreferences,
  highlightId?: string,
): Drawing {
  const firstIndex = pageIndex * LAYOUTS_PER_PAGE;
  const layouts = value.layouts.slice(firstIndex, firstIndex + LAYOUTS_PER_PAGE);
  const longestMm = Math.max(...layouts.map(({ stockLengthMm }) => stockLengthMm));
  const height = longestMm * BAR_HEIGHT_FRACTION;
  const rows = layouts.map((layout, index) => ({
    layout,
    id: getLayoutId(firstIndex + index),
    y: -index * longestMm * ROW_PITCH_FRACTION,
  }));
  const descriptions = layouts.map(
    (layout) => `${formatStockQuantity(layout, units)}, cut into ${formatCount(layout.cuts.length, 'piece')}`,
  );
  return {
    title: 'Cutting plan',
    summary: `${descriptions.join('. ')}.`,
    shapes: rows.flatMap(({ layout, id, y }) => listBarShapes(layout, id, { y, height }, units, highlightId)),
    notes: rows.map(({ layout, id, y }) => ({
      id,
      at: { x: 0, y: y + height / 2 },
      side: 'left',
      text: formatStockQuantity(layout, units),
    })),
  };
}
