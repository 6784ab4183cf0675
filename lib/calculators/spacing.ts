import { createFailure, createSuccess, type Result } from '@/lib/result';

import { listMarks } from './geometry';
import {
  ceilWithTolerance,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export interface SpacingInputs {
  /** The clear distance between the posts. */
  spanMm: number;
  itemWidthMm: number;
  maxGapMm: number;
}

export interface SpacingValue {
  /** Zero when the span is itself within the maximum gap. */
  itemCount: number;
  gapMm: number;
  /** From one item's centre to the next. */
  centreSpacingMm: number;
  /** Each item's near edge. */
  marksMm: number[];
}

export type SpacingError =
  OutOfRangeError | TooManyItemsError | { code: 'items_do_not_fit'; field: 'itemWidthMm' };

/** Finds the fewest items that keep every gap, both ends included, within the maximum. */
export function calculateSpacing(inputs: SpacingInputs): Result<SpacingValue, SpacingError> {
  const { spanMm, itemWidthMm, maxGapMm } = inputs;
  const rangeError =
    checkLength('spanMm', spanMm) ??
    checkLength('itemWidthMm', itemWidthMm) ??
    checkLengthOrZero('maxGapMm', maxGapMm);
  if (rangeError) return createFailure(rangeError);

  const itemCount = Math.max(0, ceilWithTolerance((spanMm - maxGapMm) / (itemWidthMm + maxGapMm)));
  const limitError = checkItemLimit(itemCount, 'maxGapMm');
  if (limitError) return createFailure(limitError);
  const clearMm = spanMm - itemCount * itemWidthMm;
  if (clearMm < -LENGTH_TOLERANCE_MM) {
    return createFailure({ code: 'items_do_not_fit', field: 'itemWidthMm' });
  }

  const gapMm = Math.max(0, clearMm) / (itemCount + 1);
  const centreSpacingMm = itemWidthMm + gapMm;
  const marksMm = listMarks(itemCount, gapMm, centreSpacingMm);
  return createSuccess({ itemCount, gapMm, centreSpacingMm, marksMm });
}
