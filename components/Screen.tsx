import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { useFlashPositionRequest } from './flash-position';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { CompactText } from './Text';
import { applyOpacity, createStylesHook } from './theme';

interface Props extends ScreenHeaderProps {
  /** A `ScreenScrollView`, or a virtualized list with `SCREEN_STYLES.content`. */
  children: ReactNode;
  /** The main actions, in a row under the thumb. */
  footer?: ReactNode;
  /** False for a tab, whose tab bar already clears the home indicator, and for a docked keypad. */
  hasBottomInset?: boolean;
}

/** The frame of every screen: header, accent circle, safe areas, and a footer docked above the keyboard. */
export function Screen({ children, footer, hasBottomInset = true, ...headerProps }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasBottomInset ? insets.bottom : 0;
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = Math.max(0, windowHeight - screenHeight);
  useFlashPositionRequest('bottom', tabBarHeight + paddingBottom + (footer ? footerHeight : 0));
  return (
    <View
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.circle, { top: insets.top - 80 }]} />
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight + paddingBottom }}
          style={[styles.footer, { paddingBottom }]}
        >
          <View
            style={styles.footerRow}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <CompactText>{footer}</CompactText>
          </View>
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
  /** Gives a button the shape of the header's icon buttons. */
  headerButton: { minHeight: TOUCH_TARGET, borderRadius: RADII.md },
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
