import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { RecordingProgress } from '@/lib/audio/record-clip';

interface Props {
  /** Undefined while the microphone starts. */
  progress: RecordingProgress | undefined;
}

/** The elapsed time and the input level, which shows that the microphone hears something. */
export function RecordingMeter({ progress }: Props): ReactElement {
  const { durationMs, level } = progress ?? { durationMs: 0, level: 0 };
  const seconds = Math.floor(durationMs / 1000);
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <Text variant="display">{`${Math.floor(seconds / 60)}:${`${seconds % 60}`.padStart(2, '0')}`}</Text>
        {progress ? (
          <Badge label="Recording" tone="error" icon="mic" />
        ) : (
          <Badge label="Starting" icon="mic" />
        )}
      </View>
      <ProgressBar label="Microphone level" fraction={level} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { minHeight: 64, justifyContent: 'center', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
