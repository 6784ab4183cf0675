import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { useTabletScale } from '@/components/use-tablet-scale';
import { SPACING } from '@/constants/theme';

import { fitFontSize } from './fit-mark';

const MAX_FONT_SIZE = 26;
const LINE_HEIGHT = 32;

interface Props {
  /** Undefined at the first mark. */
  previousText: string | undefined;
  /** Undefined at the last mark. */
  nextText: string | undefined;
  width: number;
}

/** The marks before and after the current one, at the largest size that fits both. */
export function AdjacentMarks({ previousText = 'Start', nextText = 'End', width }: Props): ReactElement {
  const scale = useTabletScale();
  const spacing = SPACING.md * scale;
  const textWidth = (width - spacing) / 2 - 2 * spacing;
  const cards = [
    { label: 'Last', text: previousText, tone: 'muted' },
    { label: 'Next', text: nextText, tone: 'default' },
  ] as const;
  const fontSize = Math.min(MAX_FONT_SIZE * scale, ...cards.map(({ text }) => fitFontSize(text, textWidth)));
  return (
    <View style={[styles.row, { gap: spacing }]}>
      {cards.map(({ label, text, tone }) => (
        <Card
          key={label}
          accessible
          style={[styles.card, { paddingHorizontal: spacing, paddingVertical: SPACING.sm * scale }]}
        >
          <Text variant="label" tone="muted" scale={scale} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </Text>
          <Text
            variant="display"
            tone={tone}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: LINE_HEIGHT * scale }}
          >
            {text}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, card: { flex: 1, gap: 0 } });
