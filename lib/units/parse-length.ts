import { createFailure, createSuccess, type Result } from '@/lib/result';

import {
  type Correction,
  MM_PER_UNIT,
  normalizeLengthText,
  type Quantity,
  readQuantity,
} from './length-tokens';
import { INCHES_PER_FOOT, MM_PER_INCH, type UnitSystem } from './unit-preferences';

export type ParseLengthError =
  | { code: 'invalid_length' }
  | {
      code: 'ambiguous_length';
      /** A text that parses to the likely reading. */
      suggestion: string;
    };

export const MAX_LENGTH_TEXT_LENGTH = 200;

/** One length of a sum. */
interface Term {
  lengthMm: number;
  endIndex: number;
  correction?: Correction;
}

/** Reads the number that follows `index` after a space, a hyphen or nothing, if it can be inches. */
function readInches(text: string, index: number): Quantity | undefined {
  const separator = /^ ?-? ?/.exec(text.slice(index))?.[0] ?? '';
  const inches = readQuantity(text, index + separator.length, 'imperial');
  return inches?.unit === undefined || inches.unit === '"' ? inches : undefined;
}

function readFeetAndInches(text: string, feet: Quantity, unitSystem: UnitSystem): Term | undefined {
  const inches = readInches(text, feet.endIndex);
  if (!inches) return undefined;
  const isMillimetres =
    unitSystem === 'metric' && inches.unit === undefined && inches.amount >= INCHES_PER_FOOT;
  if (isMillimetres && !inches.correction) return undefined;
  return {
    lengthMm: (feet.amount * INCHES_PER_FOOT + inches.amount) * MM_PER_INCH,
    endIndex: inches.endIndex,
    correction: feet.correction ?? inches.correction,
  };
}

/** In imperial, `8-6` and `8 6` are probably feet and inches, and `96-14` a subtraction. */
function findMissingFootMark(text: string, startIndex: number): Correction | undefined {
  const match = /^(\d+)([ -])(?=\d)/.exec(text.slice(startIndex));
  if (!match) return undefined;
  const endIndex = startIndex + match[0].length;
  const inches = readInches(text, endIndex);
  if (!inches) return undefined;
  const isSubtraction = match[2] === '-' && inches.amount >= INCHES_PER_FOOT;
  return { startIndex, endIndex, replacement: `${match[1]}${isSubtraction ? ' − ' : "' "}` };
}

function readTerm(text: string, index: number, unitSystem: UnitSystem): Term | undefined {
  const quantity = readQuantity(text, index, unitSystem);
  if (!quantity) return undefined;
  const feetAndInches = quantity.unit === "'" && readFeetAndInches(text, quantity, unitSystem);
  if (feetAndInches) return feetAndInches;

  const unit = quantity.unit ?? (unitSystem === 'metric' ? 'mm' : '"');
  const isBareInteger = /^\d+$/.test(text.slice(index, quantity.endIndex));
  return {
    lengthMm: quantity.amount * MM_PER_UNIT[unit],
    endIndex: quantity.endIndex,
    correction:
      unitSystem === 'imperial' && isBareInteger ? findMissingFootMark(text, index) : quantity.correction,
  };
}

function suggestReading(
  text: string,
  { startIndex, endIndex, replacement }: Correction,
  unitSystem: UnitSystem,
): ParseLengthError {
  const suggestion = (text.slice(0, startIndex) + replacement + text.slice(endIndex))
    .replace(/ ?'/g, '′')
    .replace(/ ?"/g, '″');
  const result = parseLength(suggestion, unitSystem);
  return result.ok ? { code: 'ambiguous_length', suggestion } : result.error;
}

/**
 * Parses a length, or a sum of lengths, to millimetres. The result can be zero, negative or too
 * large: the calculator's range check decides.
 */
export function parseLength(text: string, unitSystem: UnitSystem): Result<number, ParseLengthError> {
  if (text.length > MAX_LENGTH_TEXT_LENGTH) return createFailure({ code: 'invalid_length' });
  const normalizedText = normalizeLengthText(text);
  const operatorPattern = unitSystem === 'metric' ? /^ ?[+−-] ?/ : /^(?: ?[+−] ?| - )/;

  let operator = /^[+−-] ?/.exec(normalizedText)?.[0] ?? '';
  let index = 0;
  let totalMm = 0;
  do {
    const term = readTerm(normalizedText, index + operator.length, unitSystem);
    if (!term) break;
    if (term.correction) {
      return createFailure(suggestReading(normalizedText, term.correction, unitSystem));
    }
    totalMm += /[−-]/.test(operator) ? -term.lengthMm : term.lengthMm;
    index = term.endIndex;
    // Rounding removes floating-point noise, so that 36 1/2″ is stored as 927.1.
    if (index === normalizedText.length) return createSuccess(Math.round(totalMm * 1e9) / 1e9 || 0);
    operator = operatorPattern.exec(normalizedText.slice(index))?.[0] ?? '';
  } while (operator !== '');
  return createFailure({ code: 'invalid_length' });
}
