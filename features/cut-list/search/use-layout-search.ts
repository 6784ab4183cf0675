import { useEffect, useState } from 'react';

import { useAccount } from '@/features/session/use-account';
import {
  optimizeCutList,
  type CutListInput,
  type CutListValue,
  type SearchProgress,
} from '@/lib/calculators/cut-list';

import type { CutListPartProps } from '../cut-list-part-props';
import { readLayout, writeLayout } from './layout-storage';

const FIRST_SEARCH_BUDGET_MS = 1_000;
const LONGER_SEARCH_BUDGET_MS = 10_000;

interface LongerSearch {
  inputs: CutListInput;
  initialLayout: CutListValue;
  seed: number;
}

interface LayoutSearch {
  /** Undefined while no search runs. */
  progress: SearchProgress | undefined;
  searchLonger: () => void;
}

/** Improves on first-fit after each edit, and abandons a search whose inputs have changed. */
export function useLayoutSearch({
  inputs,
  value,
  replaceSolution,
  isReadOnly,
}: CutListPartProps): LayoutSearch {
  const userId = useAccount().user.id;
  const [progress, setProgress] = useState<SearchProgress>();
  const [lastRequest, setLastRequest] = useState<LongerSearch>();
  const request = lastRequest?.inputs === inputs ? lastRequest : undefined;
  const isEnabled = value !== undefined && !isReadOnly;

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function search(): Promise<void> {
      // The stored layout only saves a search, so a storage failure is a miss.
      const storedLayout = request ? undefined : await readLayout(userId, inputs).catch(() => undefined);
      if (signal.aborted) return;
      if (storedLayout) return replaceSolution({ inputs, value: storedLayout });
      const result = await optimizeCutList(inputs, {
        timeBudgetMs: request ? LONGER_SEARCH_BUDGET_MS : FIRST_SEARCH_BUDGET_MS,
        seed: request?.seed,
        initialLayout: request?.initialLayout,
        signal,
        onProgress: (update) => !signal.aborted && setProgress(update),
      });
      if (signal.aborted || !result.ok) return;
      setProgress(undefined);
      replaceSolution({ inputs, value: result.value });
      await writeLayout(userId, inputs, result.value).catch(() => undefined);
    }

    void search();
    return () => {
      controller.abort();
      setProgress(undefined);
    };
  }, [isEnabled, inputs, request, replaceSolution, userId]);

  return {
    progress,
    searchLonger: () =>
      value && setLastRequest({ inputs, initialLayout: value, seed: (request?.seed ?? 1) + 1 }),
  };
}
