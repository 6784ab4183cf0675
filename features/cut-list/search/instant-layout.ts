import {
  checkInput,
  countPieces,
  packFirstFitDecreasing,
  type CutListError,
  type CutListInput,
  type CutListValue,
} from '@/lib/calculators/cut-list';
import { createFailure, type Result } from '@/lib/result';

/** First-fit and its cut plan take about a frame for this many pieces. */
export const MAX_INSTANT_PIECE_COUNT = 200;

/** `layout_pending`: the inputs are valid, and `useLayoutSearch` is laying them out in slices. */
export type InstantLayoutError = CutListError | { code: 'layout_pending'; field?: undefined };

export function isLayoutInstant({ parts }: CutListInput): boolean {
  return countPieces(parts) <= MAX_INSTANT_PIECE_COUNT;
}

/** First-fit, for a list short enough to pack on every keystroke. */
export function calculateInstantLayout(inputs: CutListInput): Result<CutListValue, InstantLayoutError> {
  if (isLayoutInstant(inputs)) return packFirstFitDecreasing(inputs);
  return createFailure(checkInput(inputs) ?? { code: 'layout_pending' });
}
