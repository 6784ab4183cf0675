import type { Solution } from '@/features/calculator/calculator-definition';
import type { TimberInputs, TimberLayout, TimberValue } from '@/lib/calculators/timber-order';
import type { Report, ReportRow } from '@/lib/reports/report';
import { formatLength } from '@/lib/units/format-length';
import { formatCount, formatPercent } from '@/lib/units/format-number';
import { floorLength } from '@/lib/units/round-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import {
  formatSection,
  formatStockLength,
  formatStockQuantity,
  formatTotalLength,
  getLayoutId,
  getStockId,
} from './timber-names';

/** One line for each piece, with equal pieces counted together. */
function listCutLines({ cuts }: TimberLayout, inputs: TimberInputs, units: UnitPreferences): string[] {
  const counts = new Map<string, number>();
  for (const { pieceIndex, lengthMm } of cuts) {
    const name = inputs.pieces[pieceIndex]?.name?.trim();
    const text = formatLength(lengthMm, units) + (name ? ` (${name})` : '');
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return [...counts].map(([text, count]) => `${count} × ${text}`);
}

function createLayoutRow(
  layout: TimberLayout,
  index: number,
  inputs: TimberInputs,
  units: UnitPreferences,
): ReportRow {
  const stockLength = formatStockLength(layout.stockLengthMm, units);
  const offcutMm = floorLength(layout.offcutMm, units);
  return {
    id: getLayoutId(index),
    cells: [
      `From ${layout.quantity === 1 ? 'one' : `each of ${layout.quantity} ×`} ${stockLength}`,
      listCutLines(layout, inputs, units).join('\n'),
    ],
    detail: offcutMm > 0 ? `Leaves ${formatLength(offcutMm, units)}` : 'No offcut',
  };
}

export function buildTimberReport(
  { inputs, value }: Solution<TimberInputs, TimberValue>,
  units: UnitPreferences,
): Report {
  const { order, layouts } = value;
  const section = formatSection(inputs, units);
  const kerf = formatLength(inputs.kerfMm, { ...units, precision: 'fine' });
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
            cells: [
              `${formatStockLength(line.stockLengthMm, units)} lengths`,
              formatStockQuantity(line, units),
            ],
            detail: `${formatTotalLength(line.quantity * line.stockLengthMm, units)} in all`,
          })),
      },
      {
        id: 'cuts',
        title: 'Cuts',
        note: `Measure each piece from the fresh cut. This allows ${kerf} for each saw cut, and nothing for docking the ends.`,
        listRows: () => layouts.map((layout, index) => createLayoutRow(layout, index, inputs, units)),
      },
    ],
  };
}
