import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';
import { useTheme } from './theme';

export function LoadingState({ message }: { message: string }): ReactElement {
  const { accent } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={accent} aria-label={message} />
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
