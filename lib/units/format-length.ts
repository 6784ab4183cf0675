import { formatDecimal, NO_VALUE_TEXT, roundHalfUp } from './format-number';
import { INCHES_PER_FOOT, MM_PER_INCH, type UnitPreferences } from './unit-preferences';

export interface LengthFormat extends UnitPreferences {
  /** For gaps, risers and goings: one decimal in metric, and decimal inches under 1/32″. */
  precision?: 'fine';
}

const FINE_INPUT_LIMIT_MM = 100;
/** The finest fraction and decimal that people type. */
const TYPED_INCH_STEPS = [1 / 64, 0.01];
export const FINEST_DENOMINATOR = 16;

function formatInches(partCount: number, denominator: number, hasFeet: boolean): string {
  const wholeInches = Math.floor(partCount / denominator);
  const numerator = partCount % denominator;
  if (numerator === 0) return `${wholeInches}″`;
  // The denominator is a power of two, so the common divisor is the numerator's lowest set bit.
  const divisor = numerator & -numerator;
  const fraction = `${numerator / divisor}/${denominator / divisor}″`;
  return wholeInches === 0 && !hasFeet ? fraction : `${wholeInches} ${fraction}`;
}

function countParts(lengthMm: number, denominator: number): number {
  return roundHalfUp((Math.abs(lengthMm) / MM_PER_INCH) * denominator);
}

/** A length that the chosen fraction would round to zero is shown in sixteenths. */
function formatImperial(lengthMm: number, units: UnitPreferences): string {
  const isRoundedToZero = countParts(lengthMm, units.fractionDenominator) === 0;
  const denominator = isRoundedToZero ? FINEST_DENOMINATOR : units.fractionDenominator;
  const partCount = countParts(lengthMm, denominator);
  const partsPerFoot = INCHES_PER_FOOT * denominator;
  const sign = lengthMm < 0 && partCount > 0 ? '−' : '';
  if (units.isInchesOnly || partCount < partsPerFoot) {
    return sign + formatInches(partCount, denominator, false);
  }
  const feet = Math.floor(partCount / partsPerFoot);
  return `${sign}${feet}′ ${formatInches(partCount % partsPerFoot, denominator, true)}`;
}

function isMultipleOf(value: number, step: number): boolean {
  return Math.abs(value - Math.round(value / step) * step) < 1e-6;
}

/** Formats a length as a decimal, for where a rounded one would mislead: `126.96 mm` or `7.714″`. */
export function formatExactLength(lengthMm: number, { unitSystem }: UnitPreferences): string {
  if (unitSystem === 'metric') return `${formatDecimal(lengthMm, 2)} mm`;
  return `${formatDecimal(lengthMm / MM_PER_INCH, 3)}″`;
}

/** Formats a length for drawings and tables, without the metric suffix: `927` or `3′ 0 1/2″`. */
export function formatLengthValue(lengthMm: number, format: LengthFormat): string {
  if (!Number.isFinite(lengthMm)) return NO_VALUE_TEXT;
  const isFine = format.precision === 'fine';
  if (format.unitSystem === 'metric') return formatDecimal(lengthMm, isFine ? 1 : 0);
  const isBelowFractions = countParts(lengthMm, FINEST_DENOMINATOR) === 0;
  return isFine && isBelowFractions ? formatExactLength(lengthMm, format) : formatImperial(lengthMm, format);
}

/** Formats a length with its unit: `927 mm` or `3′ 0 1/2″`. */
export function formatLength(lengthMm: number, format: LengthFormat): string {
  const text = formatLengthValue(lengthMm, format);
  return format.unitSystem === 'metric' && Number.isFinite(lengthMm) ? `${text} mm` : text;
}

/**
 * Formats the text of an input field, which `parseLength` reads back. NaN gives an empty text.
 * Exact half millimetres are kept, and a length typed in inches is shown in sixteenths whatever the
 * chosen fraction, so that a field shows what was typed.
 */
export function formatLengthInput(lengthMm: number, units: UnitPreferences): string {
  if (!Number.isFinite(lengthMm)) return '';
  if (units.unitSystem === 'metric') {
    const isFine = Math.abs(lengthMm) < FINE_INPUT_LIMIT_MM || isMultipleOf(lengthMm, 0.5);
    return formatDecimal(lengthMm, isFine ? 1 : 0);
  }
  const isTypedInInches = TYPED_INCH_STEPS.some((step) => isMultipleOf(lengthMm, step * MM_PER_INCH));
  return formatImperial(
    lengthMm,
    isTypedInInches ? { ...units, fractionDenominator: FINEST_DENOMINATOR } : units,
  );
}
