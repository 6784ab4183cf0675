import { MAX_ITEM_COUNT, MAX_LENGTH_MM } from '@/constants/limits';
import type { CalculationError } from '@/lib/calculators/calculator-model';
import type { OutOfRangeError, ValueRange } from '@/lib/calculators/validation';
import { formatMaximumLength, formatMinimumLength } from '@/lib/units/format-limit';
import { formatDecimal } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import type { ErrorText } from './calculator-definition';

function describeRange({ valueType, minimum, maximum }: ValueRange, units: UnitPreferences): string {
  if (valueType === 'integer') return `Use a whole number from ${minimum} to ${maximum}.`;
  if (valueType === 'number') {
    return `Use a number between ${formatDecimal(minimum, 1)} and ${formatDecimal(maximum, 1)}.`;
  }
  const minimumText = formatMinimumLength(minimum, units);
  if (maximum < MAX_LENGTH_MM)
    return `Use a length between ${minimumText} and ${formatMaximumLength(maximum, units)}.`;
  const limit = units.unitSystem === 'metric' ? '100 m' : '328′';
  return `Use a length over ${minimum === 0 ? '0' : minimumText} and under ${limit}.`;
}

function isRangeError(error: CalculationError): error is OutOfRangeError {
  return error.code === 'out_of_range';
}

/** Words the errors that every calculator shares. */
export function describeCommonError(error: CalculationError, units: UnitPreferences): ErrorText {
  if (isRangeError(error)) return { title: 'Check the marked field', message: describeRange(error, units) };
  if (error.code === 'too_many_items') {
    return {
      title: 'Too many pieces',
      message: `That makes more than ${MAX_ITEM_COUNT} pieces. Check the sizes, or split the work.`,
    };
  }
  return { title: 'No result yet', message: 'Check the measurements.' };
}
