import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_WIDTH } from '@/constants/theme';

const MIN_TABLET_HEIGHT = 900;
const TABLET_SCALE = 1.6;

/** The factor by which a screen without a list, such as the level, grows on a tablet. */
export function useTabletScale(): number {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT ? TABLET_SCALE : 1;
}
