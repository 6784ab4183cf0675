import { z } from 'zod';

import { formatLength } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateDeck, type DeckError, type DeckValue } from '../deck';

const spanSchema = z.object({
  spanMm: z.number(),
  boardWidthMm: z.number(),
  hasEndGaps: z.boolean(),
});

const inputsSchema = z.discriminatedUnion('mode', [
  spanSchema.extend({ mode: z.literal('count'), boardCount: z.number() }),
  spanSchema.extend({ mode: z.literal('gap'), targetGapMm: z.number() }),
]);

export type DeckInputs = z.infer<typeof inputsSchema>;

export const deckModel: CalculatorModel<DeckInputs, DeckValue, DeckError> = {
  kind: 'deck',
  schemaVersion: 1,
  inputsSchema,
  calculate: (inputs) => {
    const { spanMm, boardWidthMm, hasEndGaps } = inputs;
    const target =
      inputs.mode === 'count' ? { boardCount: inputs.boardCount } : { targetGapMm: inputs.targetGapMm };
    return calculateDeck({ spanMm, boardWidthMm, hasEndGaps, ...target });
  },
  formatSummary: (_inputs, { boardCount, gapMm }, units) =>
    `${formatCount(boardCount, 'board')}, ${formatLength(gapMm, { ...units, precision: 'fine' })} gap`,
  listMaterials: ({ boardWidthMm }, { boardCount }) => [
    { type: 'board', widthMm: boardWidthMm, quantity: boardCount, use: 'Decking rows' },
  ],
};
