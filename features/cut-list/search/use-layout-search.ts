import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import { useAccount } from '@/features/session/use-account';
import { checkInput, type CutListInput, type CutListValue } from '@/lib/calculators/cut-list';

import type { CutListPartProps } from '../cut-list-part-props';
import { findLayouts } from './find-layouts';
import { getProblemKey, readLayout, writeLayout } from './layout-storage';
import { useSearchStore } from './search-store';

const FIRST_SEARCH_BUDGET_MS = 1_000;
const LONGER_SEARCH_BUDGET_MS = 10_000;

interface KeyedLayout {
  problemKey: string;
  layout: CutListValue;
}

/**
 * Improves on first-fit after each edit, and abandons a search whose problem has changed. Renaming a
 * part changes no problem, so it keeps the layout and the search.
 */
export function useLayoutSearch({ inputs, replaceSolution, isReadOnly }: CutListPartProps): void {
  const userId = useAccount().user.id;
  const setProgress = useSearchStore((state) => state.setProgress);
  const clearRequest = useSearchStore((state) => state.clearRequest);
  const [found, setFound] = useState<KeyedLayout>();
  const problemKey = useMemo(
    () => (isReadOnly || checkInput(inputs) ? undefined : getProblemKey(inputs)),
    [inputs, isReadOnly],
  );
  const request = useSearchStore((state) =>
    state.request?.problemKey === problemKey ? state.request : undefined,
  );
  // A return to an earlier problem must not repeat its longer search.
  useEffect(() => clearRequest, [problemKey, clearRequest]);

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
  }, [problemKey, request, userId, setProgress]);
}
