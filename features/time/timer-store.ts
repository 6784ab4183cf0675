import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LocalDatabase } from '@/lib/database/local-database';
import { getRunningTimer, type EntryWithJob } from '@/lib/time/entry-queries';

interface TimerState {
  /** The running time entry, or null if there is none. */
  timer: EntryWithJob | null;
  /** True until the first read settles. */
  isLoading: boolean;
}

/** One account's running timer. It has no setter: the state changes only by reading the SQLite row. */
export interface TimerStore extends Omit<StoreApi<TimerState>, 'setState'> {
  /** Reads the row now, and after each commit to an entry or a job. Returns the unsubscribe function. */
  watchDatabase(): () => void;
}

export function createTimerStore(database: LocalDatabase): TimerStore {
  const { setState, ...store } = createStore<TimerState>(() => ({ timer: null, isLoading: true }));

  // The database runs reads in call order, so an older result never replaces a newer one.
  async function refreshTimer(): Promise<void> {
    // A failed read keeps the last value until the next commit.
    const timer = await database.read(getRunningTimer).catch(() => store.getState().timer);
    setState((state) => ({ timer: shallow(timer, state.timer) ? state.timer : timer, isLoading: false }));
  }

  return {
    ...store,
    watchDatabase() {
      void refreshTimer();
      return database.subscribe(({ tables }) => {
        if (tables.includes('time_entries') || tables.includes('jobs')) void refreshTimer();
      });
    },
  };
}
