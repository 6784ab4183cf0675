import type { CalculatorDefinition } from '@/features/calculator/calculator-definition';
import type { FlooringError, FlooringInputs, FlooringValue } from '@/lib/calculators/flooring';
import { flooringModel } from '@/lib/calculators/models/flooring';
import { formatEnteredLength } from '@/lib/units/format-entered-length';

import { drawFlooring } from './draw-flooring';
import { FLOORING_PRESETS } from './flooring-presets';
import { buildFlooringReport } from './flooring-report';

export const FLOORING_LABELS: Record<keyof FlooringInputs, string> = {
  areaWidthMm: 'Area width',
  coverWidthMm: 'Board cover',
  expansionGapMm: 'Expansion gap',
  perimeterGapMm: 'Perimeter gap',
  rowsPerExpansionGap: 'Rows per gap',
  hasBalancedRips: 'Balanced rips',
};

const LENGTH_KEYS = ['areaWidthMm', 'coverWidthMm', 'perimeterGapMm', 'expansionGapMm'] as const;

export const flooringDefinition: CalculatorDefinition<FlooringInputs, FlooringValue, FlooringError> = {
  model: flooringModel,
  createExample: (unitSystem) => FLOORING_PRESETS[unitSystem].example,
  buildReport: buildFlooringReport,
  listInputs: (inputs, units) => [
    ...LENGTH_KEYS.map((key) => ({
      label: FLOORING_LABELS[key],
      value: formatEnteredLength(inputs[key], units),
    })),
    { label: FLOORING_LABELS.rowsPerExpansionGap, value: `${inputs.rowsPerExpansionGap}` },
    { label: FLOORING_LABELS.hasBalancedRips, value: inputs.hasBalancedRips ? 'Yes' : 'No' },
  ],
  listDrawings: ({ inputs, value }, units) => [() => drawFlooring(inputs, value, units)],
};
