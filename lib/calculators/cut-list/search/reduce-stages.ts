import { collectPieces, type CutNode, joinNodes, PREFERRED_MAX_STAGE_COUNT } from '../cut-tree';
import { createPackedSheet, type PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { pickIndex } from '../random';
import type { Task } from '../task';
import { completeLayout } from './complete-layout';
import type { SearchContext } from './context';

/** Each failure lengthens the next attempt by this many iterations. */
const ATTEMPT_ITERATION_COUNT = 60;
const MAX_CONSECUTIVE_FAILURE_COUNT = 15;

/** Brings one sheet after another down to the preferred stage count, without adding a sheet. */
export function* reduceStages(
  context: SearchContext,
  initialSheets: PackedSheet[],
  maxProgress: number,
): Task<PackedSheet[]> {
  let sheets = initialSheets;
  let failureCount = 0;
  while (failureCount < MAX_CONSECUTIVE_FAILURE_COUNT && context.startIteration(maxProgress)) {
    const deepSheets = sheets.filter((sheet) => sheet.root!.stageCount > PREFERRED_MAX_STAGE_COUNT);
    if (deepSheets.length === 0) break;
    const deepSheet = deepSheets[pickIndex(context.random, deepSheets.length)]!;
    const unplacedPieces: Piece[] = [];
    const prunedRoot = pruneTree(deepSheet.root!, PREFERRED_MAX_STAGE_COUNT, unplacedPieces);
    const prunedSheet = createPackedSheet(context.problem, prunedRoot);
    const completedSheets = yield* completeLayout(
      context,
      { sheets: sheets.map((sheet) => (sheet === deepSheet ? prunedSheet : sheet)), unplacedPieces },
      {
        maxStageCount: PREFERRED_MAX_STAGE_COUNT,
        maxIterationCount: ATTEMPT_ITERATION_COUNT * (failureCount + 1),
        maxProgress,
      },
    );
    sheets = completedSheets ?? sheets;
    failureCount = completedSheets ? 0 : failureCount + 1;
  }
  return sheets;
}

/** Removes the pieces that lie deeper than `maxStageCount`, and appends them to `removedPieces`. */
function pruneTree(node: CutNode, maxStageCount: number, removedPieces: Piece[]): CutNode {
  if (node.stageCount <= maxStageCount) return node;
  if (maxStageCount > 0) {
    return joinNodes(
      node.axis!,
      node.children.map((child) => pruneTree(child, maxStageCount - 1, removedPieces)),
    );
  }
  for (const child of node.children.slice(1)) collectPieces(child, removedPieces);
  return pruneTree(node.children[0]!, 0, removedPieces);
}
