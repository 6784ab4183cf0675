import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** True on phones where a calculator needs tighter spacing to show its first inputs without scrolling. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
