import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { CORNER_BUTTON_INSET } from '@/lib/diagram/layout-drawing';

import { IconButton } from '../IconButton';
import { createStylesHook } from '../theme';

/** The button in the corner that layout keeps clear. It is opaque because zoomed shapes pass under it. */
export function CornerButton(props: ComponentProps<typeof IconButton>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.corner}>
      <IconButton {...props} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  corner: {
    position: 'absolute',
    top: CORNER_BUTTON_INSET,
    left: CORNER_BUTTON_INSET,
    borderRadius: RADII.md,
    backgroundColor: colors.card,
  },
}));
