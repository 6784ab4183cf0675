import { z } from 'zod';

import { formatLength } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateFlooring, type FlooringError, type FlooringInputs, type FlooringValue } from '../flooring';

export const flooringModel: CalculatorModel<FlooringInputs, FlooringValue, FlooringError> = {
  kind: 'flooring',
  schemaVersion: 1,
  inputsSchema: z.object({
    areaWidthMm: z.number(),
    coverWidthMm: z.number(),
    rowsPerExpansionGap: z.number(),
    expansionGapMm: z.number(),
    perimeterGapMm: z.number(),
    hasBalancedRips: z.boolean(),
  }),
  calculate: calculateFlooring,
  formatSummary: (_inputs, { rowCount, lastRowWidthMm }, units) =>
    `${formatCount(rowCount, 'row')}, last row ${formatLength(lastRowWidthMm, units)}`,
  listMaterials: ({ coverWidthMm }, { rowCount }) => [
    { type: 'board', widthMm: coverWidthMm, quantity: rowCount, use: 'Flooring rows' },
  ],
};
