import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { applyOpacity } from './theme';
import { useToneColor, type Tone } from './tone';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: Props): ReactElement {
  const color = useToneColor(tone);
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.09) }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function ProBadge(): ReactElement {
  return <Badge label="PRO" icon="lock-closed" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { textTransform: 'none', letterSpacing: 0.1 },
});
