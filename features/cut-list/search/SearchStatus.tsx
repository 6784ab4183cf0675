import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsKeypadOpen } from '@/components/keypad/keypad-store';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useListGap } from '@/features/calculator/use-list-gap';

import type { CutListPartProps } from '../cut-list-part-props';
import { useSearchStore } from './search-store';
import { useLayoutSearch } from './use-layout-search';

/** Runs the search, and shows its progress under the result. */
export function SearchStatus(props: CutListPartProps): ReactElement | null {
  useLayoutSearch(props);
  const progress = useSearchStore((state) => state.progress);
  const isKeypadOpen = useIsKeypadOpen();
  // The bar lies in the list's gap under the result, so that nothing moves when a search starts or ends.
  const gap = useListGap();
  if (!progress || isKeypadOpen) return null;
  return (
    <View style={[styles.bar, { height: gap, marginVertical: -gap }]}>
      <ProgressBar label="Searching for a better layout" fraction={progress.fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: SPACING.xl, transform: [{ scaleY: 0.5 }] },
});
