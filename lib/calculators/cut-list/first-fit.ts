import { createLeaf, PREFERRED_MAX_STAGE_COUNT } from './cut-tree';
import { createPackedSheet, getSlots, type PackedSheet } from './packed-sheet';
import type { Piece, Problem } from './problem';
import { fillSlot, findSlots, type Slot } from './slots';
import type { Task } from './task';

/** Puts each piece, largest area first, on the first sheet that has room for it. */
export function* packFirstFit(problem: Problem): Task<PackedSheet[]> {
  const sheets: PackedSheet[] = [];
  let sheetIndex = 0;
  let previousPartIndex = -1;
  for (const piece of [...problem.pieces].sort((left, right) => right.area - left.area)) {
    yield;
    const { area } = piece;
    let packedSheet: PackedSheet | undefined;
    // The sheets that had no room for one copy of a part have none for the next.
    if (piece.partIndex !== previousPartIndex) sheetIndex = 0;
    previousPartIndex = piece.partIndex;
    for (; sheetIndex < sheets.length; sheetIndex++) {
      const sheet = sheets[sheetIndex]!;
      if (sheet.maxPieceArea < area) continue;
      packedSheet = addPiece(problem, sheet, piece);
      if (packedSheet !== undefined) break;
      // Caches the slots of a sheet that later pieces will be tried against.
      if (sheet.slots === null) getSlots(problem, sheet);
    }
    sheets[sheetIndex] = packedSheet ?? addPiece(problem, createPackedSheet(problem, null), piece)!;
  }
  return sheets;
}

function addPiece(problem: Problem, sheet: PackedSheet, piece: Piece): PackedSheet | undefined {
  let bestSlot: Slot | undefined;
  let bestScore = Infinity;
  let isRotated = false;
  // A sheet that has just changed usually takes this piece too, so only the slots for it are listed.
  const slots =
    sheet.slots ?? findSlots(problem, sheet.root, Math.min(piece.width, piece.height), piece.area);
  for (let index = 0; index < slots.length; index++) {
    const slot = slots[index]!;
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
