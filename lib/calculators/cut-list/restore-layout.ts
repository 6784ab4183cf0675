import { hasExactParts, isUpright } from './check-layout';
import { type Axis, createLeaf, type CutNode, getCrossAxis, joinNodes } from './cut-tree';
import { createPackedSheet, type PackedSheet } from './packed-sheet';
import type { Piece, Problem } from './problem';
import { splitPlacements } from './split-placements';
import type { Task } from './task';
import type { CutListInput, Placement, SheetLayout } from './types';

/** Rebuilds the cut trees of `layouts`. Returns undefined unless they hold exactly the parts of `input`. */
export function* restoreLayout(
  input: CutListInput,
  problem: Problem,
  layouts: readonly SheetLayout[],
): Task<PackedSheet[] | undefined> {
  if (!hasExactParts(layouts, input.parts)) return undefined;
  const unusedPieces = input.parts.map((): Piece[] => []);
  for (const piece of problem.pieces) unusedPieces[piece.partIndex]!.push(piece);

  const leaves = new Map<Placement, CutNode>();
  for (const placement of layouts.flatMap((layout) => layout.placements)) {
    yield;
    const piece = unusedPieces[placement.partIndex]!.pop()!;
    leaves.set(placement, createLeaf(piece, !isUpright(placement, input.parts[placement.partIndex]!)));
  }

  function* buildTree(placements: Placement[], axis: Axis): Task<CutNode | undefined> {
    if (placements.length === 1) return leaves.get(placements[0]!);
    yield;
    const strips = splitPlacements(placements, axis, input.kerfMm);
    if (strips.length < 2) return undefined;
    const children: CutNode[] = [];
    for (const strip of strips) {
      const child = yield* buildTree(strip.placements, getCrossAxis(axis));
      if (child === undefined) return undefined;
      children.push(child);
    }
    return joinNodes(axis, children);
  }

  const sheets: PackedSheet[] = [];
  for (const { placements } of layouts) {
    const [root] = [yield* buildTree(placements, 'x'), yield* buildTree(placements, 'y')]
      .filter((tree) => tree !== undefined)
      .filter((tree) => tree.width <= problem.sheetWidth && tree.height <= problem.sheetHeight)
      .sort((left, right) => left.stageCount - right.stageCount);
    if (root === undefined) return undefined;
    sheets.push(createPackedSheet(problem, root));
  }
  return sheets;
}
