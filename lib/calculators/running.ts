import { createFailure, createSuccess, type Result } from '@/lib/result';

import { listMarks } from './geometry';
import {
  checkCount,
  checkEach,
  checkItemLimit,
  checkLength,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export interface RunningSegment {
  id: string;
  lengthMm: number;
  /** How many times the length repeats. Defaults to 1. */
  quantity?: number;
  label?: string;
  /** The voice clip attached to the segment. */
  audioId?: string;
}

export interface RunningInputs {
  segments: RunningSegment[];
}

export interface RunningValue {
  /** The running total at the end of each segment, and of each of its repeats. */
  marksMm: number[];
  totalMm: number;
}

export type RunningError = OutOfRangeError | TooManyItemsError;

/** The segments with their repeats: one per mark. */
export function countMarks(segments: readonly RunningSegment[]): number {
  return segments.reduce((markCount, { quantity = 1 }) => markCount + quantity, 0);
}

/** An empty list is valid, with a total of 0. The total itself has no upper limit. */
export function calculateRunning({ segments }: RunningInputs): Result<RunningValue, RunningError> {
  const error =
    checkItemLimit(segments.length, 'segments') ??
    checkEach(
      segments,
      ({ lengthMm, quantity = 1 }, index) =>
        checkLength(`segments.${index}.lengthMm`, lengthMm) ??
        checkCount(`segments.${index}.quantity`, quantity),
    ) ??
    checkItemLimit(countMarks(segments), 'segments');
  if (error) return createFailure(error);

  let totalMm = 0;
  const marksMm: number[] = [];
  for (const { lengthMm, quantity = 1 } of segments) {
    marksMm.push(...listMarks(quantity, totalMm + lengthMm, lengthMm));
    totalMm += lengthMm * quantity;
  }
  return createSuccess({ marksMm, totalMm });
}
