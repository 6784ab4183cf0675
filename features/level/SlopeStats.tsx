import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTabletScale } from '@/components/use-tablet-scale';
import { SPACING } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';
import { listSlopeStats } from '@/lib/level/describe-reading';

/** A rise per foot can be as long as `11 15/16″`. */
const WIDTH_WEIGHTS = { metric: [1, 1, 1], imperial: [1, 1.3, 1] };

export function SlopeStats({ slopeDegrees }: { slopeDegrees: number }): ReactElement {
  const { unitSystem } = useUnits();
  const scale = useTabletScale();
  return (
    <View style={[styles.row, { gap: SPACING.sm * scale }]}>
      {listSlopeStats(slopeDegrees, unitSystem).map(({ label, value }, index) => (
        <Card
          key={label}
          accessible
          style={[
            styles.stat,
            { flex: WIDTH_WEIGHTS[unitSystem][index], paddingVertical: SPACING.md * scale },
          ]}
        >
          <Text variant="title" scale={scale} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="label" tone="muted" align="center" scale={scale}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: { alignItems: 'center', gap: 0, paddingHorizontal: 2 },
});
