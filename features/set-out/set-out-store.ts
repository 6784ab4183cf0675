import { router } from 'expo-router';
import { create } from 'zustand';

import type { AccentName } from '@/constants/theme';
import type { MarkList } from '@/lib/reports/report';

export interface SetOut extends MarkList {
  /** The calculation's name. */
  title: string;
  accent: AccentName;
}

interface SetOutState {
  setOut: SetOut | undefined;
  /** Equals the mark count once the last mark is done. */
  markIndex: number;
}

/** Holds the marks, which are too many for a route parameter. */
export const useSetOutStore = create<SetOutState>(() => ({ setOut: undefined, markIndex: 0 }));

/** Reopening an unfinished list resumes it, so that a stray Back does not lose the position. */
export function openSetOut(setOut: SetOut): void {
  const previous = useSetOutStore.getState();
  const isResumed =
    previous.markIndex < setOut.marks.length && JSON.stringify(previous.setOut) === JSON.stringify(setOut);
  useSetOutStore.setState({ setOut, markIndex: isResumed ? previous.markIndex : 0 });
  router.push('/set-out');
}

/** Moves by `offset` marks, within the first mark and the end state. */
export function moveMarkIndex(offset: number): void {
  useSetOutStore.setState(({ setOut, markIndex }) => ({
    markIndex: Math.max(0, Math.min(setOut?.marks.length ?? 0, markIndex + offset)),
  }));
}
