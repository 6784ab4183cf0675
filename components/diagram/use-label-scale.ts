import { useWindowDimensions } from 'react-native';

import { clamp } from '@/lib/diagram/geometry';

import { COMPACT_FONT_SCALE } from '../Text';

/** The factor by which a drawing's labels follow the system's text size. */
export function useLabelScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, COMPACT_FONT_SCALE);
}
