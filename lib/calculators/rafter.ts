import { createFailure, createSuccess, type Result } from '@/lib/result';

import { convertDegreesToPitch, convertToRadians } from './geometry';
import {
  checkExclusiveRange,
  checkLength,
  checkLengthOrZero,
  createLengthRangeError,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
} from './validation';

export interface RoofInputs {
  /** Between the outer faces of the wall plates. */
  spanMm: number;
  angleDegrees: number;
  ridgeThicknessMm: number;
  /** Measured level. */
  overhangMm: number;
  rafterSpacingMm: number;
  /** The birdsmouth's level cut; 0 for no birdsmouth. */
  seatLengthMm: number;
  rafterDepthMm: number;
}

export type RafterWarning = 'notch_too_deep';

export interface RafterValue {
  angleDegrees: number;
  /** The x of "x in 12". */
  risePer12: number;
  runMm: number;
  riseMm: number;
  /** From the ridge face to the birdsmouth's plumb cut, along one edge. */
  rafterLengthMm: number;
  tailLengthMm: number;
  totalLengthMm: number;
  /** The timber consumed: the total length and the slant of one plumb cut. */
  boardLengthMm: number;
  /** Saw angles, off square. */
  plumbCutDegrees: number;
  seatCutDegrees: number;
  heelHeightMm: number;
  notchDepthMm: number;
  /** Plumb, from the seat to the rafter's top edge at the wall's outer face. */
  heightAbovePlateMm: number;
  /** Along the centre line, before any allowance for the hip's thickness. */
  hipLengthMm: number;
  jackDifferenceMm: number;
  warnings: RafterWarning[];
}

export type RafterError = OutOfRangeError;

export function calculateRafter(inputs: RoofInputs): Result<RafterValue, RafterError> {
  const { spanMm, angleDegrees, ridgeThicknessMm, seatLengthMm, rafterDepthMm } = inputs;
  const rangeError =
    checkLength('spanMm', spanMm) ??
    checkExclusiveRange('angleDegrees', angleDegrees, { valueType: 'number', minimum: 0, maximum: 90 }) ??
    checkLengthOrZero('ridgeThicknessMm', ridgeThicknessMm) ??
    checkLengthOrZero('overhangMm', inputs.overhangMm) ??
    checkLength('rafterSpacingMm', inputs.rafterSpacingMm) ??
    checkLengthOrZero('seatLengthMm', seatLengthMm) ??
    checkLength('rafterDepthMm', rafterDepthMm);
  if (rangeError) return createFailure(rangeError);

  const angle = convertToRadians(angleDegrees);
  const [sine, cosine, tangent] = [Math.sin(angle), Math.cos(angle), Math.tan(angle)];
  const runMm = (spanMm - ridgeThicknessMm) / 2;
  if (runMm <= seatLengthMm) {
    return createFailure(createLengthRangeError('spanMm', ridgeThicknessMm + 2 * seatLengthMm));
  }
  const notchDepthMm = seatLengthMm * sine;
  if (notchDepthMm >= rafterDepthMm) {
    return createFailure(createLengthRangeError('seatLengthMm', 0, rafterDepthMm / sine));
  }

  const riseMm = runMm * tangent;
  const totalLengthMm = (runMm + inputs.overhangMm) / cosine;
  const heelHeightMm = seatLengthMm * tangent;
  return createSuccess({
    angleDegrees,
    risePer12: convertDegreesToPitch(angleDegrees),
    runMm,
    riseMm,
    rafterLengthMm: runMm / cosine,
    tailLengthMm: inputs.overhangMm / cosine,
    totalLengthMm,
    boardLengthMm: totalLengthMm + rafterDepthMm * tangent,
    plumbCutDegrees: angleDegrees,
    seatCutDegrees: 90 - angleDegrees,
    heelHeightMm,
    notchDepthMm,
    heightAbovePlateMm: rafterDepthMm / cosine - heelHeightMm,
    hipLengthMm: Math.hypot(runMm, runMm, riseMm),
    jackDifferenceMm: inputs.rafterSpacingMm / cosine,
    warnings: notchDepthMm > rafterDepthMm / 3 + LENGTH_TOLERANCE_MM ? ['notch_too_deep'] : [],
  });
}
