import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** The current time in epoch milliseconds, updated at each multiple of `intervalMs` while the screen is focused. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let timeout: ReturnType<typeof setTimeout>;
      function updateNow(): void {
        setNowMs(Date.now());
        timeout = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
      }
      updateNow();
      return () => clearTimeout(timeout);
    }, [intervalMs]),
  );
  return nowMs;
}
