import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { SCREEN_STYLES } from './Screen';

/** Search and filters, which stay in view above a list. */
export function ListToolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[SCREEN_STYLES.content, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({ toolbar: { gap: SPACING.sm, paddingBottom: 0 } });
