import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { showError } from '@/components/flash';
import { useKeypad } from '@/components/keypad/keypad-store';
import { SPACING } from '@/constants/theme';
import { MicrophoneHint } from '@/features/audio/MicrophoneHint';
import { useGate } from '@/features/entitlement/use-gate';
import { useServices } from '@/features/services/services-context';

import { useRunningState, type RunningPartProps } from './running-context';
import { RunningSheets } from './RunningSheets';
import { useReadAloud } from './use-read-aloud';

const READ_ALOUD = { type: 'readAloud' } as const;

/** Record and Read aloud, under the total. It is mounted on every tab, so it also hosts the sheets. */
export function RunningActions(props: RunningPartProps): ReactElement {
  const { inputs, value, isReadOnly } = props;
  const { generateId } = useServices();
  const { isAllowed, requireAccess } = useGate();
  const { microphone, openSheet, setOpenSheet } = useRunningState();
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  const { isReading, startReading, stopReading } = useReadAloud(props, openSheet !== undefined);

  /** Records on the last segment, or on a new one if the last has a clip already. */
  function recordVoiceNote(): void {
    const lastSegment = inputs.segments.at(-1);
    const segmentId = lastSegment && lastSegment.audioId === undefined ? lastSegment.id : generateId();
    closeKeypad();
    setOpenSheet({ type: 'voiceNote', segmentId });
  }

  function readAloud(): void {
    if (!requireAccess(READ_ALOUD)) return;
    if (value && value.marksMm.length > 0) startReading();
    else showError('There is no total to read yet. Fill in the lengths.');
  }

  return (
    <>
      <View style={styles.row}>
        {!isReadOnly && (
          <Button
            label="Record"
            icon={microphone.isDenied ? 'mic-off-outline' : 'mic-outline'}
            variant="tinted"
            isDisabled={microphone.isDenied}
            onPress={recordVoiceNote}
            style={styles.button}
          />
        )}
        <Button
          label={isReading ? 'Stop' : 'Read aloud'}
          icon={isReading ? 'stop' : 'volume-high-outline'}
          variant={isReading ? 'primary' : 'tinted'}
          isLocked={!isAllowed(READ_ALOUD)}
          onPress={isReading ? stopReading : readAloud}
          style={styles.button}
        />
      </View>
      {!isReadOnly && <MicrophoneHint microphone={microphone} />}
      <RunningSheets {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
