import { type CutNode, PREFERRED_MAX_STAGE_COUNT } from '../cut-tree';
import type { PackedSheet } from '../packed-sheet';
import type { Problem } from '../problem';
import type { Task } from '../task';
import type { SearchContext } from './context';
import { createNeighbour } from './create-neighbour';
import { PieceWeights } from './piece-weights';

const MOVE_LIMITS = { minRemovalCount: 1, maxRemovalCount: 5, maxStageCount: PREFERRED_MAX_STAGE_COUNT };
/** The search ends after this many iterations per piece without an improvement. */
const STALL_ITERATIONS_PER_PIECE = 100;
/** Costs are in cuts. The largest possible offcut is worth less than one cut, so it only breaks ties. */
const SHEET_COST = 10_000;
const EXCESS_STAGE_COST = 100;
const STAGE_COST = 1;
const OFFCUT_VALUE = 0.9;
/** Smaller changes of cost are floating-point noise. */
const COST_TOLERANCE = 1e-6;

/** Lowers the number of stages and cuts, then enlarges the largest offcut. Every piece stays placed. */
export function* reduceCuts(
  context: SearchContext,
  initialSheets: readonly PackedSheet[],
  maxProgress: number,
): Task<PackedSheet[]> {
  const { problem } = context;
  const weights = new PieceWeights(problem);
  const maxStallCount = STALL_ITERATIONS_PER_PIECE * problem.pieces.length;
  let sheets = initialSheets;
  for (let stallCount = 0; stallCount < maxStallCount && context.startIteration(maxProgress); stallCount++) {
    const neighbour = yield* createNeighbour(
      context,
      { sheets, unplacedPieces: [] },
      weights,
      MOVE_LIMITS,
      0,
    );
    if (neighbour === undefined) continue;
    let costChange = 0;
    for (let index = 0; index < sheets.length; index++) {
      const newSheet = neighbour.sheets[index]!;
      if (newSheet !== sheets[index])
        costChange += getCost(problem, newSheet) - getCost(problem, sheets[index]!);
    }
    if (costChange <= COST_TOLERANCE) sheets = neighbour.sheets;
    if (costChange < -COST_TOLERANCE) stallCount = 0;
  }
  return sheets.filter((sheet) => sheet.root !== null);
}

function getCost({ sheetWidth, sheetHeight, sheetArea }: Problem, { root, freeArea }: PackedSheet): number {
  if (root === null) return 0;
  // With a stage to spare, one cut takes off the waste beside all of the root's strips.
  const cutCount =
    root.stageCount < PREFERRED_MAX_STAGE_COUNT
      ? countCuts(root, root.width, root.height) +
        Number(root.width < sheetWidth) +
        Number(root.height < sheetHeight)
      : countCuts(root, sheetWidth, sheetHeight);
  const excessStageCount = Math.max(0, root.stageCount - PREFERRED_MAX_STAGE_COUNT);
  const offcutFraction = Math.max(1 - root.width / sheetWidth, 1 - root.height / sheetHeight);
  // Squares favour one large offcut over several, and the free area guides the search toward one.
  const offcutScore = (offcutFraction ** 2 + (freeArea / sheetArea) ** 2) / 2;
  return (
    SHEET_COST +
    EXCESS_STAGE_COST * excessStageCount +
    STAGE_COST * root.stageCount +
    cutCount -
    OFFCUT_VALUE * offcutScore
  );
}

/** Counts the cuts that free the pieces of `node` from a rectangle of `width` by `height`. */
function countCuts(node: CutNode, width: number, height: number): number {
  if (node.piece !== null) return Number(node.width < width) + Number(node.height < height);
  const isRow = node.axis === 'x';
  const hasRemainder = isRow ? node.width < width : node.height < height;
  let cutCount = node.children.length - (hasRemainder ? 0 : 1);
  for (const child of node.children) {
    cutCount += isRow ? countCuts(child, child.width, height) : countCuts(child, width, child.height);
  }
  return cutCount;
}
