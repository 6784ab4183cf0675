import { sumBy } from '@/lib/sum-by';

import {
  checkCount,
  checkEach,
  checkInclusiveRange,
  checkItemLimit,
  checkLength,
  checkLengthOrZero,
  type OutOfRangeError,
} from '../validation';
import { convertToGridUnits } from './problem';
import type {
  CutListError,
  CutListInput,
  CutListPart,
  PartTooLargeError,
  SheetSettings,
  Size,
} from './types';

/** Smaller sizes are within the tolerance that cut planning compares positions with. */
const MIN_SIZE_MM = 0.01;

/** Returns the first error in `input`, or undefined when it can be packed. */
export function checkInput(input: CutListInput): CutListError | undefined {
  const { sheet, kerfMm, trimMm = 0, parts } = input;
  const maxTrimMm = Math.min(sheet.widthMm, sheet.heightMm) / 2;
  return (
    checkSize('sheet', sheet) ??
    checkLengthOrZero('kerfMm', kerfMm) ??
    checkInclusiveRange('trimMm', trimMm, { valueType: 'length', minimum: 0, maximum: maxTrimMm }) ??
    (parts.length === 0 ? { code: 'no_parts' as const, field: 'parts' as const } : undefined) ??
    checkItemLimit(parts.length, 'parts') ??
    checkEach(
      parts,
      (part, index) =>
        checkSize(`parts.${index}`, part) ?? checkCount(`parts.${index}.quantity`, part.quantity),
    ) ??
    checkItemLimit(countPieces(parts), 'parts') ??
    checkEach(parts, (part, index) => checkPartFits(input, part, index))
  );
}

export function countPieces(parts: readonly CutListPart[]): number {
  return sumBy(parts, (part) => part.quantity);
}

function checkSize(field: string, { widthMm, heightMm }: Size): OutOfRangeError | undefined {
  return (
    checkLength(`${field}.widthMm`, widthMm, MIN_SIZE_MM) ??
    checkLength(`${field}.heightMm`, heightMm, MIN_SIZE_MM)
  );
}

function checkPartFits(
  { sheet, trimMm = 0 }: SheetSettings,
  part: CutListPart,
  partIndex: number,
): PartTooLargeError | undefined {
  if (fitsSheet(part, part.canRotate, sheet, trimMm)) return undefined;
  return {
    code: 'part_too_large',
    field: `parts.${partIndex}`,
    partIndex,
    partName: part.name,
    fitsIfRotated: fitsSheet(part, true, sheet, trimMm),
    fitsWithLessTrim: fitsSheet(part, part.canRotate, sheet, 0),
  };
}

function fitsSheet(part: Size, canRotate: boolean, sheet: Size, trimMm: number): boolean {
  const maxWidth = convertToGridUnits(sheet.widthMm) - 2 * convertToGridUnits(trimMm);
  const maxHeight = convertToGridUnits(sheet.heightMm) - 2 * convertToGridUnits(trimMm);
  const width = convertToGridUnits(part.widthMm);
  const height = convertToGridUnits(part.heightMm);
  return (
    (width <= maxWidth && height <= maxHeight) || (canRotate && height <= maxWidth && width <= maxHeight)
  );
}
