import { collectPieces } from '../cut-tree';
import type { PackedSheet } from '../packed-sheet';
import type { Piece } from '../problem';
import { pickIndex } from '../random';
import type { Task } from '../task';
import type { SearchContext } from './context';
import { insertPiece } from './insert-piece';
import { ruinSheets } from './ruin';

const MAX_REMOVAL_COUNT = 7;
const MAX_STAGE_COUNT = 3;
const AREA_EXPONENT = 1.2;
const WEIGHT_GROWTH = 0.002;
const CONCENTRATION_WEIGHT = 0.3;
const TEMPERATURE = 0.0005;
const ORDER_NOISE = 2;
const ABORT_MARGIN = 0.06;

/** Searches for a layout with at least one sheet fewer than `layout`, until `maxProgress`. */
export function* removeOneSheet(
  context: SearchContext,
  layout: readonly PackedSheet[],
  maxProgress: number,
): Task<PackedSheet[] | undefined> {
  const { problem, random } = context;
  const baseWeights = problem.pieces.map((piece) => (piece.area / problem.sheetArea) ** AREA_EXPONENT);
  const weights = baseWeights.slice();
  const sortKeys = baseWeights.slice();
  const compareKeys = (left: Piece, right: Piece): number => sortKeys[right.index]! - sortKeys[left.index]!;
  const getConcentration = (sheets: PackedSheet[]): number => {
    let sum = 0;
    for (let index = 0; index < sheets.length; index++)
      sum += sheets[index]!.freeArea * sheets[index]!.freeArea;
    return (CONCENTRATION_WEIGHT * sum) / problem.sheetArea / problem.sheetArea;
  };

  let sheets = [...layout].sort((left, right) => left.freeArea - right.freeArea);
  let unplaced: Piece[] = [];
  collectPieces(sheets.pop()!.root!, unplaced);
  let concentration = getConcentration(sheets);

  while (context.startIteration(maxProgress)) {
    yield;
    let maxWeight = -TEMPERATURE * Math.log(random());
    for (const { index } of unplaced) maxWeight += weights[index]! += WEIGHT_GROWTH * baseWeights[index]!;

    const candidate = sheets.slice();
    const pending = unplaced.slice();
    ruinSheets(context, candidate, 1 + pickIndex(random, MAX_REMOVAL_COUNT), pending);
    const noise = ORDER_NOISE * random();
    for (const { index } of pending) sortKeys[index] = weights[index]! * Math.exp(noise * random());
    pending.sort(compareKeys);

    const rejected: Piece[] = [];
    let rejectedWeight = 0;
    for (const piece of pending) {
      if (insertPiece(context, candidate, piece, MAX_STAGE_COUNT)) continue;
      rejected.push(piece);
      rejectedWeight += weights[piece.index]!;
      if (rejectedWeight > maxWeight + ABORT_MARGIN) break;
    }
    if (rejected.length === 0) return candidate.filter((sheet) => sheet.root !== null);
    if (rejectedWeight > maxWeight + ABORT_MARGIN) continue;
    const candidateConcentration = getConcentration(candidate);
    if (rejectedWeight - candidateConcentration > maxWeight - concentration) continue;
    sheets = candidate;
    unplaced = rejected;
    concentration = candidateConcentration;
  }
  return undefined;
}
