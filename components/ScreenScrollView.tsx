import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { KeyboardScrollView, type KeyboardScrollViewProps } from './KeyboardScrollView';
import { SCREEN_STYLES } from './Screen';

/** The scrolling body of a `Screen`. */
export function ScreenScrollView({ contentContainerStyle, ...props }: KeyboardScrollViewProps): ReactElement {
  return (
    <KeyboardScrollView
      {...props}
      contentContainerStyle={[SCREEN_STYLES.content, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
