import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { CompactText, Text } from '@/components/Text';
import { useTabletScale } from '@/components/use-tablet-scale';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useUnits } from '@/features/preferences/use-units';
import { formatLengthValue } from '@/lib/units/format-length';

import { AdjacentMarks } from './AdjacentMarks';
import { MarkReadout } from './MarkReadout';
import type { SetOut } from './set-out-store';
import { Tape } from './Tape';

const FONT_FRACTION_OF_WINDOW_HEIGHT = 0.14;

interface Props {
  setOut: SetOut;
  mark: SetOut['marks'][number];
  markIndex: number;
}

/** One mark: its number, its position on the tape, the progress and its two neighbours. */
export function MarkView({ setOut: { title, origin, marks }, mark, markIndex }: Props): ReactElement {
  const units = useUnits();
  const scale = useTabletScale();
  const windowSize = useWindowDimensions();
  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const formatMark = (index: number): string | undefined =>
    marks[index] && formatLengthValue(marks[index].positionMm, units);
  return (
    <>
      <View>
        <CompactText>
          {/* Two texts, so that a long title is truncated and the count is not. */}
          <View accessible style={styles.titleRow}>
            <Text variant="label" tone="muted" scale={scale} numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Text variant="label" tone="muted" scale={scale} style={styles.count}>
              {`· Mark ${markIndex + 1} of ${marks.length}`}
            </Text>
          </View>
        </CompactText>
        <MarkReadout
          text={formatLengthValue(mark.positionMm, units)}
          width={width}
          maxFontSize={Math.round(windowSize.height * FONT_FRACTION_OF_WINDOW_HEIGHT * scale)}
        />
        <Text tone="muted" align="center" scale={scale}>
          {units.unitSystem === 'metric' ? `mm ${origin}` : origin}
        </Text>
        {marks.some(({ label }) => label) && (
          <Text variant="value" tone="accent" align="center" scale={scale}>
            {mark.label || ' '}
          </Text>
        )}
      </View>
      <Tape positionMm={mark.positionMm} width={width} />
      <ProgressBar label="Marks done" fraction={(markIndex + 1) / marks.length} />
      <AdjacentMarks
        previousText={formatMark(markIndex - 1)}
        nextText={formatMark(markIndex + 1)}
        width={width}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
