import {
  isCountedInRows,
  listPossiblyOrderedWalls,
  type JobMaterials,
  type MaterialSource,
} from '@/lib/materials/material-source';
import type { Report, ReportNotice } from '@/lib/reports/report';
import type { DocumentBlock } from '@/lib/sharing/document';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { buildOrderList, type OrderGroup } from './order-list';

/** One line of the result card. */
const MAX_STAT_COUNT = 3;

export interface MaterialsReport extends Omit<Report, 'tables'> {
  groups: OrderGroup[];
}

function quoteTitles(sources: readonly MaterialSource[]): string {
  return sources.map(({ row }) => `“${row.title}”`).join(', ');
}

/** Where ordering the list as it stands would buy too little or too much. */
function listWarnings(sources: readonly MaterialSource[]): string[] {
  const included = sources.filter(({ isIncluded }) => isIncluded);
  const rafters = included.filter(({ row }) => row.kind === 'rafter');
  const boardRows = included.filter(({ row }) => isCountedInRows(row));
  return [
    rafters.length > 0 &&
      `Only one pair of rafters is counted for ${quoteTitles(rafters)}, not the whole roof.`,
    boardRows.length > 0 &&
      `Rows are counted for ${quoteTitles(boardRows)}, not boards to buy. Measure their length before you order.`,
    ...listPossiblyOrderedWalls(sources).map(
      ({ title }) =>
        `“${title}” doesn’t match a timber order, so its timber is listed too. If an order already covers it, leave one of them out.`,
    ),
  ].filter((warning) => warning !== false);
}

/** Why a calculation, or a part of one, is not on the list. */
function listOmissions(sources: readonly MaterialSource[]): string[] {
  const excluded = sources.filter(({ isIncluded }) => !isIncluded);
  const orderedWalls = sources.flatMap(({ row, timberOrder }) =>
    timberOrder ? [`The framing of “${row.title}” is counted once, in “${timberOrder.title}”.`] : [],
  );
  return excluded.length > 0
    ? [...orderedWalls, `Left out of this list: ${quoteTitles(excluded)}.`]
    : orderedWalls;
}

function listNotices(sources: readonly MaterialSource[]): ReportNotice[] {
  return [
    ...listWarnings(sources).map((message): ReportNotice => ({ tone: 'warning', message })),
    ...listOmissions(sources).map((message): ReportNotice => ({ tone: 'muted', message })),
  ];
}

/** The order list as the screen, the PDF and the text show it. */
export function buildMaterialsReport({ sources }: JobMaterials, units: UnitPreferences): MaterialsReport {
  const { totals, groups } = buildOrderList(sources, units);
  const includedCount = sources.filter(({ isIncluded }) => isIncluded).length;
  return {
    caption: `Order list from ${formatCount(includedCount, 'calculation')}`,
    headline: totals[0]?.phrase ?? 'Nothing to order',
    stats: totals.slice(1, 1 + MAX_STAT_COUNT),
    notices: listNotices(sources),
    groups,
  };
}

export function listMaterialsBlocks({ notices, groups, ...summary }: MaterialsReport): DocumentBlock[] {
  return [
    { type: 'summary', ...summary },
    ...notices.map((notice): DocumentBlock => ({ type: 'notice', ...notice })),
    ...groups.map(({ title, note, lines }): DocumentBlock => ({
      type: 'table',
      title,
      note,
      hasCheckboxes: true,
      rows: lines.map(({ name, quantity, detail }) => ({ cells: [name, quantity], detail })),
    })),
  ];
}
