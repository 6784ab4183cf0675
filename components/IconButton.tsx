import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoize-control';
import { applyOpacity, createStylesHook } from './theme';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'tinted' | 'secondary' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  tone,
  isDisabled,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, accent }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md, borderWidth: 1 },
  tinted: { backgroundColor: applyOpacity(accent, 0.1), borderColor: applyOpacity(accent, 0.28) },
  secondary: { minWidth: 52, minHeight: 52, borderRadius: RADII.lg, borderColor: colors.borderStrong },
  plain: { borderColor: 'transparent' },
}));
