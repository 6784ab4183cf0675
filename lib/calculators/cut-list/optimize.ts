import { createFailure, createSuccess, type Result } from '@/lib/result';

import { checkInput } from './check-input';
import { createValue } from './create-value';
import { packFirstFit } from './first-fit';
import { findLowerBound } from './lower-bound';
import { createProblem } from './problem';
import { createRandom } from './random';
import { restoreLayout } from './restore-layout';
import type { SearchContext } from './search/context';
import { reduceCuts } from './search/reduce-cuts';
import { removeOneSheet } from './search/reduce-sheets';
import { reduceStages } from './search/reduce-stages';
import { runInSlices, runToCompletion, type Task } from './task';
import type { CutListError, CutListInput, CutListValue } from './types';

export interface SearchProgress {
  /** The share of the budget that is spent, from 0 to 1. */
  fraction: number;
  /** The sheet count of the best layout so far. */
  sheetCount: number;
}

export interface OptimizeOptions {
  /** The search ends earlier when it has nothing left to improve. */
  timeBudgetMs: number;
  /** A second budget. With an infinite `timeBudgetMs` it makes the result reproducible. */
  maxIterationCount?: number;
  /** Aborting ends the search, which resolves with its best layout so far. */
  signal?: AbortSignal;
  /** Called between slices, at most every 100 ms. */
  onProgress?: (progress: SearchProgress) => void;
  /** Defaults to 1. Pass another seed with each `initialLayout`, to explore other layouts. */
  seed?: number;
  /** An earlier result to continue from. It is ignored if it is not a layout of this input. */
  initialLayout?: Pick<CutListValue, 'sheets'>;
}

const PROGRESS_INTERVAL_MS = 100;
/** The progress at which each phase ends at the latest. Time that one does not need goes to the next. */
const SHEET_PHASE_END = 0.88;
const STAGE_PHASE_END = 0.96;
/** Limits on the work for the lower bound. First-fit runs on every keystroke, so it gets less. */
const FIRST_FIT_BOUND_OPERATION_COUNT = 2_000;
const SEARCH_BOUND_OPERATION_COUNT = 100_000;

/** First-fit as a task that can run in slices. `input` must have passed `checkInput`. */
export function* createFirstFitTask(input: CutListInput): Task<CutListValue> {
  const problem = createProblem(input);
  const sheets = yield* packFirstFit(problem);
  const lowerBound = yield* findLowerBound(problem, sheets.length, FIRST_FIT_BOUND_OPERATION_COUNT);
  return yield* createValue(input, sheets, lowerBound);
}

/** The instant layout: guillotine first-fit decreasing by area. */
export function packFirstFitDecreasing(input: CutListInput): Result<CutListValue, CutListError> {
  const error = checkInput(input);
  return error ? createFailure(error) : createSuccess(runToCompletion(createFirstFitTask(input)));
}

/**
 * Searches for the fewest sheets, then for the simplest cuts, without blocking the event loop. The
 * result never has more sheets than first-fit or `options.initialLayout`.
 */
export async function optimizeCutList(
  input: CutListInput,
  options: OptimizeOptions,
): Promise<Result<CutListValue, CutListError>> {
  const { timeBudgetMs, maxIterationCount = Infinity, signal, onProgress, seed = 1, initialLayout } = options;
  const startTime = performance.now();
  const error = checkInput(input);
  if (error) return createFailure(error);

  let iterationCount = 0;
  let sheetCount: number | undefined;
  const getFraction = (): number =>
    Math.max((performance.now() - startTime) / timeBudgetMs, iterationCount / maxIterationCount);

  function* search(): Task<CutListValue> {
    const problem = createProblem(input);
    const context: SearchContext = {
      problem,
      random: createRandom(seed),
      startIteration: (maxProgress) => {
        iterationCount++;
        return !signal?.aborted && getFraction() < maxProgress;
      },
    };
    let sheets = yield* packFirstFit(problem);
    const restoredSheets = initialLayout && (yield* restoreLayout(input, problem, initialLayout.sheets));
    if (restoredSheets && restoredSheets.length <= sheets.length) sheets = restoredSheets;
    sheetCount = sheets.length;

    const lowerBound = yield* findLowerBound(problem, sheets.length, SEARCH_BOUND_OPERATION_COUNT);
    while (sheets.length > lowerBound) {
      const reducedSheets = yield* removeOneSheet(context, sheets, SHEET_PHASE_END);
      if (reducedSheets === undefined) break;
      sheets = reducedSheets;
      sheetCount = sheets.length;
    }
    sheets = yield* reduceStages(context, sheets, STAGE_PHASE_END);
    sheets = yield* reduceCuts(context, sheets, 1);
    return yield* createValue(input, sheets, lowerBound);
  }

  let lastReportTime = startTime;
  const value = await runInSlices(search(), () => {
    const isDue = performance.now() - lastReportTime >= PROGRESS_INTERVAL_MS;
    if (!isDue || sheetCount === undefined || signal?.aborted) return;
    lastReportTime = performance.now();
    onProgress?.({ fraction: Math.min(1, getFraction()), sheetCount });
  });
  return createSuccess(value);
}

/** True only when the lower bound proves that no layout has fewer sheets. */
export function isFewestPossible(value: CutListValue): boolean {
  return value.sheets.length <= value.sheetCountLowerBound;
}
