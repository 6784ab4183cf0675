import { ceilWithTolerance } from '../validation';
import type { Piece, Problem } from './problem';
import type { Task } from './task';

/**
 * A dual feasible function: it maps lengths to shares of a sheet's side such that lengths that fit
 * side by side have shares that sum to at most 1. Scaling widths and heights by any two of them keeps a
 * layout feasible, so the total scaled area bounds the sheet count (Fekete and Schepers).
 */
type LengthScale = (length: number) => number;

const MAX_DIVISOR = 6;

interface Orientation {
  width: number;
  height: number;
}

/** A part's quantity, and the orientations in which it fits the sheet; both are equal if only one does. */
interface Demand {
  quantity: number;
  first: Orientation;
  second: Orientation;
}

/**
 * Returns a sheet count that no layout can beat. It stops on reaching `knownSheetCount`, and tries
 * fewer scales on long part lists to stay near `maxOperationCount` multiplications.
 */
export function* findLowerBound(
  problem: Problem,
  knownSheetCount: number,
  maxOperationCount: number,
): Task<number> {
  const totalArea = problem.pieces.reduce((sum, piece) => sum + piece.area, 0);
  let lowerBound = Math.max(1, ceilWithTolerance(totalArea / problem.sheetArea));
  if (lowerBound >= knownSheetCount) return lowerBound;

  const demands = listDemands(problem);
  const scaleCount = Math.max(2, Math.floor(Math.sqrt(maxOperationCount / demands.length)));
  yield;
  const widthShares = yield* listShares(demands, 'width', problem.sheetWidth, scaleCount);
  const heightShares = yield* listShares(demands, 'height', problem.sheetHeight, scaleCount);
  for (const widths of widthShares) {
    for (const heights of heightShares) {
      let scaledArea = 0;
      for (let index = 0; index < demands.length; index++) {
        const firstArea = widths.first[index]! * heights.first[index]!;
        const secondArea = widths.second[index]! * heights.second[index]!;
        scaledArea += demands[index]!.quantity * (firstArea < secondArea ? firstArea : secondArea);
      }
      lowerBound = Math.max(lowerBound, ceilWithTolerance(scaledArea));
      if (lowerBound >= knownSheetCount) return lowerBound;
      yield;
    }
  }
  return lowerBound;
}

function listDemands({ pieces, sheetWidth, sheetHeight }: Problem): Demand[] {
  const fitsSheet = ({ width, height }: Orientation): boolean => width <= sheetWidth && height <= sheetHeight;
  const createDemand = (piece: Piece): Demand => {
    const rotated = { width: piece.height, height: piece.width };
    const first = fitsSheet(piece) ? piece : rotated;
    return { quantity: 0, first, second: piece.canRotate && fitsSheet(rotated) ? rotated : first };
  };
  const demands: Demand[] = [];
  for (const piece of pieces) (demands[piece.partIndex] ??= createDemand(piece)).quantity++;
  return demands;
}

/** Applies the first `scaleCount` scales to one side of every demand. */
function* listShares(
  demands: Demand[],
  side: keyof Orientation,
  capacity: number,
  scaleCount: number,
): Task<{ first: number[]; second: number[] }[]> {
  const lengths = new Set<number>();
  for (const { first, second } of demands) lengths.add(first[side]).add(second[side]);
  const shares = [];
  for (const scale of generateScales(lengths, capacity)) {
    yield;
    shares.push({
      first: demands.map(({ first }) => scale(first[side])),
      second: demands.map(({ second }) => scale(second[side])),
    });
    if (shares.length === scaleCount) break;
  }
  return shares;
}

function* generateScales(lengths: Set<number>, capacity: number): Generator<LengthScale> {
  yield (length) => length / capacity;
  for (let divisor = 1; divisor <= MAX_DIVISOR; divisor++) {
    // Rounds down to a multiple of 1 / divisor: with divisor 1, any length over half counts as the whole.
    yield (length) => {
      const multiple = (length * (divisor + 1)) / capacity;
      return Number.isInteger(multiple) ? length / capacity : Math.floor(multiple) / divisor;
    };
  }
  for (const threshold of lengths) {
    if (2 * threshold > capacity) continue;
    // Ignores lengths under the threshold, and counts one that leaves less than it as the whole.
    yield (length) => {
      if (length > capacity - threshold) return 1;
      return length < threshold ? 0 : length / capacity;
    };
    // Counts how many threshold lengths a length holds or, if it is over half, displaces.
    const fullCount = Math.floor(capacity / threshold);
    yield (length) => {
      if (2 * length === capacity) return 0.5;
      if (2 * length < capacity) return Math.floor(length / threshold) / fullCount;
      return 1 - Math.floor((capacity - length) / threshold) / fullCount;
    };
  }
}
