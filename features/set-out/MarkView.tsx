import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { COMPACT_FONT_SCALE, Text } from '@/components/Text';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';
import { formatLengthValue } from '@/lib/units/format-length';

import { MarkReadout } from './MarkReadout';
import type { SetOut } from './set-out-store';
import { Tape } from './Tape';

const FONT_SHARE_OF_WINDOW_HEIGHT = 0.15;
/** Longer text is set smaller, so that `123′ 10 15/16″` fits half a phone's width. */
const LARGE_TEXT_MAX_LENGTH = 8;

function AdjacentMark({
  label,
  text,
  isDone,
}: {
  label: string;
  text: string;
  isDone: boolean;
}): ReactElement {
  return (
    <Card accessible style={styles.adjacentMark}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text
        variant={text.length > LARGE_TEXT_MAX_LENGTH ? 'heading' : 'display'}
        tone={isDone ? 'muted' : 'default'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.adjacentText, text.length <= LARGE_TEXT_MAX_LENGTH && styles.largeText]}
      >
        {text}
      </Text>
    </Card>
  );
}

interface Props {
  setOut: SetOut;
  mark: SetOut['marks'][number];
  markIndex: number;
}

/** One mark: its number, its position on the tape, the progress and its two neighbours. */
export function MarkView({ setOut: { title, origin, marks }, mark, markIndex }: Props): ReactElement {
  const units = useUnits();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const formatMark = (index: number): string | undefined =>
    marks[index] && formatLengthValue(marks[index].positionMm, units);
  return (
    <>
      <View>
        <Text variant="label" tone="muted" align="center" numberOfLines={2}>
          {`${title} · Mark ${markIndex + 1} of ${marks.length}`}
        </Text>
        <MarkReadout
          text={formatLengthValue(mark.positionMm, units)}
          width={width}
          maxFontSize={Math.round(windowSize.height * FONT_SHARE_OF_WINDOW_HEIGHT)}
        />
        <Text tone="muted" align="center">
          {units.unitSystem === 'metric' ? `mm ${origin}` : origin}
        </Text>
        {marks.some(({ label }) => label) && (
          <Text variant="value" tone="accent" align="center" numberOfLines={2}>
            {mark.label || ' '}
          </Text>
        )}
      </View>
      <Tape positionMm={mark.positionMm} width={width} />
      <ProgressBar label="Marks done" fraction={(markIndex + 1) / marks.length} />
      <View style={styles.row}>
        <AdjacentMark label="Last" text={formatMark(markIndex - 1) ?? 'Start'} isDone />
        <AdjacentMark label="Next" text={formatMark(markIndex + 1) ?? 'End'} isDone={false} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  adjacentMark: { flex: 1, gap: 0, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  adjacentText: { lineHeight: 30 },
  largeText: { fontSize: 24 },
});
