import { MAX_ITEM_COUNT } from '@/constants/limits';
import { createFailure, createSuccess, type Result } from '@/lib/result';

import { listMarks } from './geometry';
import {
  checkCount,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  floorWithTolerance,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export interface DeckSpan {
  spanMm: number;
  boardWidthMm: number;
  /** Adds a gap before the first board and after the last. */
  hasEndGaps: boolean;
}

export type DeckLayoutInputs = DeckSpan & ({ boardCount: number } | { targetGapMm: number });

export interface DeckOption {
  boardCount: number;
  gapMm: number;
}

export interface DeckValue extends DeckOption {
  /** Each board's near edge. */
  marksMm: number[];
  gapCount: number;
  /** One board fewer and one board more, where they fit. */
  neighbours: DeckOption[];
}

export type DeckError =
  | OutOfRangeError
  | TooManyItemsError
  | {
      code: 'boards_do_not_fit';
      field: 'boardCount' | 'spanMm';
      /** The most boards that fit. Absent when the span is too short for any layout. */
      maxBoardCount?: number;
    };

function getMinBoardCount(span: DeckSpan): number {
  return span.hasEndGaps ? 1 : 2;
}

function getMaxBoardCount(span: DeckSpan): number {
  return floorWithTolerance(span.spanMm / span.boardWidthMm);
}

function getGapCount(span: DeckSpan, boardCount: number): number {
  return span.hasEndGaps ? boardCount + 1 : boardCount - 1;
}

/** Gives the gap for each of `boardCounts` that fits the span. */
function listOptions(span: DeckSpan, boardCounts: number[]): DeckOption[] {
  return boardCounts
    .filter((count) => count >= getMinBoardCount(span) && count <= getMaxBoardCount(span))
    .map((boardCount) => {
      const gapMm = (span.spanMm - boardCount * span.boardWidthMm) / getGapCount(span, boardCount);
      return { boardCount, gapMm: Math.max(0, gapMm) };
    });
}

/** Lists the counts around the target, nearest gap first. A tie goes to the wider gap. */
function listOptionsNearTarget(span: DeckSpan, targetGapMm: number): DeckOption[] {
  const pitchedSpanMm = span.hasEndGaps ? span.spanMm - targetGapMm : span.spanMm + targetGapMm;
  const count = Math.max(
    getMinBoardCount(span),
    floorWithTolerance(pitchedSpanMm / (span.boardWidthMm + targetGapMm)),
  );
  return listOptions(span, [count - 1, count, count + 1]).sort((first, second) => {
    const differenceMm = Math.abs(first.gapMm - targetGapMm) - Math.abs(second.gapMm - targetGapMm);
    return Math.abs(differenceMm) > LENGTH_TOLERANCE_MM ? differenceMm : first.boardCount - second.boardCount;
  });
}

export function calculateDeck(inputs: DeckLayoutInputs): Result<DeckValue, DeckError> {
  const isByCount = 'boardCount' in inputs;
  const rangeError =
    checkLength('spanMm', inputs.spanMm) ??
    checkLength('boardWidthMm', inputs.boardWidthMm) ??
    (isByCount
      ? checkCount('boardCount', inputs.boardCount, getMinBoardCount(inputs))
      : checkLengthOrZero('targetGapMm', inputs.targetGapMm));
  if (rangeError) return createFailure(rangeError);

  const maxBoardCount = getMaxBoardCount(inputs);
  if (isByCount && inputs.boardCount > maxBoardCount && maxBoardCount >= getMinBoardCount(inputs)) {
    return createFailure({ code: 'boards_do_not_fit', field: 'boardCount', maxBoardCount });
  }
  const [chosen] = isByCount
    ? listOptions(inputs, [inputs.boardCount])
    : listOptionsNearTarget(inputs, inputs.targetGapMm);
  if (!chosen) return createFailure({ code: 'boards_do_not_fit', field: 'spanMm' });
  const limitError = checkItemLimit(chosen.boardCount, 'boardWidthMm');
  if (limitError) return createFailure(limitError);

  const firstMarkMm = inputs.hasEndGaps ? chosen.gapMm : 0;
  return createSuccess({
    ...chosen,
    marksMm: listMarks(chosen.boardCount, firstMarkMm, inputs.boardWidthMm + chosen.gapMm),
    gapCount: getGapCount(inputs, chosen.boardCount),
    neighbours: listOptions(inputs, [chosen.boardCount - 1, chosen.boardCount + 1]).filter(
      ({ boardCount }) => boardCount <= MAX_ITEM_COUNT,
    ),
  });
}
