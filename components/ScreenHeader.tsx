import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { navigateBack } from './navigate-back';
import { COMPACT_FONT_SCALE, CompactText, Text } from './Text';
import { applyOpacity, createStylesHook } from './theme';
import { useIsWindowNarrow } from './use-is-window-narrow';

const LARGE_TITLE_MAX_LENGTH = 12;

/** Below the status bar, at the default text size. */
export const HEADER_HEIGHT = 64;

export interface ScreenHeaderProps {
  /** Text gets the accent dot; an element, such as the wordmark, stands alone. */
  title?: string | ReactElement;
  /** The leading button. A tab has `none`. */
  navigation?: 'back' | 'close' | 'none';
  headerAction?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  navigation = 'back',
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsWindowNarrow() && navigation !== 'none' && !!headerAction;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {navigation === 'back' && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
        {navigation === 'close' && <IconButton icon="close" label="Close" onPress={navigateBack} />}
        <View style={styles.titleRow}>
          {typeof title === 'string' ? (
            <>
              {!isCompact && <View style={styles.dot} />}
              <Text
                variant={title.length > LARGE_TITLE_MAX_LENGTH ? 'value' : 'title'}
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.title, isCompact && styles.compactTitle]}
              >
                {title}
              </Text>
            </>
          ) : (
            title
          )}
        </View>
        <CompactText>{headerAction}</CompactText>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, accent }) => ({
  header: { borderBottomWidth: 2, borderColor: applyOpacity(accent, 0.35), backgroundColor: colors.card },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: HEADER_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 10, height: 10, marginLeft: 2, borderRadius: RADII.pill, backgroundColor: accent },
  title: { flexShrink: 1 },
  compactTitle: { fontSize: 16, lineHeight: 20 },
}));
