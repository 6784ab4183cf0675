import { formatLengthValue } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { spellNumber } from './spell-number';

/** Matches the output of `formatLengthValue`: optional feet, whole inches and fraction. */
const IMPERIAL_PATTERN = /^(?:(\d+)′ )?(?:(\d+)(?: |(?=″)))?(?:(\d+)\/(\d+))?″$/;
const DENOMINATOR_WORDS: Record<number, string> = { 2: 'half', 4: 'quarter', 8: 'eighth', 16: 'sixteenth' };

/** Four digits are read in pairs, as on site, except where the pairs would be "twenty oh five". */
function spellMillimetres(millimetres: number): string {
  if (millimetres < 1_000 || millimetres >= 10_000 || millimetres % 1_000 < 100)
    return spellNumber(millimetres);
  const hundredsWords = spellNumber(Math.floor(millimetres / 100));
  const remainder = millimetres % 100;
  // "Twenty-four hundred and five" cannot be misheard as "twenty-four fifty".
  if (remainder < 10)
    return `${hundredsWords} hundred${remainder === 0 ? '' : ` and ${spellNumber(remainder)}`}`;
  return `${hundredsWords} ${spellNumber(remainder)}`;
}

function spellFraction(numerator: number, denominator: number): string {
  const word = DENOMINATOR_WORDS[denominator];
  if (numerator > 1) return `${spellNumber(numerator)} ${word}s`;
  return denominator === 8 ? `an ${word}` : `a ${word}`;
}

function spellInches(inches: number, numerator: number, denominator: number): string {
  if (numerator === 0) return `${spellNumber(inches)} ${inches === 1 ? 'inch' : 'inches'}`;
  const fractionWords = spellFraction(numerator, denominator);
  if (inches > 0) return `${spellNumber(inches)} and ${fractionWords}`;
  return denominator === 2 ? 'half an inch' : `${fractionWords} of an inch`;
}

function spellImperial(text: string): string {
  const [feet = 0, inches = 0, numerator = 0, denominator = 0] = (IMPERIAL_PATTERN.exec(text) ?? [])
    .slice(1)
    .map((digits) => Number(digits ?? 0));
  const inchWords = spellInches(inches, numerator, denominator);
  if (feet === 0) return inchWords;
  const feetWords = `${spellNumber(feet)} ${feet === 1 ? 'foot' : 'feet'}`;
  return inches === 0 && numerator === 0 ? feetWords : `${feetWords}, ${inchWords}`;
}

/**
 * Spells a length as a carpenter calls it: "eighteen forty-seven", "three feet, four and five sixteenths".
 * It reads the displayed text, so the voice and the screen always round alike.
 */
export function spellLength(lengthMm: number, units: UnitPreferences): string {
  const text = formatLengthValue(lengthMm, units);
  const magnitudeText = text.replace('−', '');
  const words =
    units.unitSystem === 'metric' ? spellMillimetres(Number(magnitudeText)) : spellImperial(magnitudeText);
  return magnitudeText === text ? words : `minus ${words}`;
}
