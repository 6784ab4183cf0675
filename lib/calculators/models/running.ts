import { z } from 'zod';

import { formatLength } from '@/lib/units/format-length';
import { formatCount } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateRunning, type RunningError, type RunningInputs, type RunningValue } from '../running';

export type { RunningInputs };

export const runningModel: CalculatorModel<RunningInputs, RunningValue, RunningError> = {
  kind: 'running',
  schemaVersion: 1,
  inputsSchema: z.object({
    segments: z.array(
      z.object({
        id: z.string(),
        lengthMm: z.number(),
        quantity: z.number().optional(),
        label: z.string().optional(),
        audioId: z.string().optional(),
      }),
    ),
  }),
  calculate: calculateRunning,
  formatSummary: (_inputs, { marksMm, totalMm }, units) =>
    `${formatLength(totalMm, units)} in ${formatCount(marksMm.length, 'segment')}`,
  listMaterials: () => [],
};
