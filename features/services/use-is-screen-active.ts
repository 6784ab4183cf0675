import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another screen, another app or a system alert such as a call covers the calling screen. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsAppActive(state === 'active'));
    return () => subscription.remove();
  }, []);
  return isFocused && isAppActive;
}
