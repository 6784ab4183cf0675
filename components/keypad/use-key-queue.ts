import { useCallback, useEffectEvent, useLayoutEffect, useState } from 'react';

import type { KeyDefinition } from './keypad-layouts';

export type KeyAction = KeyDefinition['action'];

/**
 * Returns a function that queues an action for `runAction`, which gets one action per commit. Taps made
 * while the JavaScript thread is busy arrive in one batch, and would otherwise all edit the same text.
 * The caller must follow the fields in the tree, so that their layout effects run first.
 */
export function useKeyQueue(runAction: (action: KeyAction) => void): (action: KeyAction) => void {
  const [queue, setQueue] = useState<readonly KeyAction[]>([]);
  const runQueuedAction = useEffectEvent((action: KeyAction) => {
    runAction(action);
    setQueue((actions) => actions.slice(1));
  });
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The next action must wait for a render.
    if (queue[0]) runQueuedAction(queue[0]);
  }, [queue]);
  return useCallback((action) => setQueue((actions) => [...actions, action]), []);
}
