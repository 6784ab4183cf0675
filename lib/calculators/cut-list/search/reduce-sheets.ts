import { collectPieces } from '../cut-tree';
import type { PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import type { Task } from '../task';
import { completeLayout } from './complete-layout';
import type { SearchContext } from './context';

/** Moves the emptiest sheet's pieces onto the others. Returns undefined if `maxProgress` comes first. */
export function removeOneSheet(
  context: SearchContext,
  initialSheets: readonly PackedSheet[],
  maxProgress: number,
): Task<PackedSheet[] | undefined> {
  const sheets = [...initialSheets].sort((left, right) => left.freeArea - right.freeArea);
  const unplacedPieces: Piece[] = [];
  collectPieces(sheets.pop()!.root!, unplacedPieces);
  const limits = { maxStageCount: Infinity, maxIterationCount: Infinity, maxProgress };
  return completeLayout(context, { sheets, unplacedPieces }, limits);
}
