import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './services-context';

/** Keeps the screen on while `isEnabled` and the calling screen has the focus. */
export function useKeepAwake(isEnabled = true): void {
  const { keepScreenAwake } = useServices();
  useFocusEffect(
    useCallback(() => (isEnabled ? keepScreenAwake() : undefined), [isEnabled, keepScreenAwake]),
  );
}
