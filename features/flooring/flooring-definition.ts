import type { CalculatorDefinition } from '@/features/calculator/calculator-definition';
import type { FlooringError, FlooringInputs, FlooringValue } from '@/lib/calculators/flooring';
import { flooringModel } from '@/lib/calculators/models/flooring';
import { listLengthInputs } from '@/lib/reports/length-rows';

import { drawFlooring } from './draw-flooring';
import { FLOORING_PRESETS } from './flooring-presets';
import { buildFlooringReport } from './flooring-report';

const LENGTH_LABELS = {
  areaWidthMm: 'Area width',
  coverWidthMm: 'Board cover',
  perimeterGapMm: 'Perimeter gap',
  expansionGapMm: 'Expansion gap',
};

export const FLOORING_LABELS: Record<keyof FlooringInputs, string> = {
  ...LENGTH_LABELS,
  rowsPerExpansionGap: 'Rows per gap',
  hasBalancedRips: 'Balanced rips',
};

export const flooringDefinition: CalculatorDefinition<FlooringInputs, FlooringValue, FlooringError> = {
  model: flooringModel,
  createExample: (unitSystem) => FLOORING_PRESETS[unitSystem].example,
  buildReport: buildFlooringReport,
  listInputs: (inputs, units) => [
    ...listLengthInputs(LENGTH_LABELS, inputs, units),
    { label: FLOORING_LABELS.rowsPerExpansionGap, value: `${inputs.rowsPerExpansionGap}` },
    { label: FLOORING_LABELS.hasBalancedRips, value: inputs.hasBalancedRips ? 'Yes' : 'No' },
  ],
  listDrawings: ({ inputs, value }, units) => [() => drawFlooring(inputs, value, units)],
};
