import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { parseLength } from '@/lib/units/parse-length';
import { parseNumber } from '@/lib/units/parse-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

/** What a field makes of its text. */
export interface FieldReading {
  /** NaN when the text is empty or unreadable. */
  value: number;
  error?: string;
  /** Text that the user probably meant, offered as a one-tap correction. */
  suggestion?: string;
  /** The total, when the text is a sum. */
  hint?: string;
}

const LENGTH_EXAMPLES = { metric: '2400 or 2.4 m', imperial: '8′ 6 1/2″' };
const LARGE_UNITS = { metric: ' m', imperial: '′' };

/** A bare number under `minPlausibleMm` was probably meant in metres or feet. */
export function readLengthText(text: string, units: UnitPreferences, minPlausibleMm = 0): FieldReading {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: NaN };
  const result = parseLength(trimmedText, units.unitSystem);
  if (!result.ok) {
    return result.error.code === 'ambiguous_length'
      ? { value: NaN, error: 'That could be read two ways.', suggestion: result.error.suggestion }
      : { value: NaN, error: `Type a length such as ${LENGTH_EXAMPLES[units.unitSystem]}.` };
  }
  const { value } = result;
  const isBareNumber = /^[\d.,]+$/.test(trimmedText);
  if (isBareNumber && value > 0 && value < minPlausibleMm)
    return { value, suggestion: trimmedText + LARGE_UNITS[units.unitSystem] };
  // A hyphen can join or subtract, so its reading is shown too.
  const hasOperator = /.[+−-]/.test(trimmedText);
  return hasOperator ? { value, hint: `= ${formatEnteredLength(value, units)}` } : { value };
}

export function readNumberText(text: string): FieldReading {
  if (text.trim() === '') return { value: NaN };
  const result = parseNumber(text);
  return result.ok ? { value: result.value } : { value: NaN, error: 'Type a number such as 12.' };
}
