import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { RecordingProgress } from '@/lib/audio/record-clip';

/** The elapsed time and the input level, which shows that the microphone hears something. */
export function RecordingMeter({ durationMs, level }: RecordingProgress): ReactElement {
  const seconds = Math.floor(durationMs / 1000);
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <Text variant="display">{`${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`}</Text>
        <Badge label="Recording" tone="error" icon="mic" />
      </View>
      <ProgressBar label="Microphone level" fraction={level} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: 64, justifyContent: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
