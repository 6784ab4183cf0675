import { MAX_LENGTH_MM } from '@/constants/limits';
import type { CalculatorDefinition, ErrorText } from '@/features/calculator/calculator-definition';
import { formatPitch, rafterModel, type RafterInputs } from '@/lib/calculators/models/rafter';
import type { RafterError, RafterValue } from '@/lib/calculators/rafter';
import { listLengthInputs } from '@/lib/reports/length-rows';
import { formatMaximumLength } from '@/lib/units/format-limit';
import {
  MM_PER_FOOT,
  MM_PER_INCH,
  type UnitPreferences,
  type UnitSystem,
} from '@/lib/units/unit-preferences';

import { drawBirdsmouth } from './drawings/draw-birdsmouth';
import { drawHip } from './drawings/draw-hip';
import { drawRoof } from './drawings/draw-roof';
import { BIRDSMOUTH_TABLE_ID, buildRafterReport, HIP_TABLE_ID } from './rafter-report';

export const RAFTER_LABELS = {
  spanMm: 'Span',
  overhangMm: 'Overhang',
  ridgeThicknessMm: 'Ridge thickness',
  rafterDepthMm: 'Rafter depth',
  seatLengthMm: 'Seat length',
  rafterSpacingMm: 'Spacing',
};

const EXAMPLES: Record<UnitSystem, RafterInputs> = {
  metric: {
    spanMm: 7200,
    pitchMode: 'degrees',
    angleDegrees: 30,
    overhangMm: 450,
    ridgeThicknessMm: 35,
    rafterDepthMm: 190,
    seatLengthMm: 70,
    rafterSpacingMm: 600,
  },
  imperial: {
    spanMm: 24 * MM_PER_FOOT,
    pitchMode: 'in12',
    risePer12: 6,
    overhangMm: 18 * MM_PER_INCH,
    ridgeThicknessMm: 1.5 * MM_PER_INCH,
    rafterDepthMm: 7.25 * MM_PER_INCH,
    seatLengthMm: 3.5 * MM_PER_INCH,
    rafterSpacingMm: 24 * MM_PER_INCH,
  },
};

const BIRDSMOUTH_FOCUS_IDS = [
  BIRDSMOUTH_TABLE_ID,
  'plumbCut',
  'seatCut',
  'seatLengthMm',
  'heelHeightMm',
  'heightAbovePlateMm',
  'notchDepthMm',
  'rafterDepthMm',
];
const HIP_FOCUS_IDS = [HIP_TABLE_ID, 'hipLengthMm', 'jackDifferenceMm', 'rafterSpacingMm'];

function describeRafterError(
  { field, maximum }: RafterError,
  _inputs: RafterInputs,
  units: UnitPreferences,
): ErrorText | undefined {
  // Only the rafter's depth lowers the seat's maximum.
  if (field !== 'seatLengthMm' || maximum === MAX_LENGTH_MM) return undefined;
  return {
    title: 'The notch cuts through',
    message: `Use a seat under ${formatMaximumLength(maximum, units)}, or a deeper rafter.`,
  };
}

export const rafterDefinition: CalculatorDefinition<RafterInputs, RafterValue, RafterError> = {
  model: rafterModel,
  createExample: (unitSystem) => EXAMPLES[unitSystem],
  buildReport: buildRafterReport,
  listInputs: (inputs, units) => [
    { label: 'Pitch', value: formatPitch(inputs) },
    ...listLengthInputs(RAFTER_LABELS, inputs, units),
  ],
  listDrawings: ({ inputs, value }, units) => [
    (highlightId) => drawRoof(inputs, value, units, highlightId),
    () => drawBirdsmouth(inputs, value, units),
    () => drawHip(inputs, value, units),
  ],
  describeError: describeRafterError,
  findDrawingIndex: (focusId) => {
    if (BIRDSMOUTH_FOCUS_IDS.includes(focusId)) return 1;
    return HIP_FOCUS_IDS.includes(focusId) ? 2 : 0;
  },
};
