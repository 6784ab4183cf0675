import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a glove. */
export const SwitchRow = memo(function SwitchRow({ label, hint, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isOn);
      }}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="heading">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, accent }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
    backgroundColor: colors.input,
  },
  trackOn: { alignItems: 'flex-end', borderColor: accent, backgroundColor: accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.textOnAccent },
}));
