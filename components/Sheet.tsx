import { useIsFocused } from 'expo-router';
import { use, useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';

import { useFlashPositionRequest } from './flash-position';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { COMPACT_FONT_SCALE, CompactText, Text } from './Text';
import { AccentContext, createStylesHook } from './theme';
import { useAndroidBack } from './use-android-back';
import { useAnnouncement } from './use-announcement';

const ENTER_DURATION_MS = 160;
const ENTER_DISTANCE = 32;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet, open while it is mounted. It waits out of sight while another screen is on top. */
export function Sheet(props: Props): ReactElement {
  const accentName = use(AccentContext);
  const isFocused = useIsFocused();
  useAndroidBack(true, props.onClose);
  useFlashPositionRequest('top', useSafeAreaInsets().top);
  useAnnouncement(props.title);
  // An input under the sheet would keep the keyboard. This runs before an `autoFocus` inside it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay isHidden={!isFocused}>
      <AccentContext value={accentName}>
        <SheetPanel {...props} />
      </AccentContext>
    </Overlay>
  );
}

function SheetPanel({ title, onClose, children, footer }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const offset = useSharedValue(ENTER_DISTANCE);
  const enterStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ENTER_DURATION_MS })), [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, for which the panel already has padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }, enterStyle]}
      >
        <View style={styles.header}>
          <Text
            variant="title"
            role="heading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" variant="plain" tone="muted" onPress={onClose} />
        </View>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          persistentScrollbar
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={styles.footer}>
            <CompactText>{footer}</CompactText>
          </View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  title: { flex: 1, paddingVertical: SPACING.sm },
  // The vertical padding leaves space for a field's focus ring.
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 2 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
