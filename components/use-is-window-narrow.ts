import { useWindowDimensions } from 'react-native';

import { MIN_REGULAR_PHONE_WIDTH } from '@/constants/theme';

/** True on the smallest phones, where a line of controls needs smaller text to stay one line. */
export function useIsWindowNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_PHONE_WIDTH;
}
