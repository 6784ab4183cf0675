import type { Job } from '@/lib/database/rows';
import type { JobMaterials } from '@/lib/materials/material-source';
import { describeUnreadableRow } from '@/lib/materials/saved-row';
import { createWarning, listDetails, type SharedDocument } from '@/lib/sharing/document';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { buildMaterialsReport, listMaterialsBlocks } from './materials-report';

/** It goes to a supplier, so it has the site for delivery and nothing about the client. */
export function createMaterialsDocument(
  job: Job,
  materials: JobMaterials,
  units: UnitPreferences,
): SharedDocument {
  const warnings = materials.unreadableRows.map(describeUnreadableRow).map(createWarning);
  return {
    typeName: 'Materials',
    title: job.name,
    details: listDetails({ Site: job.siteAddress }),
    sections: [
      {
        accent: 'brand',
        blocks: [...warnings, ...listMaterialsBlocks(buildMaterialsReport(materials, units))],
      },
    ],
  };
}
