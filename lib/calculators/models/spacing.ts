import { z } from 'zod';

import { formatLength } from '@/lib/units/format-length';
import { getFormatWithinLimit } from '@/lib/units/format-limit';
import { formatCount } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateSpacing, type SpacingError, type SpacingInputs, type SpacingValue } from '../spacing';

export const spacingModel: CalculatorModel<SpacingInputs, SpacingValue, SpacingError> = {
  kind: 'spacing',
  schemaVersion: 1,
  inputsSchema: z.object({ spanMm: z.number(), itemWidthMm: z.number(), maxGapMm: z.number() }),
  calculate: calculateSpacing,
  formatSummary: ({ maxGapMm }, { itemCount, gapMm }, units) =>
    `${formatCount(itemCount, 'piece')}, ${formatLength(gapMm, getFormatWithinLimit(gapMm, maxGapMm, units))} gap`,
  listMaterials: ({ itemWidthMm }, { itemCount }) =>
    itemCount === 0
      ? []
      : [{ type: 'board', widthMm: itemWidthMm, quantity: itemCount, use: 'Balusters or pickets' }],
};
