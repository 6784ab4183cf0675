import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useIsKeypadOpen } from '@/components/keypad/keypad-store';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { isFewestPossible } from '@/lib/calculators/cut-list';
import { formatCount } from '@/lib/units/format-number';

import type { CutListPartProps } from '../cut-list-part-props';
import { useLayoutSearch } from './use-layout-search';

/** Runs the search and shows its progress, or offers a longer one while fewer sheets may be possible. */
export function SearchStatus(props: CutListPartProps): ReactElement | null {
  const { value, isReadOnly } = props;
  const { progress, searchLonger } = useLayoutSearch(props);
  const isKeypadOpen = useIsKeypadOpen();
  if (!value || isReadOnly || isKeypadOpen) return null;

  if (progress) {
    return (
      <View style={styles.progress}>
        <Text variant="control" tone="muted">
          {`Searching · best so far ${formatCount(progress.sheetCount, 'sheet')}`}
        </Text>
        <ProgressBar label="Searching for a better layout" fraction={progress.fraction} />
      </View>
    );
  }
  // The row keeps the progress bar's height, so that nothing moves under a finger when the search ends.
  return (
    <View style={styles.row}>
      <Text variant="control" tone="muted" style={styles.message}>
        {isFewestPossible(value)
          ? 'Try for simpler cuts?'
          : `${formatCount(value.sheetCountLowerBound, 'sheet')} may be possible.`}
      </Text>
      <Chip label="Search longer" icon="search" onPress={searchLonger} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  message: { flexGrow: 1, flexBasis: 100 },
});
