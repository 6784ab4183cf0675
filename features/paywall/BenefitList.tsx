import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsWindowNarrow } from '@/components/use-is-window-narrow';
import { useTabletScale } from '@/components/use-tablet-scale';
import { FONTS, SPACING } from '@/constants/theme';

const ICON_SIZE = 22;

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'construct-outline', text: 'Every calculator and cut list' },
  { icon: 'briefcase-outline', text: 'Unlimited jobs, clients, hours' },
  { icon: 'bookmark-outline', text: 'Save and share calculations' },
  { icon: 'volume-high-outline', text: 'Marks read aloud, hands free' },
];

export function BenefitList(): ReactElement {
  const textVariant = useIsWindowNarrow() ? 'control' : 'body';
  const scale = useTabletScale();
  return (
    <Card style={{ gap: SPACING.md * scale, padding: SPACING.lg * scale }}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={[styles.row, { gap: SPACING.md * scale }]}>
          <Icon name={icon} size={ICON_SIZE * scale} tone="accent" />
          <Text variant={textVariant} scale={scale} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, fontFamily: FONTS.medium },
});
