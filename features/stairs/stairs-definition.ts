import type { CalculatorDefinition } from '@/features/calculator/calculator-definition';
import { formatRisers, stairsModel } from '@/lib/calculators/models/stairs';
import { STAIR_REGIONS } from '@/lib/calculators/stair-regions';
import {
  calculateRisers,
  type StairsError,
  type StairsInputs,
  type StairsValue,
} from '@/lib/calculators/stairs';
import { listLengthInputs } from '@/lib/reports/length-rows';
import { MM_PER_INCH, type UnitSystem } from '@/lib/units/unit-preferences';

import { describeStairsError } from './describe-stairs-error';
import { drawStairElevation } from './drawings/draw-stair-elevation';
import { drawStringerCuts } from './drawings/draw-stringer-cuts';
import { buildStairsReport, STRINGER_FOCUS_IDS } from './stairs-report';

type LengthKey = Exclude<keyof StairsInputs, 'region'>;

export const STAIRS_LABELS: Record<LengthKey, string> = {
  totalRiseMm: 'Total rise',
  availableRunMm: 'Available run',
  maxRiserMm: 'Max riser',
  nosingMm: 'Nosing',
  treadThicknessMm: 'Tread thickness',
  riserThicknessMm: 'Riser thickness',
  topFloorThicknessMm: 'Top flooring',
  bottomFloorThicknessMm: 'Bottom flooring',
  stringerWidthMm: 'Stringer width',
};

const EXAMPLES: Record<UnitSystem, StairsInputs> = {
  metric: {
    totalRiseMm: 2700,
    availableRunMm: 3525,
    maxRiserMm: 190,
    nosingMm: 25,
    treadThicknessMm: 32,
    riserThicknessMm: 18,
    topFloorThicknessMm: 0,
    bottomFloorThicknessMm: 0,
    stringerWidthMm: 290,
  },
  imperial: {
    totalRiseMm: 105 * MM_PER_INCH,
    availableRunMm: 131 * MM_PER_INCH,
    maxRiserMm: 7.75 * MM_PER_INCH,
    nosingMm: MM_PER_INCH,
    treadThicknessMm: MM_PER_INCH,
    riserThicknessMm: 0.75 * MM_PER_INCH,
    topFloorThicknessMm: 0,
    bottomFloorThicknessMm: 0,
    stringerWidthMm: 11.25 * MM_PER_INCH,
  },
};

export const stairsDefinition: CalculatorDefinition<StairsInputs, StairsValue, StairsError> = {
  model: stairsModel,
  createExample: (unitSystem) => EXAMPLES[unitSystem],
  buildReport: buildStairsReport,
  listInputs: (inputs, units) => [
    ...listLengthInputs(STAIRS_LABELS, inputs, units),
    ...(inputs.region ? [{ label: 'Region guidance', value: STAIR_REGIONS[inputs.region].name }] : []),
  ],
  listDrawings: ({ inputs, value }, units) => [
    () => drawStairElevation(inputs, value, units),
    () => drawStringerCuts(inputs, value, units),
  ],
  findDrawingIndex: (focusId) => (STRINGER_FOCUS_IDS.includes(focusId) ? 1 : 0),
  describeError: describeStairsError,
  formatPartialHeadline: (inputs, units) => {
    const risers = calculateRisers(inputs);
    return risers.ok && risers.value.riserCount > 1 ? formatRisers(inputs, risers.value, units) : undefined;
  },
};
