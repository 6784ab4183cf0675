import { createFailure, createSuccess, type Result } from '@/lib/result';

import { convertToDegrees, listMarks } from './geometry';
import { listRegionWarnings, type StairRegionId, type StairRegionWarning } from './stair-regions';
import {
  ceilWithTolerance,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  createLengthRangeError,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
  type TooManyItemsError,
} from './validation';

export const MIN_STEP_FORMULA_MM = 550;
export const MAX_STEP_FORMULA_MM = 700;
export const MIN_THROAT_MM = 127;

export interface RisersInputs {
  /** Between the unfinished floors. */
  totalRiseMm: number;
  maxRiserMm: number;
  /** Flooring still to be laid on each floor. */
  topFloorThicknessMm: number;
  bottomFloorThicknessMm: number;
}

export interface StairsInputs extends RisersInputs {
  /** From the trimmer face to the tip of the first nosing. */
  availableRunMm: number;
  nosingMm: number;
  treadThicknessMm: number;
  riserThicknessMm: number;
  stringerWidthMm: number;
  /** Adds the region's checks to the warnings. */
  region?: StairRegionId;
}

export interface Risers {
  finishedRiseMm: number;
  riserCount: number;
  riserHeightMm: number;
}

export type StairsWarning = 'step_formula_out_of_range' | 'throat_too_small' | StairRegionWarning;

export interface StairsValue extends Risers {
  treadCount: number;
  goingMm: number;
  angleDegrees: number;
  stringerLengthMm: number;
  boardLengthMm: number;
  /** Each step's point along the stringer's top edge. */
  marksMm: number[];
  firstRiserCutMm: number;
  topTreadCutMm: number;
  /** From the unfinished upper floor down to the top seat. */
  topDropMm: number;
  throatMm: number;
  stepFormulaMm: number;
  warnings: StairsWarning[];
}

export type RisersError = OutOfRangeError | TooManyItemsError;
export type StairsError = RisersError | { code: 'single_step'; field: 'totalRiseMm' };

/** Gives the riser count and height, which do not depend on the run. */
export function calculateRisers(inputs: RisersInputs): Result<Risers, RisersError> {
  const { totalRiseMm, maxRiserMm, topFloorThicknessMm, bottomFloorThicknessMm } = inputs;
  const rangeError =
    checkLength('totalRiseMm', totalRiseMm) ??
    checkLength('maxRiserMm', maxRiserMm) ??
    checkLengthOrZero('topFloorThicknessMm', topFloorThicknessMm) ??
    checkLengthOrZero('bottomFloorThicknessMm', bottomFloorThicknessMm);
  if (rangeError) return createFailure(rangeError);

  const finishedRiseMm = totalRiseMm + topFloorThicknessMm - bottomFloorThicknessMm;
  if (finishedRiseMm <= LENGTH_TOLERANCE_MM) {
    const minimumMm = bottomFloorThicknessMm - topFloorThicknessMm;
    return createFailure(createLengthRangeError('totalRiseMm', minimumMm));
  }
  const riserCount = Math.max(1, ceilWithTolerance(finishedRiseMm / maxRiserMm));
  const limitError = checkItemLimit(riserCount, 'maxRiserMm');
  if (limitError) return createFailure(limitError);
  return createSuccess({ finishedRiseMm, riserCount, riserHeightMm: finishedRiseMm / riserCount });
}

/** Refuses a stringer on which a cut has no length, or whose notches cut it through. */
function checkStringerCuts(
  inputs: StairsInputs,
  stairs: Omit<StairsValue, 'warnings'>,
): OutOfRangeError | undefined {
  if (stairs.topTreadCutMm <= LENGTH_TOLERANCE_MM) {
    const minimumMm = inputs.nosingMm + stairs.treadCount * inputs.riserThicknessMm;
    return createLengthRangeError('availableRunMm', minimumMm);
  }
  if (inputs.treadThicknessMm >= stairs.riserHeightMm) {
    return createLengthRangeError('treadThicknessMm', 0, stairs.riserHeightMm);
  }
  if (stairs.topDropMm <= 0) {
    const maximumMm = stairs.riserHeightMm + inputs.treadThicknessMm;
    return createLengthRangeError('topFloorThicknessMm', 0, maximumMm);
  }
  if (stairs.throatMm <= 0) {
    return createLengthRangeError('stringerWidthMm', inputs.stringerWidthMm - stairs.throatMm);
  }
  return undefined;
}

function listWarnings(
  stairs: Omit<StairsValue, 'warnings'>,
  region: StairRegionId | undefined,
): StairsWarning[] {
  const warnings: StairsWarning[] = [];
  if (
    stairs.stepFormulaMm < MIN_STEP_FORMULA_MM - LENGTH_TOLERANCE_MM ||
    stairs.stepFormulaMm > MAX_STEP_FORMULA_MM + LENGTH_TOLERANCE_MM
  ) {
    warnings.push('step_formula_out_of_range');
  }
  if (stairs.throatMm < MIN_THROAT_MM - LENGTH_TOLERANCE_MM) warnings.push('throat_too_small');
  return region ? [...warnings, ...listRegionWarnings(stairs, region)] : warnings;
}

export function calculateStairs(inputs: StairsInputs): Result<StairsValue, StairsError> {
  const risers = calculateRisers(inputs);
  if (!risers.ok) return risers;
  const { riserCount, riserHeightMm } = risers.value;
  if (riserCount === 1) return createFailure({ code: 'single_step', field: 'totalRiseMm' });
  const rangeError =
    checkLength('availableRunMm', inputs.availableRunMm) ??
    checkLengthOrZero('nosingMm', inputs.nosingMm) ??
    checkLength('treadThicknessMm', inputs.treadThicknessMm) ??
    checkLengthOrZero('riserThicknessMm', inputs.riserThicknessMm) ??
    checkLength('stringerWidthMm', inputs.stringerWidthMm);
  if (rangeError) return createFailure(rangeError);

  const treadCount = riserCount - 1;
  const goingMm = (inputs.availableRunMm - inputs.nosingMm) / treadCount;
  const stepDiagonalMm = Math.hypot(riserHeightMm, goingMm);
  const stairs = {
    ...risers.value,
    treadCount,
    goingMm,
    angleDegrees: convertToDegrees(Math.atan2(riserHeightMm, goingMm)),
    stringerLengthMm: treadCount * stepDiagonalMm,
    boardLengthMm: riserCount * stepDiagonalMm,
    marksMm: listMarks(riserCount, 0, stepDiagonalMm),
    firstRiserCutMm: riserHeightMm - inputs.treadThicknessMm + inputs.bottomFloorThicknessMm,
    topTreadCutMm: goingMm - inputs.riserThicknessMm,
    topDropMm: riserHeightMm + inputs.treadThicknessMm - inputs.topFloorThicknessMm,
    throatMm: inputs.stringerWidthMm - (riserHeightMm * goingMm) / stepDiagonalMm,
    stepFormulaMm: 2 * riserHeightMm + goingMm,
  };
  const cutError = checkStringerCuts(inputs, stairs);
  if (cutError) return createFailure(cutError);
  return createSuccess({ ...stairs, warnings: listWarnings(stairs, inputs.region) });
}
