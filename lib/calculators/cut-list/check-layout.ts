import { checkInput } from './check-input';
import { planCuts } from './plan-cuts';
import type { CutListInput, CutListPart, CutListValue, Placement, SheetLayout } from './types';

export function isUpright(placement: Placement, part: CutListPart): boolean {
  return placement.widthMm === part.widthMm && placement.heightMm === part.heightMm;
}

function isPlacementOf(placement: Placement, part: CutListPart | undefined): boolean {
  if (part === undefined) return false;
  const isRotated = placement.widthMm === part.heightMm && placement.heightMm === part.widthMm;
  return isUpright(placement, part) || (isRotated && part.canRotate);
}

/** True when `sheets` hold each copy of `parts` once, at its size and with its grain. */
export function hasExactParts(sheets: readonly SheetLayout[], parts: readonly CutListPart[]): boolean {
  const placedCounts = parts.map(() => 0);
  for (const placement of sheets.flatMap((sheet) => sheet.placements)) {
    if (!isPlacementOf(placement, parts[placement.partIndex])) return false;
    placedCounts[placement.partIndex]!++;
  }
  return parts.every((part, index) => part.quantity === placedCounts[index]);
}

/** True when `input` is valid and `value` can be sawn to give exactly its parts. */
export function isLayoutOf(input: CutListInput, { sheets, sheetCountLowerBound }: CutListValue): boolean {
  return (
    checkInput(input) === undefined &&
    sheetCountLowerBound <= sheets.length &&
    hasExactParts(sheets, input.parts) &&
    sheets.every(({ placements }) => placements.length > 0 && planCuts(input, placements) !== undefined)
  );
}
