import { z } from 'zod';

import { formatLength, type LengthFormat } from '@/lib/units/format-length';
import { getFormatWithinLimit } from '@/lib/units/format-limit';
import { formatCount } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { CalculatorModel, Material } from '../calculator-model';
import { STAIR_REGION_IDS } from '../stair-regions';
import {
  calculateStairs,
  type Risers,
  type RisersInputs,
  type StairsError,
  type StairsInputs,
  type StairsValue,
} from '../stairs';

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

/** The format of a step's dimensions. It never shows a riser above `maxRiserMm`. */
export function getStepFormat(inputs: RisersInputs, risers: Risers, units: UnitPreferences): LengthFormat {
  return getFormatWithinLimit(risers.riserHeightMm, inputs.maxRiserMm, units);
}

export function formatRisers(inputs: RisersInputs, risers: Risers, units: UnitPreferences): string {
  const height = formatLength(risers.riserHeightMm, getStepFormat(inputs, risers, units));
  return `${formatCount(risers.riserCount, 'riser')} at ${height}`;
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
  formatSummary: formatRisers,
  listMaterials: listStairsMaterials,
};
