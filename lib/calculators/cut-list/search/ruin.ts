import { collectPieces, type CutNode, replaceChild } from '../cut-tree';
import { createPackedSheet, type PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { pickIndex, type Random } from '../random';
import type { SearchContext } from './context';

const SHEET_REMOVAL_PROBABILITY = 0.2;
const GROUP_REMOVAL_PROBABILITY = 0.4;

/** Removes `removalCount` random subtrees from `sheets`, and appends their pieces to `removedPieces`. */
export function ruinSheets(
  { problem, random }: SearchContext,
  sheets: PackedSheet[],
  removalCount: number,
  removedPieces: Piece[],
): void {
  for (let count = 0; count < removalCount; count++) {
    const sheetIndex = pickSheetIndex(random, sheets);
    const { root } = sheets[sheetIndex]!;
    if (root === null) continue;
    sheets[sheetIndex] = createPackedSheet(
      problem,
      removeSubtree(random, root, SHEET_REMOVAL_PROBABILITY, removedPieces),
    );
  }
}

/** Picks the emptier of two random sheets, since a tight sheet is seldom repacked better. */
function pickSheetIndex(random: Random, sheets: PackedSheet[]): number {
  const firstIndex = pickIndex(random, sheets.length);
  const secondIndex = pickIndex(random, sheets.length);
  return sheets[firstIndex]!.freeArea > sheets[secondIndex]!.freeArea ? firstIndex : secondIndex;
}

function removeSubtree(
  random: Random,
  node: CutNode,
  probability: number,
  removedPieces: Piece[],
): CutNode | null {
  if (node.piece !== null || random() < probability) {
    collectPieces(node, removedPieces);
    return null;
  }
  const index = pickIndex(random, node.children.length);
  return replaceChild(
    node,
    index,
    removeSubtree(random, node.children[index]!, GROUP_REMOVAL_PROBABILITY, removedPieces),
  );
}
