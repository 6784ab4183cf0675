import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, where a line of controls needs smaller text to stay one line. */
export function useIsWindowNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
