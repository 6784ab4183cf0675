import {
  createFirstFitTask,
  optimizeCutList,
  type CutListInput,
  type CutListValue,
  type OptimizeOptions,
} from '@/lib/calculators/cut-list';
import { runInSlicesUntilAborted, type Task } from '@/lib/calculators/cut-list/task';

import { getCutPlan } from '../get-cut-plan';
import { isLayoutInstant } from './instant-layout';

interface Options extends OptimizeOptions {
  signal: AbortSignal;
  /** Receives each layout to show. It is not called once `signal` is aborted. */
  onLayout: (layout: CutListValue) => void;
}

/** Fills the cache of cut plans, so that showing a long layout does not plan every sheet in one frame. */
function* planSheets(inputs: CutListInput, { sheets }: CutListValue): Task<void> {
  for (const sheet of sheets) {
    getCutPlan(inputs, sheet);
    yield;
  }
}

/**
 * Reports the first-fit layout if it is not on screen yet, then the searched one, without blocking the
 * event loop. `inputs` must be valid. Resolves with the searched layout, or undefined when aborted.
 */
export async function findLayouts(
  inputs: CutListInput,
  { onLayout, ...options }: Options,
): Promise<CutListValue | undefined> {
  const { signal } = options;
  async function reportLayout(layout: CutListValue | undefined): Promise<void> {
    if (layout === undefined) return;
    await runInSlicesUntilAborted(planSheets(inputs, layout), signal);
    if (!signal.aborted) onLayout(layout);
  }

  if (!isLayoutInstant(inputs) && options.initialLayout === undefined) {
    await reportLayout(await runInSlicesUntilAborted(createFirstFitTask(inputs), signal));
  }
  if (signal.aborted) return undefined;
  const result = await optimizeCutList(inputs, options);
  if (!result.ok) return undefined;
  await reportLayout(result.value);
  return signal.aborted ? undefined : result.value;
}
