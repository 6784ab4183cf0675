import { createLeaf, PREFERRED_MAX_STAGE_COUNT } from './cut-tree';
import { createPackedSheet, getSlots, type PackedSheet } from './packed-sheet';
import type { Piece, Problem } from './problem';
import { fillSlot, type Slot } from './slots';
import type { Task } from './task';

/** Puts each piece, largest area first, on the first sheet that has room for it. */
export function* packFirstFit(problem: Problem): Task<PackedSheet[]> {
  const sheets: PackedSheet[] = [];
  for (const piece of [...problem.pieces].sort((left, right) => right.area - left.area)) {
    yield;
    const { area } = piece;
    let packedSheet: PackedSheet | undefined;
    let sheetIndex = 0;
    for (; sheetIndex < sheets.length; sheetIndex++) {
      if (sheets[sheetIndex]!.maxPieceArea < area) continue;
      packedSheet = addPiece(problem, sheets[sheetIndex]!, piece);
      if (packedSheet !== undefined) break;
    }
    sheets[sheetIndex] = packedSheet ?? addPiece(problem, createPackedSheet(problem, null), piece)!;
  }
  return sheets;
}

function addPiece(problem: Problem, sheet: PackedSheet, piece: Piece): PackedSheet | undefined {
  let bestSlot: Slot | undefined;
  let bestScore = Infinity;
  let isRotated = false;
  for (const slot of getSlots(problem, sheet)) {
    const fitsUpright = piece.width <= slot.width && piece.height <= slot.height;
    const fitsRotated = piece.canRotate && piece.height <= slot.width && piece.width <= slot.height;
    if (!fitsUpright && !fitsRotated) continue;
    const score = slot.area + Math.max(0, slot.stageCount - PREFERRED_MAX_STAGE_COUNT) * problem.sheetArea;
    if (score < bestScore) {
      bestSlot = slot;
      bestScore = score;
      isRotated = !fitsUpright;
    }
  }
  return bestSlot && createPackedSheet(problem, fillSlot(bestSlot, createLeaf(piece, isRotated)));
}
