import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { COMPACT_FONT_SCALE, Text } from '../Text';
import { createStylesHook } from '../theme';
import { CornerButton } from './CornerButton';
import { DrawingViewport, type DrawingProps } from './DrawingViewport';

interface Props extends DrawingProps {
  onClose: () => void;
  /** Receives true on mounting and false on unmounting. */
  onFullScreenChange?: (isFullScreen: boolean) => void;
}

const FONT_SIZE = 14;

export function FullScreenDiagram({ onClose, onFullScreenChange, ...drawingProps }: Props): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const reportFullScreen = useEffectEvent((isFullScreen: boolean) => onFullScreenChange?.(isFullScreen));
  useEffect(() => {
    reportFullScreen(true);
    return () => reportFullScreen(false);
  }, []);

  return (
    <Modal
      aria-label={drawingProps.drawing?.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, so it needs its own gesture root and insets. */}
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.page} onAccessibilityEscape={onClose}>
            <View style={styles.page}>
              <DrawingViewport {...drawingProps} fontSize={FONT_SIZE} hasCornerButton />
              <CornerButton icon="close" label="Close full screen" onPress={onClose} />
            </View>
            <Text
              variant="caption"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.hint}
            >
              Pinch to zoom · Double-tap to fit
            </Text>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  hint: { paddingVertical: SPACING.xs },
}));
