import { z } from 'zod';

import { createFailure, createSuccess, type Result } from '@/lib/result';
import { formatLength } from '@/lib/units/format-length';
import { formatAngle } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import {
  checkSquare,
  type RightTriangle,
  solveRightTriangle,
  type SquareCheck,
  TRIANGLE_FIELDS,
  type TriangleError,
  type TriangleField,
} from '../triangle';

const givenValueSchema = z.object({ name: z.enum(TRIANGLE_FIELDS), value: z.number() });

const solveSchema = z.object({
  mode: z.literal('solve'),
  /** The two most recently edited values, oldest first. */
  given: z.tuple([givenValueSchema, givenValueSchema]),
});

const inputsSchema = z.discriminatedUnion('mode', [
  solveSchema,
  z.object({
    mode: z.literal('square'),
    sideAMm: z.number(),
    sideBMm: z.number(),
    measuredDiagonalMm: z.number().optional(),
  }),
]);

export type TriangleInputs = z.infer<typeof inputsSchema>;
export type TriangleSolveInputs = z.infer<typeof solveSchema>;
export type TriangleSquareInputs = Extract<TriangleInputs, { mode: 'square' }>;
export type TriangleValue = ({ mode: 'solve' } & RightTriangle) | ({ mode: 'square' } & SquareCheck);

/** Records an edit. The edited value becomes the newest of the two, displacing an empty one or else the oldest. */
export function setGivenValue(
  { given: [oldest, newest] }: TriangleSolveInputs,
  name: TriangleField,
  value: number,
): TriangleSolveInputs {
  const isNewestReplaced = newest.name === name || (oldest.name !== name && Number.isNaN(newest.value));
  return { mode: 'solve', given: [isNewestReplaced ? oldest : newest, { name, value }] };
}

/** In solve mode, an error's `field` is the path `given.0.value` or `given.1.value`. */
function calculateFromForm(inputs: TriangleInputs): Result<TriangleValue, TriangleError> {
  if (inputs.mode === 'square') {
    const result = checkSquare(inputs);
    return result.ok ? createSuccess({ mode: 'square', ...result.value }) : result;
  }
  const [oldest, newest] = inputs.given;
  const result = solveRightTriangle({ [oldest.name]: oldest.value, [newest.name]: newest.value });
  if (result.ok) return createSuccess({ mode: 'solve', ...result.value });
  const index = result.error.field === oldest.name ? 0 : 1;
  return createFailure({ ...result.error, field: `given.${index}.value` });
}

export const triangleModel: CalculatorModel<TriangleInputs, TriangleValue, TriangleError> = {
  kind: 'triangle',
  schemaVersion: 1,
  inputsSchema,
  calculate: calculateFromForm,
  formatSummary: (_inputs, value, units) => {
    const diagonal = formatLength(value.diagonalMm, units);
    return value.mode === 'solve'
      ? `${diagonal} diagonal at ${formatAngle(value.angleDegrees)}`
      : `Square at a ${diagonal} diagonal`;
  },
  listMaterials: () => [],
};
