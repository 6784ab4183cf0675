import { MAX_NAME_LENGTH } from '@/constants/limits';
import { createFailure, createSuccess, type Result } from '@/lib/result';
import { isImperialUnit, type LengthUnit, MM_PER_UNIT } from '@/lib/units/length-tokens';
import { parseLength } from '@/lib/units/parse-length';
import { parseNumber } from '@/lib/units/parse-number';
import type { UnitSystem } from '@/lib/units/unit-preferences';

import { checkLength } from '../validation';

export interface CellError {
  reason:
    | 'missing_size'
    | 'invalid_length'
    | 'ambiguous_length'
    | 'length_out_of_range'
    | 'invalid_quantity'
    | 'invalid_yes_no'
    | 'name_too_long';
  /** With `ambiguous_length`: the likely reading. */
  suggestion?: string;
}

const TYPED_UNIT_PATTERN = /[a-z'"‘’“”′″]/i;
/** `1.200` millimetres: a thousands separator in much of Europe, or metres, but hardly 1.2 mm. */
const DOT_GROUPED_PATTERN = /^[1-9]\.\d{3}$/;
/** A spreadsheet's scientific format, such as `2.1E+03`. */
const EXPONENT_PATTERN = /^\d(\.\d+)?e[+-]?\d{1,2}$/i;
const YES_PATTERN = /^(yes|y|true|1|x|✓|✔)$/i;
const NO_PATTERN = /^(no|n|false|0|none)$/i;

/** A bare number is in `columnUnit`, or else in the default unit of `unitSystem`. */
export function parseSizeCell(
  cell: string,
  columnUnit: LengthUnit | undefined,
  unitSystem: UnitSystem,
): Result<number, CellError> {
  if (cell === '') return createFailure({ reason: 'missing_size' });
  const text = EXPONENT_PATTERN.test(cell) ? Number(cell).toFixed(6) : cell;
  const isImperial = isImperialUnit(columnUnit, unitSystem);
  const defaultUnit = isImperial ? '"' : 'mm';
  const isBare = !TYPED_UNIT_PATTERN.test(text);
  const unit = isBare ? (columnUnit ?? defaultUnit) : defaultUnit;
  if (unit === 'mm' && DOT_GROUPED_PATTERN.test(text)) {
    return createFailure({ reason: 'ambiguous_length', suggestion: text.replace('.', '') });
  }
  // Only millimetres run to thousands on a sheet, so in any other unit `23,625` has a decimal comma.
  const lengthText = isBare && unit !== 'mm' ? text.replace(/,/g, '.') : text;
  const length = parseLength(lengthText, isImperial ? 'imperial' : 'metric');
  if (!length.ok) {
    const { code, ...details } = length.error;
    return createFailure({ reason: code, ...details });
  }
  const lengthMm = Math.round(length.value * (MM_PER_UNIT[unit] / MM_PER_UNIT[defaultUnit]) * 1e6) / 1e6;
  return checkLength('size', lengthMm)
    ? createFailure({ reason: 'length_out_of_range' })
    : createSuccess(lengthMm);
}

export function parseQuantityCell(text: string): Result<number, CellError> {
  if (text === '') return createSuccess(1);
  const quantity = parseNumber(text);
  const isValid =
    quantity.ok && Number.isInteger(quantity.value) && quantity.value > 0 && !text.includes('%');
  return isValid ? createSuccess(quantity.value) : createFailure({ reason: 'invalid_quantity' });
}

export function parseYesNoCell(text: string, emptyValue: boolean): Result<boolean, CellError> {
  if (text === '') return createSuccess(emptyValue);
  if (YES_PATTERN.test(text)) return createSuccess(true);
  return NO_PATTERN.test(text) ? createSuccess(false) : createFailure({ reason: 'invalid_yes_no' });
}

export function parseNameCell(text: string): Result<string, CellError> {
  const name = text.replace(/\s+/g, ' ').normalize();
  return [...name].length > MAX_NAME_LENGTH
    ? createFailure({ reason: 'name_too_long' })
    : createSuccess(name);
}
