import { createFailure, createSuccess, type Result } from '@/lib/result';

import { convertDegreesToPitch, convertToDegrees, convertToRadians } from './geometry';
import {
  checkEach,
  checkLength,
  createRangeError,
  LENGTH_TOLERANCE_MM,
  type OutOfRangeError,
} from './validation';

export const TRIANGLE_FIELDS = ['riseMm', 'runMm', 'diagonalMm', 'angleDegrees'] as const;

export type TriangleField = (typeof TRIANGLE_FIELDS)[number];

/** Exactly two values. The angle is between the run and the diagonal. */
export type RightTriangleInputs = Partial<Record<TriangleField, number>>;

export interface RightTriangle extends Record<TriangleField, number> {
  otherAngleDegrees: number;
  /** The x of "x in 12". */
  risePer12: number;
  slopePercent: number;
}

export interface SquareCheckInputs {
  sideAMm: number;
  sideBMm: number;
  measuredDiagonalMm?: number;
}

export interface SquareCheck {
  diagonalMm: number;
  /** How far the end of side B is out; positive when the corner is too open. Needs a measurement. */
  offsetMm?: number;
  cornerAngleDegrees?: number;
}

export type TriangleError = OutOfRangeError | { code: 'invalid_triangle'; field?: string };

function checkGivenValue(field: TriangleField, value: number): TriangleError | undefined {
  if (field !== 'angleDegrees') return checkLength(field, value);
  if (Number.isNaN(value)) return createRangeError(field, { valueType: 'number', minimum: 0, maximum: 90 });
  return value > 0 && value < 90 ? undefined : { code: 'invalid_triangle', field };
}

/** Gives `[riseMm, runMm]`, or undefined when the diagonal is not the longest side. */
function solveLegs(inputs: RightTriangleInputs): [number, number] | undefined {
  const { riseMm, runMm, diagonalMm = NaN, angleDegrees } = inputs;
  if (riseMm !== undefined && runMm !== undefined) return [riseMm, runMm];
  if (angleDegrees !== undefined) {
    const angle = convertToRadians(angleDegrees);
    if (riseMm !== undefined) return [riseMm, riseMm / Math.tan(angle)];
    if (runMm !== undefined) return [runMm * Math.tan(angle), runMm];
    return [diagonalMm * Math.sin(angle), diagonalMm * Math.cos(angle)];
  }
  const legMm = riseMm ?? runMm ?? NaN;
  if (diagonalMm - legMm <= LENGTH_TOLERANCE_MM) return undefined;
  const otherLegMm = Math.sqrt((diagonalMm - legMm) * (diagonalMm + legMm));
  return riseMm === undefined ? [otherLegMm, legMm] : [legMm, otherLegMm];
}

export function solveRightTriangle(inputs: RightTriangleInputs): Result<RightTriangle, TriangleError> {
  const givenFields = TRIANGLE_FIELDS.filter((field) => inputs[field] !== undefined);
  if (givenFields.length !== 2) return createFailure({ code: 'invalid_triangle' });
  const error = checkEach(givenFields, (field) => checkGivenValue(field, inputs[field] ?? NaN));
  if (error) return createFailure(error);
  const legs = solveLegs(inputs);
  if (!legs) return createFailure({ code: 'invalid_triangle', field: 'diagonalMm' });

  const [riseMm, runMm] = legs;
  const angleDegrees = inputs.angleDegrees ?? convertToDegrees(Math.atan2(riseMm, runMm));
  return createSuccess({
    riseMm,
    runMm,
    diagonalMm: inputs.diagonalMm ?? Math.hypot(riseMm, runMm),
    angleDegrees,
    otherAngleDegrees: 90 - angleDegrees,
    risePer12: convertDegreesToPitch(angleDegrees),
    slopePercent: (100 * riseMm) / runMm,
  });
}

export function checkSquare(inputs: SquareCheckInputs): Result<SquareCheck, TriangleError> {
  const { sideAMm, sideBMm, measuredDiagonalMm } = inputs;
  const sideError = checkLength('sideAMm', sideAMm) ?? checkLength('sideBMm', sideBMm);
  if (sideError) return createFailure(sideError);
  const diagonalMm = Math.hypot(sideAMm, sideBMm);
  if (measuredDiagonalMm === undefined) return createSuccess({ diagonalMm });

  const measurementError = checkLength('measuredDiagonalMm', measuredDiagonalMm);
  if (measurementError) return createFailure(measurementError);
  const offsetMm = (measuredDiagonalMm ** 2 - sideAMm ** 2 - sideBMm ** 2) / (2 * sideAMm);
  // An offset of the whole of side B lays it flat along side A.
  if (Math.abs(offsetMm) >= sideBMm - LENGTH_TOLERANCE_MM) {
    return createFailure({ code: 'invalid_triangle', field: 'measuredDiagonalMm' });
  }
  const cornerAngleDegrees = 90 + convertToDegrees(Math.asin(offsetMm / sideBMm));
  return createSuccess({ diagonalMm, offsetMm, cornerAngleDegrees });
}
