import { z } from 'zod';

import { formatCount } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateTimberOrder, type TimberError, type TimberInputs, type TimberValue } from '../timber-order';

export const timberModel: CalculatorModel<TimberInputs, TimberValue, TimberError> = {
  kind: 'timber',
  schemaVersion: 1,
  inputsSchema: z.object({
    pieces: z.array(z.object({ name: z.string().optional(), lengthMm: z.number(), quantity: z.number() })),
    stockLengthsMm: z.array(z.number()),
    kerfMm: z.number(),
    thicknessMm: z.number().optional(),
    widthMm: z.number().optional(),
  }),
  calculate: calculateTimberOrder,
  formatSummary: (_inputs, { pieceCount, stockCount }) =>
    `${formatCount(pieceCount, 'piece')} from ${formatCount(stockCount, 'length')}`,
  listMaterials: ({ thicknessMm, widthMm }, { order }) =>
    order.map(({ stockLengthMm, quantity }) => ({
      type: 'timber',
      thicknessMm,
      widthMm,
      lengthMm: stockLengthMm,
      quantity,
      use: 'Stock lengths',
    })),
};
