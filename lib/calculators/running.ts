import { createFailure, createSuccess, type Result } from '@/lib/result';

import {
  checkEach,
  checkItemLimit,
  checkLength,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export interface RunningSegment {
  id: string;
  lengthMm: number;
  label?: string;
  /** The voice clip attached to the segment. */
  audioId?: string;
}

export interface RunningInputs {
  segments: RunningSegment[];
}

export interface RunningValue {
  /** The running total at the end of each segment. */
  marksMm: number[];
  totalMm: number;
}

export type RunningError = OutOfRangeError | TooManyItemsError;

/** An empty list is valid, with a total of 0. The total itself has no upper limit. */
export function calculateRunning({ segments }: RunningInputs): Result<RunningValue, RunningError> {
  const error =
    checkItemLimit(segments.length, 'segments') ??
    checkEach(segments, ({ lengthMm }, index) => checkLength(`segments.${index}.lengthMm`, lengthMm));
  if (error) return createFailure(error);

  let totalMm = 0;
  const marksMm: number[] = [];
  for (const { lengthMm } of segments) {
    totalMm += lengthMm;
    marksMm.push(totalMm);
  }
  return createSuccess({ marksMm, totalMm });
}
