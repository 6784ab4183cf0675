import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COLOR_ON_GRADIENT, FONTS, RADII, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoize-control';
import { Text } from './Text';
import { applyOpacity, useTheme, type Theme } from './theme';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger' | 'onGradient';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces the icon with a padlock. The button stays enabled, so that it can open the paywall. */
  isLocked?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill: string;
  content: string;
  border?: string;
}

function getButtonColors(variant: Variant, { colors, accent, gradient }: Theme): ButtonColors {
  switch (variant) {
    case 'primary':
      return { fill: accent, content: colors.textOnAccent };
    case 'secondary':
      return { fill: colors.card, content: colors.text, border: colors.borderStrong };
    case 'tinted':
      return { fill: applyOpacity(accent, 0.1), content: colors.text, border: applyOpacity(accent, 0.28) };
    case 'plain':
      return { fill: 'transparent', content: accent };
    case 'danger':
      return { fill: colors.error, content: colors.textOnAccent };
    case 'onGradient':
      return { fill: COLOR_ON_GRADIENT, content: gradient[0] };
  }
}

export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isLocked = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { fill, content, border = 'transparent' } = getButtonColors(variant, useTheme());
  const iconName = isLocked ? 'lock-closed' : icon;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={isLocked ? 'Needs Storypole Pro' : undefined}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {isLoading && <ActivityIndicator color={content} aria-hidden />}
      {!isLoading && iconName && <Icon name={iconName} size={20} color={content} />}
      <Text variant="heading" align="center" style={[styles.label, { color: content }]}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontFamily: FONTS.bold },
});
