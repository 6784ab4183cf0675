import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useIsKeypadOpen } from '@/components/keypad/keypad-store';
import { Text } from '@/components/Text';
import { createStylesHook } from '@/components/theme';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { isFewestPossible } from '@/lib/calculators/cut-list';
import { formatCount } from '@/lib/units/format-number';

import type { CutListPartProps } from '../cut-list-part-props';
import { useLayoutSearch } from './use-layout-search';

/** Runs the search and shows its progress, or offers a longer one while fewer sheets may be possible. */
export function SearchStatus(props: CutListPartProps): ReactElement | null {
  const { value, isReadOnly } = props;
  const styles = useStyles();
  const { progress, searchLonger } = useLayoutSearch(props);
  const isKeypadOpen = useIsKeypadOpen();
  if (!value || isReadOnly || isKeypadOpen) return null;

  if (progress) {
    const percent = Math.round(Math.min(1, progress.fraction) * 100);
    return (
      <View
        role="progressbar"
        aria-label="Searching for a better layout"
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Text
          variant="control"
          tone="muted"
        >{`Searching · best so far ${formatCount(progress.sheetCount, 'sheet')}`}</Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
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

const useStyles = createStylesHook(({ colors, accent }) => ({
  progress: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: '100%', backgroundColor: accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: -SPACING.xs },
  message: { flex: 1 },
}));
