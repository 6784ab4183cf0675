import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/theme';

interface Props {
  message: string;
  onCancel: () => void;
}

export function WaitingRow({ message, onCancel }: Props): ReactElement {
  const { accent } = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator color={accent} aria-label={message} />
      <Text variant="control" tone="secondary" aria-hidden style={styles.message}>
        {message}
      </Text>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  message: { flex: 1 },
});
