import { z } from 'zod';

import { formatLength } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { CalculatorModel, Material } from '../calculator-model';
import { STAIR_REGION_IDS } from '../stair-regions';
import {
  calculateStairs,
  type Risers,
  type StairsError,
  type StairsInputs,
  type StairsValue,
} from '../stairs';

export type { StairsInputs };

/** One on each side. The stair's width is not an input, so a centre stringer is not counted. */
const STRINGER_COUNT = 2;

function listStairsMaterials(inputs: StairsInputs, stairs: StairsValue): Material[] {
  const materials: Material[] = [
    {
      type: 'timber',
      widthMm: inputs.stringerWidthMm,
      lengthMm: stairs.boardLengthMm,
      quantity: STRINGER_COUNT,
      use: 'Stringers',
    },
    {
      type: 'board',
      widthMm: stairs.goingMm + inputs.nosingMm,
      quantity: stairs.treadCount,
      use: 'Treads',
    },
  ];
  if (inputs.riserThicknessMm === 0) return materials;
  // The trimmer face is the top riser, so there are as many riser boards as treads.
  return [
    ...materials,
    { type: 'board', widthMm: stairs.riserHeightMm, quantity: stairs.treadCount, use: 'Risers' },
  ];
}

export function formatRisers({ riserCount, riserHeightMm }: Risers, units: UnitPreferences): string {
  return `${formatCount(riserCount, 'riser')} at ${formatLength(riserHeightMm, { ...units, precision: 'fine' })}`;
}

export const stairsModel: CalculatorModel<StairsInputs, StairsValue, StairsError> = {
  kind: 'stairs',
  schemaVersion: 1,
  inputsSchema: z.object({
    totalRiseMm: z.number(),
    availableRunMm: z.number(),
    maxRiserMm: z.number(),
    nosingMm: z.number(),
    treadThicknessMm: z.number(),
    riserThicknessMm: z.number(),
    topFloorThicknessMm: z.number(),
    bottomFloorThicknessMm: z.number(),
    stringerWidthMm: z.number(),
    region: z.enum(STAIR_REGION_IDS).optional(),
  }),
  calculate: calculateStairs,
  formatSummary: (_inputs, stairs, units) => formatRisers(stairs, units),
  listMaterials: listStairsMaterials,
};
