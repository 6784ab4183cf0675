import type { PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { pickIndex } from '../random';
import type { Task } from '../task';
import type { SearchContext } from './context';
import { insertPiece } from './insert-piece';
import type { PieceWeights } from './piece-weights';
import { ruinSheets } from './ruin';

export interface PartialLayout {
  sheets: readonly PackedSheet[];
  unplacedPieces: readonly Piece[];
}

export interface MoveLimits {
  minRemovalCount: number;
  maxRemovalCount: number;
  maxStageCount: number;
}

/** An insertion may visit every piece of the layout. A move pauses after about this many visits. */
const PIECE_VISITS_PER_STEP = 1000;

/**
 * One ruin-and-recreate move: removes a few subtrees from `layout`, then inserts their pieces and the
 * unplaced ones. Returns undefined as soon as the pieces left over weigh more than `maxUnplacedWeight`.
 */
export function* createNeighbour(
  context: SearchContext,
  layout: PartialLayout,
  weights: PieceWeights,
  { minRemovalCount, maxRemovalCount, maxStageCount }: MoveLimits,
  maxUnplacedWeight: number,
): Task<(PartialLayout & { unplacedWeight: number }) | undefined> {
  const sheets = layout.sheets.slice();
  const pendingPieces = layout.unplacedPieces.slice();
  const removalCount = minRemovalCount + pickIndex(context.random, maxRemovalCount - minRemovalCount + 1);
  ruinSheets(context, sheets, removalCount, pendingPieces);
  weights.sortPieces(pendingPieces, context.random);

  const insertionsPerStep = Math.ceil(PIECE_VISITS_PER_STEP / context.problem.pieces.length);
  const unplacedPieces: Piece[] = [];
  let unplacedWeight = 0;
  for (let index = 0; index < pendingPieces.length; index++) {
    if (index % insertionsPerStep === 0) yield;
    const piece = pendingPieces[index]!;
    if (insertPiece(context, sheets, piece, maxStageCount)) continue;
    unplacedPieces.push(piece);
    unplacedWeight += weights.getWeight(piece);
    if (unplacedWeight > maxUnplacedWeight) return undefined;
  }
  return { sheets, unplacedPieces, unplacedWeight };
}
