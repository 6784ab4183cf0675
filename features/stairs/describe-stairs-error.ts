import { MAX_LENGTH_MM } from '@/constants/limits';
import type { ErrorText } from '@/features/calculator/calculator-definition';
import type { StairsError, StairsInputs } from '@/lib/calculators/stairs';
import type { OutOfRangeError } from '@/lib/calculators/validation';
import { formatMaximumLength, formatMinimumLength } from '@/lib/units/format-limit';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** Explains a range that the other inputs narrowed, since one of those may be the real mistake. */
function describeNarrowedRange(
  { field, minimum, maximum }: OutOfRangeError,
  units: UnitPreferences,
): ErrorText | undefined {
  if (minimum === 0 && maximum === MAX_LENGTH_MM) return undefined;
  switch (field) {
    case 'availableRunMm':
      return {
        title: 'The run is too short',
        message: 'The steps don’t fit. Check the run and the rise.',
      };
    case 'treadThicknessMm':
      return {
        title: 'The tread is too thick',
        message: `Keep the tread under the riser’s ${formatMaximumLength(maximum, units)}, or raise the max riser.`,
      };
    case 'topFloorThicknessMm':
      return {
        title: 'The flooring is too thick',
        message: `The stringer would stand above the floor. Keep the flooring under ${formatMaximumLength(maximum, units)}.`,
      };
    case 'stringerWidthMm':
      return {
        title: 'The stringer is too narrow',
        message: `The notches would cut it through. Use a stringer over ${formatMinimumLength(minimum, units)}.`,
      };
    default:
      return undefined;
  }
}

export function describeStairsError(
  error: StairsError,
  inputs: StairsInputs,
  units: UnitPreferences,
): ErrorText | undefined {
  if (error.code === 'out_of_range') return describeNarrowedRange(error, units);
  if (error.code !== 'single_step') return undefined;
  const minimumRiseMm = inputs.maxRiserMm - inputs.topFloorThicknessMm + inputs.bottomFloorThicknessMm;
  return {
    title: 'That is a single step',
    message: `A stair needs a rise over ${formatMinimumLength(minimumRiseMm, units)}.`,
  };
}
