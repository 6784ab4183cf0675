import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';

import { applyOpacity, createStylesHook } from './theme';

interface Props {
  /** Spoken by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ accent }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(accent, 0.16),
  },
  fill: { flex: 1, borderRadius: RADII.pill, backgroundColor: accent },
}));
