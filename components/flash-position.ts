import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/shallow';

/** A distance in points from one edge of the window. */
export type FlashPosition = { edge: 'top' | 'bottom'; offset: number };

const useRequestStore = create<Record<string, FlashPosition>>(() => ({}));

/** The top edge takes precedence, since it is requested when controls fill the bottom of the window. */
function choosePosition(requests: readonly FlashPosition[]): FlashPosition | undefined {
  const byOffset = [...requests].sort((first, second) => first.offset - second.offset);
  return byOffset.find(({ edge }) => edge === 'top') ?? byOffset.at(-1);
}

/** Keeps flash messages off the caller's controls while it is mounted on the focused screen. */
export function useFlashPositionRequest(edge: FlashPosition['edge'], offset: number): void {
  const id = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    useRequestStore.setState({ [id]: { edge, offset } });
    return () => useRequestStore.setState(({ [id]: _removed, ...remaining }) => remaining, true);
  }, [id, isFocused, edge, offset]);
}

export function useRequestedFlashPosition(): FlashPosition | undefined {
  return useRequestStore(useShallow((requests) => choosePosition(Object.values(requests))));
}
