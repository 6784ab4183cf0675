import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { createStylesHook } from './theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
