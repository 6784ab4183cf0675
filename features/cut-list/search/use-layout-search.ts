import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import { useAccount } from '@/features/session/use-account';
import { checkInput, type CutListValue, type SearchProgress } from '@/lib/calculators/cut-list';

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
  const [lastRequest, setLastRequest] = useState<LongerSearch>();
  const problemKey = useMemo(
    () => (isReadOnly || checkInput(inputs) ? undefined : getProblemKey(inputs)),
    [inputs, isReadOnly],
  );
  if (lastRequest && lastRequest.problemKey !== problemKey) setLastRequest(undefined);

  // A layout effect, so that first-fit is never painted over a better layout of the same problem.
  useLayoutEffect(() => {
    if (found && found.problemKey === problemKey) replaceSolution({ inputs, value: found.layout });
  }, [found, problemKey, inputs, replaceSolution]);

  const search = useEffectEvent(
    async (key: string, request: LongerSearch | undefined, signal: AbortSignal) => {
      const onLayout = (layout: CutListValue): void => setFound({ problemKey: key, layout });
      // The stored layout only saves a search, so a storage failure is a miss.
      const storedLayout = request ? undefined : await readLayout(userId, inputs).catch(() => undefined);
      if (signal.aborted) return;
      if (storedLayout) return onLayout(storedLayout);
      const layout = await findLayouts(inputs, {
        timeBudgetMs: request ? LONGER_SEARCH_BUDGET_MS : FIRST_SEARCH_BUDGET_MS,
        seed: request?.seed,
        initialLayout: request?.layout,
        signal,
        onProgress: setProgress,
        onLayout,
      });
      if (layout === undefined) return;
      setProgress(undefined);
      await writeLayout(userId, inputs, layout).catch(() => undefined);
    },
  );

  useEffect(() => {
    if (problemKey === undefined) return;
    const controller = new AbortController();
    void search(problemKey, lastRequest, controller.signal);
    return () => {
      controller.abort();
      setProgress(undefined);
    };
  }, [problemKey, lastRequest]);

  function searchLonger(): void {
    if (!value || problemKey === undefined) return;
    setLastRequest({ problemKey, layout: value, seed: (lastRequest?.seed ?? 1) + 1 });
  }

  return { progress, searchLonger };
}
