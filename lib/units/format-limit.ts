import { FINEST_DENOMINATOR, formatExactLength, formatLength, type LengthFormat } from './format-length';
import { roundHalfUp } from './format-number';
import { ceilLength, floorLength, roundLength } from './round-length';
import { FRACTION_DENOMINATORS, type UnitPreferences } from './unit-preferences';

// Formats lengths that are limits, or are checked against one, so that rounding never changes the verdict.

const COMPARISON_TOLERANCE_MM = 1e-6;

function compareLengths(firstMm: number, secondMm: number): number {
  return Math.abs(firstMm - secondMm) < COMPARISON_TOLERANCE_MM ? 0 : Math.sign(firstMm - secondMm);
}

function withFinestFraction<Format extends UnitPreferences>(format: Format): Format {
  return { ...format, fractionDenominator: FINEST_DENOMINATOR };
}

function getDisplayedLengthMm(lengthMm: number, format: LengthFormat): number {
  const hasDecimal = format.unitSystem === 'metric' && format.precision === 'fine';
  return hasDecimal ? roundHalfUp(lengthMm * 10) / 10 : roundLength(lengthMm, format);
}

/** Rounds up to a millimetre or a sixteenth, so that the displayed length is itself enough. */
export function formatMinimumLength(lengthMm: number, units: UnitPreferences): string {
  const finestUnits = withFinestFraction(units);
  return formatLength(ceilLength(lengthMm, finestUnits), finestUnits);
}

/** Rounds down to a millimetre or a sixteenth, so that the displayed length is itself allowed. */
export function formatMaximumLength(lengthMm: number, units: UnitPreferences): string {
  const finestUnits = withFinestFraction(units);
  return formatLength(floorLength(lengthMm, finestUnits), finestUnits);
}

/**
 * Formats `lengthMm`, then each of `limitsMm`. If rounding would change how the length compares with
 * a limit, all are formatted as decimals instead.
 */
export function formatComparedLengths(
  lengthMm: number,
  limitsMm: readonly number[],
  format: LengthFormat,
): [length: string, ...limits: string[]] {
  const limitFormat = withFinestFraction(format);
  const displayedMm = getDisplayedLengthMm(lengthMm, format);
  const isOrderPreserved = limitsMm.every(
    (limitMm) =>
      compareLengths(displayedMm, getDisplayedLengthMm(limitMm, limitFormat)) ===
      compareLengths(lengthMm, limitMm),
  );
  const formatText = isOrderPreserved ? formatLength : formatExactLength;
  return [formatText(lengthMm, format), ...limitsMm.map((limitMm) => formatText(limitMm, limitFormat))];
}

/** The fine format, with a finer fraction if that of `units` would round `lengthMm` past `maximumMm`. */
export function getFormatWithinLimit(
  lengthMm: number,
  maximumMm: number,
  units: UnitPreferences,
): LengthFormat {
  const fractionDenominator = FRACTION_DENOMINATORS.find(
    (candidate) =>
      candidate >= units.fractionDenominator &&
      compareLengths(roundLength(lengthMm, { ...units, fractionDenominator: candidate }), maximumMm) <= 0,
  );
  return { ...units, fractionDenominator: fractionDenominator ?? FINEST_DENOMINATOR, precision: 'fine' };
}
