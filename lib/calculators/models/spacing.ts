import { z } from 'zod';

import { formatLength } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateSpacing, type SpacingError, type SpacingInputs, type SpacingValue } from '../spacing';

export type { SpacingInputs };

export const spacingModel: CalculatorModel<SpacingInputs, SpacingValue, SpacingError> = {
  kind: 'spacing',
  schemaVersion: 1,
  inputsSchema: z.object({ spanMm: z.number(), itemWidthMm: z.number(), maxGapMm: z.number() }),
  calculate: calculateSpacing,
  formatSummary: (_inputs, { itemCount, gapMm }, units) =>
    `${formatCount(itemCount, 'piece')}, ${formatLength(gapMm, { ...units, precision: 'fine' })} gap`,
  listMaterials: ({ itemWidthMm }, { itemCount }) =>
    itemCount === 0
      ? []
      : [{ type: 'board', widthMm: itemWidthMm, quantity: itemCount, use: 'Balusters or pickets' }],
};
