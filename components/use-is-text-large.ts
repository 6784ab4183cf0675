import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when the system's text size is too large for two labelled controls on one line. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
