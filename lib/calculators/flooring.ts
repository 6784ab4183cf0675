import { MAX_ITEM_COUNT } from '@/constants/limits';
import { createFailure, createSuccess, type Result } from '@/lib/result';

import {
  ceilWithTolerance,
  checkInteger,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  createLengthRangeError,
  floorWithTolerance,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export interface FlooringInputs {
  areaWidthMm: number;
  coverWidthMm: number;
  rowsPerExpansionGap: number;
  expansionGapMm: number;
  /** Left clear at each wall. */
  perimeterGapMm: number;
  /** Rips the first and last rows to the same width. */
  hasBalancedRips: boolean;
}

/** `wide_end_gap`: the floor ends inside an expansion gap, which widens the gap at the far wall. */
export type FlooringWarning = 'narrow_last_row' | 'wide_end_gap';

export interface FlooringValue {
  rowCount: number;
  /** Each row's near edge. */
  marksMm: number[];
  rowWidthsMm: number[];
  firstRowWidthMm: number;
  lastRowWidthMm: number;
  /** The near edge of each expansion gap that has a row on both sides. */
  expansionGapMarksMm: number[];
  /** From the last row to the far wall. */
  endGapMm: number;
  warnings: FlooringWarning[];
}

export type FlooringError = OutOfRangeError | TooManyItemsError;

/** Where a row starts when the first row is a whole board. */
function getRowStartMm(inputs: FlooringInputs, rowIndex: number): number {
  const gapCount = Math.floor(rowIndex / inputs.rowsPerExpansionGap);
  return inputs.perimeterGapMm + rowIndex * inputs.coverWidthMm + gapCount * inputs.expansionGapMm;
}

export function hasExpansionGapBefore(inputs: FlooringInputs, rowIndex: number): boolean {
  return inputs.expansionGapMm > 0 && rowIndex > 0 && rowIndex % inputs.rowsPerExpansionGap === 0;
}

export function isRowRipped(inputs: FlooringInputs, rowWidthMm: number): boolean {
  return rowWidthMm < inputs.coverWidthMm - LENGTH_TOLERANCE_MM;
}

/** Counts the rows that start before the far perimeter gap. */
function countRows(inputs: FlooringInputs): number {
  const { coverWidthMm, rowsPerExpansionGap } = inputs;
  const usableWidthMm = inputs.areaWidthMm - 2 * inputs.perimeterGapMm;
  const groupWidthMm = rowsPerExpansionGap * coverWidthMm + inputs.expansionGapMm;
  const groupCount = floorWithTolerance(usableWidthMm / groupWidthMm);
  const remainderMm = usableWidthMm - groupCount * groupWidthMm;
  const remainingRowCount = ceilWithTolerance(remainderMm / coverWidthMm);
  return groupCount * rowsPerExpansionGap + Math.min(remainingRowCount, rowsPerExpansionGap);
}

function layOutRows(inputs: FlooringInputs, rowCount: number): FlooringValue {
  const { coverWidthMm, expansionGapMm, perimeterGapMm } = inputs;
  const lastRowSpaceMm = inputs.areaWidthMm - perimeterGapMm - getRowStartMm(inputs, rowCount - 1);
  const plainLastRowMm = Math.min(coverWidthMm, lastRowSpaceMm);
  const isBalanced = inputs.hasBalancedRips && rowCount > 1;
  const shiftMm = isBalanced ? (coverWidthMm - plainLastRowMm) / 2 : 0;
  const lastRowWidthMm = plainLastRowMm + shiftMm;
  const firstRowWidthMm = rowCount === 1 ? lastRowWidthMm : coverWidthMm - shiftMm;

  const marksMm = Array.from({ length: rowCount }, (_, index) =>
    index === 0 ? perimeterGapMm : getRowStartMm(inputs, index) - shiftMm,
  );
  const rowWidthsMm = marksMm.map(() => coverWidthMm);
  rowWidthsMm[0] = firstRowWidthMm;
  rowWidthsMm[rowCount - 1] = lastRowWidthMm;
  const expansionGapMarksMm = marksMm
    .filter((_, index) => hasExpansionGapBefore(inputs, index))
    .map((markMm) => markMm - expansionGapMm);

  const uncoveredMm = lastRowSpaceMm - plainLastRowMm;
  const warnings: FlooringWarning[] = [];
  if (lastRowWidthMm < coverWidthMm / 3 - LENGTH_TOLERANCE_MM) warnings.push('narrow_last_row');
  if (uncoveredMm > LENGTH_TOLERANCE_MM) warnings.push('wide_end_gap');
  return {
    rowCount,
    marksMm,
    rowWidthsMm,
    firstRowWidthMm,
    lastRowWidthMm,
    expansionGapMarksMm,
    endGapMm: perimeterGapMm + uncoveredMm,
    warnings,
  };
}

export function calculateFlooring(inputs: FlooringInputs): Result<FlooringValue, FlooringError> {
  const rangeError =
    checkLength('areaWidthMm', inputs.areaWidthMm) ??
    checkLength('coverWidthMm', inputs.coverWidthMm) ??
    checkInteger('rowsPerExpansionGap', inputs.rowsPerExpansionGap, 1, MAX_ITEM_COUNT) ??
    checkLengthOrZero('expansionGapMm', inputs.expansionGapMm) ??
    checkLengthOrZero('perimeterGapMm', inputs.perimeterGapMm);
  if (rangeError) return createFailure(rangeError);

  const rowCount = countRows(inputs);
  const perimeterGapsMm = 2 * inputs.perimeterGapMm;
  if (inputs.areaWidthMm <= perimeterGapsMm || rowCount < 1) {
    return createFailure(createLengthRangeError('areaWidthMm', perimeterGapsMm));
  }
  const limitError = checkItemLimit(rowCount, 'coverWidthMm');
  return limitError ? createFailure(limitError) : createSuccess(layOutRows(inputs, rowCount));
}
