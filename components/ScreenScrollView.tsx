import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

import { SCREEN_STYLES } from './Screen';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a `Screen`. */
export function ScreenScrollView({ contentContainerStyle, ...props }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[SCREEN_STYLES.content, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
