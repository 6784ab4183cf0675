import type { CalculatorDefinition, ErrorText } from '@/features/calculator/calculator-definition';
import type { DeckError, DeckValue } from '@/lib/calculators/deck';
import { deckModel, type DeckInputs } from '@/lib/calculators/models/deck';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatMinimumLength } from '@/lib/units/format-limit';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { DECK_PRESETS } from './deck-presets';
import { buildDeckReport } from './deck-report';
import { drawDeck } from './draw-deck';

export const DECK_LABELS = {
  spanMm: 'Span',
  boardWidthMm: 'Board width',
  boardCount: 'Board count',
  targetGapMm: 'Target gap',
  hasEndGaps: 'Gaps at both ends',
};

function describeDeckError(
  error: DeckError,
  inputs: DeckInputs,
  units: UnitPreferences,
): ErrorText | undefined {
  if (error.code !== 'boards_do_not_fit') return undefined;
  if (error.maxBoardCount !== undefined) {
    return {
      title: `Boards don’t fit. Try ${error.maxBoardCount}.`,
      message: `Together they are wider than the span. Use ${error.maxBoardCount} or fewer.`,
    };
  }
  const [boards, minSpanMm] = inputs.hasEndGaps
    ? ['one board', inputs.boardWidthMm]
    : ['two boards', 2 * inputs.boardWidthMm];
  return {
    title: 'Boards don’t fit',
    message: `Use a span of at least ${boards}, ${formatMinimumLength(minSpanMm, units)}.`,
  };
}

export const deckDefinition: CalculatorDefinition<DeckInputs, DeckValue, DeckError> = {
  model: deckModel,
  createExample: (unitSystem) => DECK_PRESETS[unitSystem].example,
  buildReport: buildDeckReport,
  listInputs: (inputs, units) => [
    { label: DECK_LABELS.spanMm, value: formatEnteredLength(inputs.spanMm, units) },
    { label: DECK_LABELS.boardWidthMm, value: formatEnteredLength(inputs.boardWidthMm, units) },
    inputs.mode === 'count'
      ? { label: DECK_LABELS.boardCount, value: `${inputs.boardCount}` }
      : { label: DECK_LABELS.targetGapMm, value: formatEnteredLength(inputs.targetGapMm, units) },
    { label: DECK_LABELS.hasEndGaps, value: inputs.hasEndGaps ? 'Yes' : 'No' },
  ],
  listDrawings: ({ inputs, value }, units) => [() => drawDeck(inputs, value, units)],
  describeError: describeDeckError,
};
