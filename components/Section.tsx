import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

interface Props {
  title: string;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="label" tone="muted" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
