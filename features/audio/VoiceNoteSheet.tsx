import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SCREEN_STYLES } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

import { ClipPlayback } from './ClipPlayback';
import { MicrophoneHint } from './MicrophoneHint';
import { RecordingMeter } from './RecordingMeter';
import { useClipRecorder } from './use-clip-recorder';
import type { Microphone } from './use-microphone';

interface Props {
  title: string;
  clipId: string | undefined;
  microphone: Microphone;
  /** Absent for a saved calculation. It may be called after `onClose`, since closing keeps a recording. */
  onChangeClip?: (clipId: string | undefined) => void;
  onClose: () => void;
}

/** Opens playing `clipId`, or recording if there is none. */
export function VoiceNoteSheet({ title, clipId, microphone, onChangeClip, onClose }: Props): ReactElement {
  const { progress, startRecording, stopRecording } = useClipRecorder(microphone, (id) => onChangeClip?.(id));
  const [isBusy, setIsBusy] = useState(clipId === undefined);
  const [startsPlaying, setStartsPlaying] = useState(clipId !== undefined);

  const runRecording = useEffectEvent(() => void startRecording().then(() => setIsBusy(false)));
  useEffect(() => {
    if (isBusy) runRecording();
  }, [isBusy]);

  function requestRecording(): void {
    setStartsPlaying(false);
    setIsBusy(true);
  }

  function deleteClip(): void {
    onClose();
    onChangeClip?.(undefined);
  }

  if (isBusy) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            label="Stop"
            icon="stop"
            isLoading={!progress}
            onPress={stopRecording}
            style={styles.stopButton}
          />
        }
      >
        {progress ? (
          <RecordingMeter {...progress} />
        ) : (
          <Text tone="muted" style={styles.waiting}>
            Starting the microphone…
          </Text>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {clipId !== undefined && <ClipPlayback key={clipId} clipId={clipId} startsPlaying={startsPlaying} />}
      {onChangeClip && (
        <>
          <View style={styles.row}>
            <Button
              label={clipId === undefined ? 'Record' : 'Replace'}
              icon="mic-outline"
              variant="tinted"
              isDisabled={microphone.isDenied}
              onPress={requestRecording}
              style={SCREEN_STYLES.fill}
            />
            {clipId !== undefined && (
              <Button
                label="Delete"
                icon="trash-outline"
                variant="secondary"
                onPress={deleteClip}
                style={SCREEN_STYLES.fill}
              />
            )}
          </View>
          <MicrophoneHint microphone={microphone} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  waiting: { minHeight: 64 },
  stopButton: { minHeight: 72 },
});
