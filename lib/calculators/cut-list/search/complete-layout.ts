import type { PackedSheet } from '../packed-sheet';
import type { Problem } from '../problem';
import type { Task } from '../task';
import type { SearchContext } from './context';
import { createNeighbour, type PartialLayout } from './create-neighbour';
import { PieceWeights } from './piece-weights';

const MIN_REMOVAL_COUNT = 3;
const MAX_REMOVAL_COUNT = 9;
const DECAY_INTERVAL = 100;
const CONCENTRATION_WEIGHT = 0.6;
/** The mean worsening that is accepted, as a share of the mean piece weight. */
const TEMPERATURE = 0.003;
/** A move that leaves this much more unplaced, in mean piece weights, is abandoned. */
const ABORT_MARGIN = 0.07;

interface CompletionLimits {
  maxStageCount: number;
  maxIterationCount: number;
  maxProgress: number;
}

/**
 * Rearranges `initialLayout` until its unplaced pieces fit on its sheets. A move is kept when it lowers
 * the unplaced weight or gathers the free area on fewer sheets. Returns undefined at a limit.
 */
export function* completeLayout(
  context: SearchContext,
  initialLayout: PartialLayout,
  { maxStageCount, maxIterationCount, maxProgress }: CompletionLimits,
): Task<PackedSheet[] | undefined> {
  const { problem, random } = context;
  const weights = new PieceWeights(problem);
  const moveLimits = {
    minRemovalCount: MIN_REMOVAL_COUNT,
    maxRemovalCount: MAX_REMOVAL_COUNT,
    maxStageCount,
  };
  let layout = initialLayout;
  let concentration = measureConcentration(problem, layout.sheets);

  for (
    let iteration = 1;
    iteration <= maxIterationCount && context.startIteration(maxProgress);
    iteration++
  ) {
    if (iteration % DECAY_INTERVAL === 0) weights.decayWeights();
    const tolerance = -TEMPERATURE * weights.meanInitialWeight * Math.log(random());
    const acceptedWeight = weights.increaseWeights(layout.unplacedPieces) + tolerance;
    const abortWeight = acceptedWeight + ABORT_MARGIN * weights.meanInitialWeight;
    const neighbour = yield* createNeighbour(context, layout, weights, moveLimits, abortWeight);
    if (neighbour === undefined) continue;
    if (neighbour.unplacedPieces.length === 0) return neighbour.sheets.filter((sheet) => sheet.root !== null);

    const neighbourConcentration = measureConcentration(problem, neighbour.sheets);
    const concentrationGain = CONCENTRATION_WEIGHT * (neighbourConcentration - concentration);
    if (neighbour.unplacedWeight - concentrationGain <= acceptedWeight) {
      layout = neighbour;
      concentration = neighbourConcentration;
    }
  }
  return undefined;
}

/** The sum of the squares of the sheets' free fractions. */
function measureConcentration({ sheetArea }: Problem, sheets: readonly PackedSheet[]): number {
  let sum = 0;
  for (let index = 0; index < sheets.length; index++) {
    const { freeArea } = sheets[index]!;
    sum += freeArea * freeArea;
  }
  return sum / (sheetArea * sheetArea);
}
