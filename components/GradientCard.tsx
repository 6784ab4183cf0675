import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { useTheme } from './theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The card for a screen's main figure. Its text uses the `onGradient` tone. */
export function GradientCard({ children, style }: Props): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.lg + SPACING.xs },
});
