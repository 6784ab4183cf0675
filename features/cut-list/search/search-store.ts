import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { CutListValue, SearchProgress } from '@/lib/calculators/cut-list';

/** Asks for a longer search that continues from `layout`. */
interface SearchRequest {
  problemKey: string;
  layout: CutListValue;
  seed: number;
}

/** Connects `useLayoutSearch`, which runs on every tab, to the button on the Parts tab. */
interface SearchState {
  /** Undefined while no search runs. */
  progress: SearchProgress | undefined;
  request: SearchRequest | undefined;
  setProgress: (progress: SearchProgress | undefined) => void;
  requestSearch: (problemKey: string, layout: CutListValue) => void;
  clearRequest: () => void;
}

export function createSearchStore(): StoreApi<SearchState> {
  return createStore<SearchState>((set) => ({
    progress: undefined,
    request: undefined,
    setProgress: (progress) => set({ progress }),
    // The first search has seed 1, and each longer one takes the next.
    requestSearch: (problemKey, layout) =>
      set(({ request }) => ({ request: { problemKey, layout, seed: (request?.seed ?? 1) + 1 } })),
    clearRequest: () => set({ request: undefined }),
  }));
}

export const SearchStoreContext = createContext<StoreApi<SearchState> | undefined>(undefined);

export function useSearchStore<Selected>(selector: (state: SearchState) => Selected): Selected {
  const store = use(SearchStoreContext);
  if (!store) throw new Error('useSearchStore was called outside a SearchStoreContext provider');
  return useStore(store, selector);
}
