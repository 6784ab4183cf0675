import type { CutNode } from './cut-tree';
import type { Problem } from './problem';
import { findSlots, type Slot } from './slots';

/** One sheet of a layout. Layouts share it, so only its cached slots ever change. */
export interface PackedSheet {
  /** Null when the sheet is empty. */
  readonly root: CutNode | null;
  readonly freeArea: number;
  /** No larger piece fits. Starts as `freeArea`, and tightens once the slots are known. */
  maxPieceArea: number;
  slots: Slot[] | null;
}

export function createPackedSheet(problem: Problem, root: CutNode | null): PackedSheet {
  const freeArea = problem.sheetArea - (root === null ? 0 : root.usedArea);
  return { root, freeArea, maxPieceArea: freeArea, slots: null };
}

/** Computes the slots on first use: the search discards many sheets before it needs them. */
export function getSlots(problem: Problem, sheet: PackedSheet): Slot[] {
  if (sheet.slots === null) {
    const slots = findSlots(problem, sheet.root, problem.minPieceSide, problem.minPieceArea);
    let maxArea = 0;
    for (let index = 0; index < slots.length; index++) {
      if (slots[index]!.area > maxArea) maxArea = slots[index]!.area;
    }
    sheet.slots = slots;
    sheet.maxPieceArea = maxArea;
  }
  return sheet.slots;
}
