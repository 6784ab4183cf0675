import { createFailure, createSuccess, type Result } from '@/lib/result';

export interface ParseNumberError {
  code: 'invalid_number';
}

const MAX_NUMBER_TEXT_LENGTH = 40;
const NUMBER_PATTERN = /^([+−-]?)\s*(\d+(?:[.,]\d*)?|[.,]\d+)\s*([°º%]?)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}[,\s]\d{3}$/;

/**
 * Parses a count, an angle or a percentage: `12`, `22.5°`, `22,5`, `10%`. As in a length, a comma
 * before exactly three digits groups thousands. The calculator checks the range.
 */
export function parseNumber(text: string): Result<number, ParseNumberError> {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return createFailure({ code: 'invalid_number' });
  const trimmedText = text.trim();
  if (GROUPED_PATTERN.test(trimmedText)) return createSuccess(Number(trimmedText.replace(/\D/, '')));

  const [, sign, digits] = NUMBER_PATTERN.exec(trimmedText) ?? [];
  if (digits === undefined) return createFailure({ code: 'invalid_number' });
  const magnitude = Number(digits.replace(',', '.'));
  return createSuccess(sign === '-' || sign === '−' ? 0 - magnitude : magnitude);
}
