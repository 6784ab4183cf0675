import { collectPieces, type CutNode, replaceChild } from '../cut-tree';
import { createPackedSheet, type PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { pickIndex, type Random } from '../random';
import type { SearchContext } from './context';

/** The emptiest of this many random sheets, or children of a group, is the one to remove from. */
const SAMPLE_COUNT = 3;
const SAME_SHEET_PROBABILITY = 0.4;
const GROUP_REMOVAL_PROBABILITY = 0.36;
/** A larger group is seldom repacked as tightly as it was. */
const MAX_GROUP_PIECE_COUNT = 7;

/** Removes `removalCount` random subtrees from `sheets`, and appends their pieces to `removedPieces`. */
export function ruinSheets(
  { problem, random }: SearchContext,
  sheets: PackedSheet[],
  removalCount: number,
  removedPieces: Piece[],
): void {
  let sheetIndex = 0;
  for (let count = 0; count < removalCount; count++) {
    if (count === 0 || random() > SAME_SHEET_PROBABILITY) sheetIndex = pickSheetIndex(random, sheets);
    const { root } = sheets[sheetIndex]!;
    if (root !== null)
      sheets[sheetIndex] = createPackedSheet(problem, removeSubtree(random, root, removedPieces));
  }
}

function removeSubtree(random: Random, node: CutNode, removedPieces: Piece[]): CutNode | null {
  if (
    node.piece !== null ||
    (node.pieceCount <= MAX_GROUP_PIECE_COUNT && random() < GROUP_REMOVAL_PROBABILITY)
  ) {
    collectPieces(node, removedPieces);
    return null;
  }
  const index = pickChildIndex(random, node);
  return replaceChild(node, index, removeSubtree(random, node.children[index]!, removedPieces));
}

function pickSheetIndex(random: Random, sheets: PackedSheet[]): number {
  let bestIndex = pickIndex(random, sheets.length);
  for (let count = 1; count < SAMPLE_COUNT; count++) {
    const index = pickIndex(random, sheets.length);
    if (sheets[index]!.freeArea > sheets[bestIndex]!.freeArea) bestIndex = index;
  }
  return bestIndex;
}

function pickChildIndex(random: Random, { axis, children }: CutNode): number {
  let bestIndex = 0;
  let minAreaPerLength = Infinity;
  for (let count = 0; count < SAMPLE_COUNT; count++) {
    const index = pickIndex(random, children.length);
    const child = children[index]!;
    const areaPerLength = child.usedArea / (axis === 'x' ? child.width : child.height);
    if (areaPerLength < minAreaPerLength) {
      minAreaPerLength = areaPerLength;
      bestIndex = index;
    }
  }
  return bestIndex;
}
