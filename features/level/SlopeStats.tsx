import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';
import { listSlopeStats } from '@/lib/level/describe-reading';

export function SlopeStats({ slopeDegrees }: { slopeDegrees: number }): ReactElement {
  const { unitSystem } = useUnits();
  return (
    <View style={styles.row}>
      {listSlopeStats(slopeDegrees, unitSystem).map(({ label, value }) => (
        <Card key={label} accessible style={styles.stat}>
          <Text
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {value}
          </Text>
          <Text variant="label" tone="muted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stat: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 2, paddingVertical: SPACING.md },
});
