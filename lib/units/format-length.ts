import { formatDecimal, NO_VALUE_TEXT, roundHalfUp } from './format-number';
import { INCHES_PER_FOOT, MM_PER_INCH, type UnitPreferences } from './unit-preferences';

export interface LengthFormat extends UnitPreferences {
  /** Keeps one decimal in metric, for gaps, risers and goings. */
  precision?: 'fine';
}

const FINE_INPUT_LIMIT_MM = 100;
const FINEST_DENOMINATOR = 16;

function formatInches(partCount: number, denominator: number, hasFeet: boolean): string {
  const wholeInches = Math.floor(partCount / denominator);
  const numerator = partCount % denominator;
  if (numerator === 0) return `${wholeInches}″`;
  // The denominator is a power of two, so the common divisor is the numerator's lowest set bit.
  const divisor = numerator & -numerator;
  const fraction = `${numerator / divisor}/${denominator / divisor}″`;
  return wholeInches === 0 && !hasFeet ? fraction : `${wholeInches} ${fraction}`;
}

function formatImperial(lengthMm: number, units: UnitPreferences): string {
  const denominator = units.fractionDenominator;
  const partCount = roundHalfUp((Math.abs(lengthMm) / MM_PER_INCH) * denominator);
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

/** Formats a length for drawings and tables, without the metric suffix: `927` or `3′ 0 1/2″`. */
export function formatLengthValue(lengthMm: number, format: LengthFormat): string {
  if (!Number.isFinite(lengthMm)) return NO_VALUE_TEXT;
  if (format.unitSystem === 'imperial') return formatImperial(lengthMm, format);
  return formatDecimal(lengthMm, format.precision === 'fine' ? 1 : 0);
}

/** Formats a length with its unit: `927 mm` or `3′ 0 1/2″`. */
export function formatLength(lengthMm: number, format: LengthFormat): string {
  const text = formatLengthValue(lengthMm, format);
  return format.unitSystem === 'metric' && Number.isFinite(lengthMm) ? `${text} mm` : text;
}

/**
 * Formats the text of an input field, which `parseLength` reads back. NaN gives an empty text.
 * Exact half millimetres and exact sixteenths are kept, so that a field shows what was typed.
 */
export function formatLengthInput(lengthMm: number, units: UnitPreferences): string {
  if (!Number.isFinite(lengthMm)) return '';
  if (units.unitSystem === 'metric') {
    const isFine = Math.abs(lengthMm) < FINE_INPUT_LIMIT_MM || isMultipleOf(lengthMm, 0.5);
    return formatDecimal(lengthMm, isFine ? 1 : 0);
  }
  const isExact = isMultipleOf(lengthMm, MM_PER_INCH / FINEST_DENOMINATOR);
  return formatImperial(lengthMm, isExact ? { ...units, fractionDenominator: FINEST_DENOMINATOR } : units);
}
