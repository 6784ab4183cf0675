import { createLeaf, PREFERRED_MAX_STAGE_COUNT } from '../cut-tree';
import { createPackedSheet, getSlots, type PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { fillSlot, type Slot } from '../slots';
import type { SearchContext } from './context';

/** The chance of passing over a better slot, so that the same pieces can be repacked differently. */
const SKIP_PROBABILITY = 0.015;
/** The first piece's orientation decides a sheet's pattern, so the worse fit is often tried too. */
const FIRST_PIECE_FLIP_PROBABILITY = 0.3;
/** Terms of a slot's score, as shares of the slot's, the piece's and the sheet's area. */
const SLOT_AREA_WEIGHT = 0.012;
const ALIGNMENT_BONUS = 0.08;
const EXCESS_STAGE_PENALTY = 0.01;

/** Puts `piece` in the slot of `sheets` that it fits most closely. Returns false when it fits none. */
export function insertPiece(
  { problem, random }: SearchContext,
  sheets: PackedSheet[],
  piece: Piece,
  maxStageCount: number,
): boolean {
  const { width, height, area, canRotate } = piece;
  let bestScore = Infinity;
  let bestSlot: Slot | null = null;
  let bestSheetIndex = 0;
  let isRotated = false;
  let fitsBothWays = false;
  for (let sheetIndex = sheets.length - 1; sheetIndex >= 0; sheetIndex--) {
    const sheet = sheets[sheetIndex]!;
    if (sheet.maxPieceArea < area) continue;
    const slots = getSlots(problem, sheet);
    for (let slotIndex = slots.length - 1; slotIndex >= 0; slotIndex--) {
      const slot = slots[slotIndex]!;
      if (slot.area < area) continue;
      const fitsUpright = width <= slot.width && height <= slot.height;
      const fitsRotated = canRotate && height <= slot.width && width <= slot.height;
      if (!(fitsUpright || fitsRotated) || slot.stageCount > maxStageCount) continue;

      const uprightScore = fitsUpright ? scoreFit(slot, width, height) : Infinity;
      const rotatedScore = fitsRotated ? scoreFit(slot, height, width) : Infinity;
      let score = uprightScore < rotatedScore ? uprightScore : rotatedScore;
      if (slot.stageCount > PREFERRED_MAX_STAGE_COUNT) score += EXCESS_STAGE_PENALTY * problem.sheetArea;
      if (score >= bestScore || (bestSlot !== null && random() < SKIP_PROBABILITY)) continue;
      bestScore = score;
      bestSlot = slot;
      bestSheetIndex = sheetIndex;
      isRotated = rotatedScore < uprightScore;
      fitsBothWays = fitsUpright && fitsRotated;
    }
  }
  if (bestSlot === null) return false;
  if (bestSlot.path === null && fitsBothWays && random() < FIRST_PIECE_FLIP_PROBABILITY)
    isRotated = !isRotated;
  sheets[bestSheetIndex] = createPackedSheet(problem, fillSlot(bestSlot, createLeaf(piece, isRotated)));
  return true;
}

/**
 * Lower is better: the smaller of the two strips left beside the piece, with a preference for a small
 * slot and for a neighbour of the same size, which shares a cut.
 */
function scoreFit(slot: Slot, width: number, height: number): number {
  const rightArea = (slot.width - width) * height;
  const bottomArea = (slot.height - height) * width;
  const score = (rightArea < bottomArea ? rightArea : bottomArea) + SLOT_AREA_WEIGHT * slot.area;
  if (slot.path === null || slot.firstChildIndex > 0) return score;
  const neighbour = slot.path.node;
  const isAligned = slot.axis === 'x' ? neighbour.height === height : neighbour.width === width;
  return isAligned ? score - ALIGNMENT_BONUS * width * height : score;
}
