import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { applyOpacity, createStylesHook } from '@/components/theme';
import { useIsTextLarge } from '@/components/use-is-text-large';
import { useIsWindowShort } from '@/components/use-is-window-short';
import { Wordmark } from '@/components/Wordmark';
import { RADII, SPACING } from '@/constants/theme';

import { MarkedPole } from './MarkedPole';

/** Keeps the submit button in view under the focused field. */
const KEYBOARD_CLEARANCE = 96;

interface Props {
  title?: string;
  subtitle?: string;
  children: ReactNode;
  /** Secondary actions, under the card. */
  footer?: ReactNode;
}

/** The frame of the screens that come before Home. */
export function AuthFrame({ title, subtitle, children, footer }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const isWindowShort = useIsWindowShort();
  const isCompact = isTextLarge || isWindowShort;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Wordmark size={isCompact ? 40 : 52} />
          {!isCompact && (
            <Text tone="secondary" align="center">
              Set out, cut right, log your hours.
            </Text>
          )}
        </View>
        {!isCompact && <MarkedPole />}
        <Card style={styles.card}>
          {title && (
            <View style={styles.heading}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            </View>
          )}
          {children}
        </Card>
        {footer ? <View>{footer}</View> : null}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, accent }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  circle: {
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(accent, 0.08),
    pointerEvents: 'none',
  },
  topCircle: { top: -110, right: -90, width: 280, height: 280 },
  bottomCircle: { bottom: -150, left: -130, width: 220, height: 220 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  brand: { alignItems: 'center', gap: SPACING.sm },
  card: { borderRadius: RADII.xl },
  heading: { gap: 2 },
}));
