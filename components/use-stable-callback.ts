import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function that never changes and calls the latest `callback`. It is for event handlers that
 * close over a form's values, which would otherwise render a memoized control again on each keystroke.
 */
export function useStableCallback<Args extends unknown[], Returned>(
  callback: (...args: Args) => Returned,
): (...args: Args) => Returned {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
