import { buildOutcome } from '@/features/calculator/build-outcome';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

export const METRIC: UnitPreferences = { unitSystem: 'metric', fractionDenominator: 16 };
export const IMPERIAL: UnitPreferences = { unitSystem: 'imperial', fractionDenominator: 16 };

/** What the screen of `definition` shows for `inputs`: a report and drawings, or an error's text. */
export function getOutcome(definition, inputs, units = METRIC): any {
  return buildOutcome(definition, inputs, definition.model.calculate(inputs), units);
}
