import { createLeaf } from '../cut-tree';
import { createPackedSheet, getSlots, type PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { fillSlot, type Slot } from '../slots';
import type { SearchContext } from './context';

const SKIP_PROBABILITY = 0.03;
const SLOT_AREA_WEIGHT = 0.1;
const EMPTY_SHEET_ROTATION_PROBABILITY = 0.3;
const DEEP_PENALTY = 0;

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
  for (let sheetIndex = sheets.length - 1; sheetIndex >= 0; sheetIndex--) {
    const sheet = sheets[sheetIndex]!;
    if (sheet.maxPieceArea < area) continue;
    const slots = sheet.slots ?? getSlots(problem, sheet);
    for (let slotIndex = slots.length - 1; slotIndex >= 0; slotIndex--) {
      const slot = slots[slotIndex]!;
      if (slot.area < area || slot.stageCount > maxStageCount) continue;
      const uprightScore =
        width <= slot.width && height <= slot.height ? scoreFit(slot, width, height) : Infinity;
      const rotatedScore =
        canRotate && height <= slot.width && width <= slot.height ? scoreFit(slot, height, width) : Infinity;
      let score = uprightScore < rotatedScore ? uprightScore : rotatedScore;
      if (slot.stageCount > 3) score += DEEP_PENALTY * problem.sheetArea;
      if (score >= bestScore || (bestSlot !== null && random() < SKIP_PROBABILITY)) continue;
      bestScore = score;
      bestSlot = slot;
      bestSheetIndex = sheetIndex;
      isRotated = rotatedScore < uprightScore;
      if (
        slot.path === null &&
        uprightScore + rotatedScore < Infinity &&
        random() < EMPTY_SHEET_ROTATION_PROBABILITY
      )
        isRotated = !isRotated;
    }
  }
  if (bestSlot === null) return false;
  sheets[bestSheetIndex] = createPackedSheet(problem, fillSlot(bestSlot, createLeaf(piece, isRotated)));
  return true;
}

/** Lower is better: the smaller of the two strips left beside the piece, and a share of the slot's area. */
function scoreFit(slot: Slot, width: number, height: number): number {
  const rightArea = (slot.width - width) * height;
  const bottomArea = (slot.height - height) * width;
  return (rightArea < bottomArea ? rightArea : bottomArea) + SLOT_AREA_WEIGHT * slot.area;
}
