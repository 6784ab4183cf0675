import { z } from 'zod';

import { formatVolume } from '@/lib/units/format-number';

import type { CalculatorModel } from '../calculator-model';
import { calculateConcrete, type ConcreteError, type ConcreteInputs, type ConcreteValue } from '../concrete';

const segmentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['slab', 'footing']),
    lengthMm: z.number(),
    widthMm: z.number(),
    depthMm: z.number(),
    quantity: z.number(),
  }),
  z.object({
    kind: z.literal('pier'),
    diameterMm: z.number(),
    depthMm: z.number(),
    quantity: z.number(),
  }),
]);

export const concreteModel: CalculatorModel<ConcreteInputs, ConcreteValue, ConcreteError> = {
  kind: 'concrete',
  schemaVersion: 1,
  inputsSchema: z.object({ segments: z.array(segmentSchema), wastePercent: z.number() }),
  calculate: calculateConcrete,
  formatSummary: (_inputs, { totalVolumeM3 }, units) =>
    `${formatVolume(totalVolumeM3, units.unitSystem)} of concrete`,
  listMaterials: (_inputs, { totalVolumeM3 }) => [{ type: 'concrete', volumeM3: totalVolumeM3 }],
};
