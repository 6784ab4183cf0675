import {
  listPossiblyOrderedWalls,
  type JobMaterials,
  type MaterialSource,
} from '@/lib/materials/material-source';
import type { Report, ReportNotice } from '@/lib/reports/report';
import type { DocumentBlock } from '@/lib/sharing/document';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { buildOrderList, type OrderGroup } from './order-list';

export interface MaterialsReport extends Omit<Report, 'tables'> {
  groups: OrderGroup[];
}

function listNotices(sources: readonly MaterialSource[]): ReportNotice[] {
  const possiblyOrdered = listPossiblyOrderedWalls(sources).map(({ title }): ReportNotice => ({
    tone: 'warning',
    message: `“${title}” doesn’t match a timber order, so its timber is listed too. If an order already covers it, leave one of them out.`,
  }));
  const ordered = sources.flatMap(({ row, timberOrder }): ReportNotice[] =>
    timberOrder
      ? [
          {
            tone: 'muted',
            message: `The framing of “${row.title}” is counted once, in “${timberOrder.title}”.`,
          },
        ]
      : [],
  );
  const excludedTitles = sources.filter(({ isIncluded }) => !isIncluded).map(({ row }) => `“${row.title}”`);
  const excluded: ReportNotice = {
    tone: 'muted',
    message: `Left out of this list: ${excludedTitles.join(', ')}.`,
  };
  return [...possiblyOrdered, ...ordered, ...(excludedTitles.length > 0 ? [excluded] : [])];
}

/** The order list as the screen, the PDF and the text show it. */
export function buildMaterialsReport({ sources }: JobMaterials, units: UnitPreferences): MaterialsReport {
  const { totals, groups } = buildOrderList(sources, units);
  const includedCount = sources.filter(({ isIncluded }) => isIncluded).length;
  return {
    caption: `Order list from ${formatCount(includedCount, 'calculation')}`,
    headline: totals[0]?.phrase ?? 'Nothing to order',
    stats: totals.slice(1),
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
