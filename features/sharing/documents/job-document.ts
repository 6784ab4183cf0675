import { STATUS_BADGES } from '@/features/jobs/job-status';
import { buildMaterialsReport, listMaterialsBlocks } from '@/features/materials/materials-report';
import { summarizeCalculation } from '@/lib/calculators/registry';
import type { JobWithClient } from '@/lib/jobs/job-queries';
import type { JobMaterials } from '@/lib/materials/material-source';
import { describeUnreadableRow, type SavedRow } from '@/lib/materials/saved-row';
import {
  createValueTable,
  createWarning,
  listDetails,
  type DocumentBlock,
  type SharedDocument,
} from '@/lib/sharing/document';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { createUnitsDetail } from './calculation-document';
import { createSavedSection } from './saved-sections';

export interface JobContents extends JobWithClient {
  /** Oldest first. */
  rows: readonly SavedRow[];
  materials: JobMaterials;
}

/** A part that the user can switch off: `client`, `notes`, `materials` or a calculation's id. */
export type JobPartId = string;

export function listReadableRows({ rows, materials }: JobContents): SavedRow[] {
  return rows.filter(({ id }) => !materials.unreadableRows.some(({ row }) => row.id === id));
}

/** The first page has the notes, the contents and the order list. Each calculation starts a page. */
export function createJobDocument(
  contents: JobContents,
  omittedPartIds: readonly JobPartId[],
  units: UnitPreferences,
): SharedDocument {
  const { job, materials } = contents;
  const hasPart = (partId: JobPartId): boolean => !omittedPartIds.includes(partId);
  const client = hasPart('client') ? contents.client : null;
  const rows = listReadableRows(contents).filter(({ id }) => hasPart(id));
  const summaries = rows.map((row) => ({ label: row.title, value: summarizeCalculation(row, units) }));

  const blocks: DocumentBlock[] = materials.unreadableRows.map(describeUnreadableRow).map(createWarning);
  if (hasPart('notes') && job.notes.trim())
    blocks.push({ type: 'paragraph', title: 'Notes', text: job.notes });
  blocks.push({ ...createValueTable('Calculations', summaries), textColumnCount: 1 });
  if (hasPart('materials') && materials.sources.length > 0) {
    blocks.push(...listMaterialsBlocks(buildMaterialsReport(materials, units)));
  }

  return {
    typeName: 'Job sheet',
    title: job.name,
    details: [
      ...listDetails({
        Client: client?.name,
        Phone: client?.phone,
        Email: client?.email,
        Site: job.siteAddress,
        Status: STATUS_BADGES[job.status].label,
      }),
      createUnitsDetail(units),
    ],
    sections: [{ accent: 'brand', blocks }, ...rows.flatMap((row) => createSavedSection(row, units) ?? [])],
  };
}
