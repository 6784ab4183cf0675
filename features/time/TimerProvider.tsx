import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/features/session/use-account';
import type { EntryWithJob } from '@/lib/time/entry-queries';

import { createTimerStore, type TimerStore } from './timer-store';

const TimerStoreContext = createContext<TimerStore | undefined>(undefined);

/** Renders `children` after the store's first read, so that no screen opens on "no timer" while one runs. */
export function TimerProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { database } = useAccount();
  const store = useMemo(() => createTimerStore(database), [database]);
  const isLoading = useStore(store, (state) => state.isLoading);
  useEffect(() => store.watchDatabase(), [store]);
  return isLoading ? null : <TimerStoreContext value={store}>{children}</TimerStoreContext>;
}

/** Null if no timer runs. */
export function useRunningTimer(): EntryWithJob | null {
  const store = use(TimerStoreContext);
  if (!store) throw new Error('useRunningTimer was called outside a TimerProvider');
  return useStore(store, (state) => state.timer);
}
