import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { applyOpacity, createStylesHook } from './theme';

interface Props extends ScreenHeaderProps {
  /** A `ScreenScrollView`, or a virtualized list with `SCREEN_STYLES.content`. */
  children: ReactNode;
  /** The main actions, in a row under the thumb. */
  footer?: ReactNode;
  /** False for a tab, whose tab bar already clears the home indicator, and for a docked keypad. */
  hasBottomInset?: boolean;
}

/** The frame of every screen: header, accent circle, safe areas, and a footer that rides on the keyboard. */
export function Screen({ children, footer, hasBottomInset = true, ...headerProps }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasBottomInset ? insets.bottom : 0;
  return (
    <View style={styles.screen}>
      <View style={[styles.circle, { top: insets.top - 80 }]} />
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: paddingBottom }} style={[styles.footer, { paddingBottom }]}>
          <View style={styles.footerRow}>{footer}</View>
        </KeyboardStickyView>
      ) : (
        <View style={{ paddingBottom }} />
      )}
    </View>
  );
}

export const SCREEN_STYLES = StyleSheet.create({
  /** The centred column of a screen's content. */
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  /** Makes a footer button take the remaining width. */
  fill: { flex: 1 },
});

const useStyles = createStylesHook(({ colors, accent }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  circle: {
    position: 'absolute',
    right: -70,
    width: 240,
    height: 240,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(accent, 0.08),
    pointerEvents: 'none',
  },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  footerRow: {
    ...SCREEN_STYLES.content,
    flexDirection: 'row',
    gap: 10,
    paddingTop: 10,
    paddingBottom: 10,
  },
}));
