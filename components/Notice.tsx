import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';
import { useIsTextLarge } from './use-is-text-large';

export const NOTICE_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  muted: 'information-circle',
} as const;

interface Props {
  tone: keyof typeof NOTICE_ICONS;
  message: string;
}

/** One line of status, with an icon so that colour is not the only signal. */
export const Notice = memo(function Notice({ tone, message }: Props): ReactElement {
  useAnnouncement(tone === 'error' ? message : undefined);
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, isTextLarge && styles.centered]}
    >
      <Icon name={NOTICE_ICONS[tone]} size={19} tone={tone} />
      <Text variant="control" tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  centered: { alignItems: 'center' },
  message: { flex: 1 },
});
