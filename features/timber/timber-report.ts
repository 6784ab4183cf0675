import type { Solution } from '@/features/calculator/calculator-definition';
import type { TimberInputs, TimberLayout, TimberValue } from '@/lib/calculators/timber-order';
import type { Report, ReportRow } from '@/lib/reports/report';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength } from '@/lib/units/format-length';
import { formatCount, formatPercent } from '@/lib/units/format-number';
import { floorLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import {
  formatSection,
  formatStockQuantity,
  formatTotalLength,
  getLayoutId,
  getStockId,
} from './timber-names';

/** One line for each length, such as "2 × 2310 mm". */
function formatCuts({ cuts }: TimberLayout, units: UnitPreferences): string {
  const counts = new Map<string, number>();
  for (const { lengthMm } of cuts) {
    const text = formatEnteredLength(lengthMm, units);
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return [...counts].map(([text, count]) => `${count} × ${text}`).join(',\n');
}

function describeLayout(
  { cuts, offcutMm }: TimberLayout,
  inputs: TimberInputs,
  units: UnitPreferences,
): string {
  const names = new Set(cuts.flatMap(({ pieceIndex }) => inputs.pieces[pieceIndex]?.name?.trim() || []));
  const usableOffcutMm = floorLength(offcutMm, units);
  const offcut = usableOffcutMm > 0 ? `Leaves ${formatLength(usableOffcutMm, units)}` : 'No offcut';
  return [offcut, ...names].join(' · ');
}

function listLayoutRows(layouts: TimberLayout[], inputs: TimberInputs, units: UnitPreferences): ReportRow[] {
  return layouts.map((layout, index) => ({
    id: getLayoutId(index),
    cells: [
      formatStockQuantity(layout, units) + (layout.quantity === 1 ? ' into' : ', each into'),
      formatCuts(layout, units),
    ],
    detail: describeLayout(layout, inputs, units),
  }));
}

export function buildTimberReport(
  { inputs, value }: Solution<TimberInputs, TimberValue>,
  units: UnitPreferences,
): Report {
  const { order, layouts } = value;
  const section = formatSection(inputs, units);
  const kerf = formatEnteredLength(inputs.kerfMm, units);
  return {
    caption: section === undefined ? 'Buy' : `Buy in ${section}`,
    headline:
      order.length <= 2
        ? order.map((line) => formatStockQuantity(line, units)).join(', ')
        : formatCount(value.stockCount, 'length'),
    stats: [
      { label: 'Total', value: formatTotalLength(value.totalStockMm, units) },
      { label: 'Pieces', value: `${value.pieceCount}` },
      { label: 'Waste', value: formatPercent(value.wastePercent) },
    ],
    notices: [],
    tables: [
      {
        id: 'buy',
        title: 'Buy',
        note: 'The exact count, with no spares for bowed or split timber.',
        listRows: () =>
          order.map((line) => ({
            id: getStockId(line.stockLengthMm),
            cells: [section ?? 'Timber', formatStockQuantity(line, units)],
            detail: `${formatTotalLength(line.quantity * line.stockLengthMm, units)} in all`,
          })),
      },
      {
        id: 'cuts',
        title: 'Cuts',
        note: `Measure each piece from the fresh cut. This allows ${kerf} for each saw cut, and nothing for docking the ends.`,
        listRows: () => listLayoutRows(layouts, inputs, units),
      },
    ],
  };
}
