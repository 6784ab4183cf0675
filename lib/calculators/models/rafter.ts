import { z } from 'zod';

import { createFailure, type Result } from '@/lib/result';
import { formatLength } from '@/lib/units/format-length';
import { formatAngle, formatDecimal } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { convertPitchToDegrees } from '../geometry';
import { calculateRafter, type RafterError, type RafterValue } from '../rafter';
import { checkExclusiveRange } from '../validation';

/** About 83°. */
const MAX_RISE_PER_12 = 100;

const roofSchema = z.object({
  spanMm: z.number(),
  ridgeThicknessMm: z.number(),
  overhangMm: z.number(),
  rafterSpacingMm: z.number(),
  seatLengthMm: z.number(),
  rafterDepthMm: z.number(),
});

const inputsSchema = z.discriminatedUnion('pitchMode', [
  roofSchema.extend({ pitchMode: z.literal('degrees'), angleDegrees: z.number() }),
  roofSchema.extend({ pitchMode: z.literal('in12'), risePer12: z.number() }),
]);

export type RafterInputs = z.infer<typeof inputsSchema>;

function calculateFromForm(inputs: RafterInputs): Result<RafterValue, RafterError> {
  if (inputs.pitchMode === 'degrees') return calculateRafter(inputs);
  const pitchError = checkExclusiveRange('risePer12', inputs.risePer12, {
    valueType: 'number',
    minimum: 0,
    maximum: MAX_RISE_PER_12,
  });
  if (pitchError) return createFailure(pitchError);
  return calculateRafter({ ...inputs, angleDegrees: convertPitchToDegrees(inputs.risePer12) });
}

/** The pitch in the form that it was typed. */
export function formatPitch(inputs: RafterInputs): string {
  return inputs.pitchMode === 'degrees'
    ? formatAngle(inputs.angleDegrees)
    : `${formatDecimal(inputs.risePer12, 2)} in 12`;
}

export const rafterModel: CalculatorModel<RafterInputs, RafterValue, RafterError> = {
  kind: 'rafter',
  schemaVersion: 1,
  inputsSchema,
  calculate: calculateFromForm,
  formatSummary: (inputs, { totalLengthMm }, units) =>
    `${formatLength(totalLengthMm, units)} rafter at ${formatPitch(inputs)}`,
  // The roof's length is not an input, so the number of rafters is unknown.
  listMaterials: ({ rafterDepthMm }, { boardLengthMm }) => [
    {
      type: 'timber',
      widthMm: rafterDepthMm,
      lengthMm: boardLengthMm,
      quantity: 2,
      use: 'One pair of rafters',
    },
  ],
};
