import { sumBy } from '@/lib/sum-by';

import type { CutNode } from './cut-tree';
import type { PackedSheet } from './packed-sheet';
import { convertToMillimetres, convertToGridUnits } from './problem';
import type { Task } from './task';
import type { CutListInput, CutListValue, Placement, SheetLayout } from './types';

/** Converts cut trees to placements in millimetres, with the parts' exact sizes. */
export function* createValue(
  { sheet, trimMm = 0, parts }: CutListInput,
  packedSheets: readonly PackedSheet[],
  sheetCountLowerBound: number,
): Task<CutListValue> {
  function collectPlacements(node: CutNode, x: number, y: number, output: Placement[]): void {
    if (node.piece !== null) {
      const { partIndex } = node.piece;
      const { widthMm, heightMm } = parts[partIndex]!;
      const isRotated = node.width !== node.piece.width;
      output.push({
        partIndex,
        xMm: convertToMillimetres(x),
        yMm: convertToMillimetres(y),
        widthMm: isRotated ? heightMm : widthMm,
        heightMm: isRotated ? widthMm : heightMm,
      });
      return;
    }
    let offset = 0;
    for (const child of node.children) {
      if (node.axis === 'x') collectPlacements(child, x + offset, y, output);
      else collectPlacements(child, x, y + offset, output);
      offset += node.axis === 'x' ? child.width : child.height;
    }
  }

  const sheets: SheetLayout[] = [];
  for (const { root } of [...packedSheets].sort((left, right) => left.freeArea - right.freeArea)) {
    yield;
    if (root === null) continue;
    const placements: Placement[] = [];
    collectPlacements(root, convertToGridUnits(trimMm), convertToGridUnits(trimMm), placements);
    sheets.push({ placements });
  }
  const partAreaMm2 = sumBy(parts, (part) => part.widthMm * part.heightMm * part.quantity);
  const usedFraction = partAreaMm2 / (sheets.length * sheet.widthMm * sheet.heightMm);
  return { sheets, wastePercent: Math.max(0, 100 * (1 - usedFraction)), sheetCountLowerBound };
}
