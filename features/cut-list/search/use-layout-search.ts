import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import { useAccount } from '@/features/session/use-account';
import {
  checkInput,
  type CutListInput,
  type CutListValue,
  type SearchProgress,
} from '@/lib/calculators/cut-list';

import type { CutListPartProps } from '../cut-list-part-props';
import { findLayouts } from './find-layouts';
import { getProblemKey, readLayout, writeLayout } from './layout-storage';

const FIRST_SEARCH_BUDGET_MS = 1_000;
const LONGER_SEARCH_BUDGET_MS = 10_000;

interface KeyedLayout {
  problemKey: string;
  layout: CutListValue;
}

/** Continues from `layout`. */
interface LongerSearch extends KeyedLayout {
  seed: number;
}

interface LayoutSearch {
  /** Undefined while no search runs. */
  progress: SearchProgress | undefined;
  searchLonger: () => void;
}

/**
 * Improves on first-fit after each edit, and abandons a search whose problem has changed. Renaming a
 * part changes no problem, so it keeps the layout and the search.
 */
export function useLayoutSearch(props: CutListPartProps): LayoutSearch {
  const { inputs, value, replaceSolution, isReadOnly } = props;
  const userId = useAccount().user.id;
  const [progress, setProgress] = useState<SearchProgress>();
  const [found, setFound] = useState<KeyedLayout>();
  const [request, setRequest] = useState<LongerSearch>();
  const problemKey = useMemo(
    () => (isReadOnly || checkInput(inputs) ? undefined : getProblemKey(inputs)),
    [inputs, isReadOnly],
  );
  if (request && request.problemKey !== problemKey) setRequest(undefined);

  // A layout effect, so that first-fit is never painted over a better layout of the same problem.
  useLayoutEffect(() => {
    if (found && found.problemKey === problemKey) replaceSolution({ inputs, value: found.layout });
  }, [found, problemKey, inputs, replaceSolution]);

  // Any inputs of the current problem will do, so a change of `inputs` alone restarts nothing.
  const getInputs = useEffectEvent(() => inputs);

  useEffect(() => {
    if (problemKey === undefined) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onLayout = (layout: CutListValue): void => setFound({ problemKey, layout });

    async function runSearch(searchInputs: CutListInput): Promise<void> {
      // The stored layout only saves a search, so a storage failure is a miss.
      const storedLayout = request
        ? undefined
        : await readLayout(userId, searchInputs).catch(() => undefined);
      if (signal.aborted) return;
      if (storedLayout) return onLayout(storedLayout);
      const layout = await findLayouts(searchInputs, {
        timeBudgetMs: request ? LONGER_SEARCH_BUDGET_MS : FIRST_SEARCH_BUDGET_MS,
        seed: request?.seed,
        initialLayout: request?.layout,
        signal,
        onProgress: setProgress,
        onLayout,
      });
      if (layout === undefined) return;
      setProgress(undefined);
      await writeLayout(userId, searchInputs, layout).catch(() => undefined);
    }

    void runSearch(getInputs());
    return () => {
      controller.abort();
      setProgress(undefined);
    };
  }, [problemKey, request, userId]);

  function searchLonger(): void {
    if (!value || problemKey === undefined) return;
    setRequest({ problemKey, layout: value, seed: (request?.seed ?? 1) + 1 });
  }

  return { progress, searchLonger };
}
