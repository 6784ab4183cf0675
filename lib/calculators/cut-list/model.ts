import { z } from 'zod';

import { MAX_ITEM_COUNT } from '@/constants/limits';
import { formatCount, formatPercent } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { countPieces } from './check-input';
import { isLayoutOf } from './check-layout';
import { packFirstFitDecreasing } from './optimize';
import type { CutListError, CutListInput, CutListValue } from './types';

const sizeSchema = z.object({ widthMm: z.number(), heightMm: z.number() });
const partSchema = sizeSchema.extend({
  name: z.string().optional(),
  quantity: z.number(),
  canRotate: z.boolean(),
});
const placementSchema = sizeSchema.extend({
  partIndex: z.int().nonnegative(),
  xMm: z.number(),
  yMm: z.number(),
});

const valueSchema = z.object({
  sheets: z.array(z.object({ placements: z.array(placementSchema).max(MAX_ITEM_COUNT) })).max(MAX_ITEM_COUNT),
  wastePercent: z.number().min(0).max(100),
  sheetCountLowerBound: z.int().positive(),
});

/** Validates a stored layout. Undefined unless it can be sawn to give exactly the parts of `inputs`. */
export function readLayoutValue(inputs: CutListInput, stored: unknown): CutListValue | undefined {
  const { data: value } = valueSchema.safeParse(stored);
  return value && isLayoutOf(inputs, value) ? value : undefined;
}

export const cutListModel: CalculatorModel<CutListInput, CutListValue, CutListError> = {
  kind: 'cutlist',
  schemaVersion: 1,
  inputsSchema: z.object({
    sheet: sizeSchema,
    kerfMm: z.number(),
    trimMm: z.number().optional(),
    parts: z.array(partSchema).max(MAX_ITEM_COUNT),
  }),
  calculate: packFirstFitDecreasing,
  readValue: readLayoutValue,
  formatSummary: ({ parts }, { sheets, wastePercent }) =>
    `${formatCount(countPieces(parts), 'part')} on ${formatCount(sheets.length, 'sheet')}, ${formatPercent(wastePercent)} waste`,
  listMaterials: ({ sheet }, { sheets }) => [
    { type: 'sheet', widthMm: sheet.widthMm, heightMm: sheet.heightMm, quantity: sheets.length },
  ],
};
