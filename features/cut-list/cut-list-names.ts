import type { CutListPart, Size } from '@/lib/calculators/cut-list';
import { FINEST_DENOMINATOR, formatLengthInput } from '@/lib/units/format-length';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

const LETTER_COUNT = 26;

/** A, B, … Z, AA, AB, as a spreadsheet names its columns. */
export function getPartLetter(partIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (partIndex % LETTER_COUNT));
  return partIndex < LETTER_COUNT ? letter : getPartLetter(Math.floor(partIndex / LETTER_COUNT) - 1) + letter;
}

/** "Side", or "Part A" for a part without a name. */
export function getPartName(part: CutListPart | undefined, partIndex: number): string {
  return part?.name?.trim() || `Part ${getPartLetter(partIndex)}`;
}

/** "A Side": the letter that the drawing shows, and the name if there is one. */
export function getPartLabel(part: CutListPart | undefined, partIndex: number): string {
  return `${getPartLetter(partIndex)} ${part?.name ?? ''}`.trim();
}

/** Sheet goods are in inches, never feet, and in sixteenths: a strip rounded coarser could cut a part short. */
export function formatSheetLength(lengthMm: number, units: UnitPreferences): string {
  return formatLengthInput(lengthMm, {
    ...units,
    isInchesOnly: true,
    fractionDenominator: FINEST_DENOMINATOR,
  });
}

/** Shows `?` for a side that is still empty. */
export function formatSize({ widthMm, heightMm }: Size, units: UnitPreferences): string {
  return [widthMm, heightMm].map((sideMm) => formatSheetLength(sideMm, units) || '?').join(' × ');
}

export function describePart(part: CutListPart, units: UnitPreferences): string {
  return formatSize(part, units) + (part.canRotate ? '' : ' · grain locked');
}
