import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';

import { Button } from './Button';
import type { FlashContent } from './flash';
import { useRequestedFlashPosition, type FlashPosition } from './flash-position';
import { Icon } from './Icon';
import { NOTICE_ICONS } from './Notice';
import { CompactText, Text } from './Text';
import { ColorSchemeContext, createStylesHook, useTheme } from './theme';

function FlashCard({ message: content }: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const { message, tone, action } = content as FlashContent;
  return (
    <View role="status" style={styles.card}>
      <Pressable accessible={false} focusable={false} onPress={() => hideMessage()} style={styles.body}>
        <Icon name={NOTICE_ICONS[tone]} tone={tone} />
        <Text variant="control" style={styles.message}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

function useFlashPosition(): FlashPosition {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const position = useRequestedFlashPosition() ?? { edge: 'bottom', offset: insets.bottom };
  return isKeyboardOpen && position.edge === 'bottom' ? { edge: 'top', offset: insets.top } : position;
}

/** Shows the messages of `flash.ts`, in the opposite colour scheme so that they stand out. */
export function FlashHost(): ReactElement {
  const { scheme } = useTheme();
  const { edge, offset } = useFlashPosition();
  return (
    <ColorSchemeContext value={scheme === 'dark' ? 'light' : 'dark'}>
      <CompactText>
        <FlashMessage
          position={{ [edge]: offset + SPACING.sm, left: SPACING.lg, right: SPACING.lg }}
          MessageComponent={FlashCard}
          // The library discards a message that arrives while the previous one fades out.
          animated={false}
        />
      </CompactText>
    </ColorSchemeContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.lg,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(11, 17, 32, 0.3)',
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  message: { flex: 1 },
}));
