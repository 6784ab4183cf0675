import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldGrid } from '@/components/FieldGrid';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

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
        <RecordingMeter progress={progress} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {clipId === undefined ? (
        <Text tone="muted">Nothing is recorded yet.</Text>
      ) : (
        <ClipPlayback key={clipId} clipId={clipId} startsPlaying={startsPlaying} />
      )}
      {onChangeClip && (
        <>
          <FieldGrid>
            <Button
              label={clipId === undefined ? 'Record' : 'Replace'}
              icon="mic-outline"
              variant="tinted"
              isDisabled={microphone.isDenied}
              onPress={requestRecording}
            />
            {clipId !== undefined && (
              <Button label="Delete" icon="trash-outline" variant="secondary" onPress={deleteClip} />
            )}
          </FieldGrid>
          <MicrophoneHint microphone={microphone} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ stopButton: { minHeight: 72 } });
