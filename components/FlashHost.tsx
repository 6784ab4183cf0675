import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';

import { Button } from './Button';
import type { FlashContent } from './flash';
import { Icon } from './Icon';
import { NOTICE_ICONS } from './Notice';
import { Text } from './Text';
import { ColorSchemeContext, createStylesHook, useTheme } from './theme';

/** Clears a footer or the tab bar. */
const BOTTOM_OFFSET = 84;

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

/** Shows the messages of `flash.ts`, in the opposite colour scheme so that they stand out. */
export function FlashHost(): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value={scheme === 'dark' ? 'light' : 'dark'}>
      <FlashMessage
        position={{ bottom: insets.bottom + BOTTOM_OFFSET, left: SPACING.lg, right: SPACING.lg }}
        MessageComponent={FlashCard}
      />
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
