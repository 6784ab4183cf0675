import { useEffect, useRef, useState } from 'react';

import { showError, showSuccess } from '@/components/flash';
import { useServices } from '@/features/services/services-context';
import { useIsScreenActive } from '@/features/services/use-is-screen-active';
import { useKeepAwake } from '@/features/services/use-keep-awake';
import { useAccount } from '@/features/session/use-account';
import { recordClip, type RecordingProgress } from '@/lib/audio/record-clip';

import type { Microphone } from './use-microphone';

export interface ClipRecorder {
  /** Undefined unless a recording is running. */
  progress: RecordingProgress | undefined;
  /** Asks for the microphone on first use. Resolves when the recording has ended. Never rejects. */
  startRecording(): Promise<void>;
  stopRecording(): void;
}

/** Records one clip at a time. Unmounting, another screen or another app ends it, and the clip is kept. */
export function useClipRecorder(microphone: Microphone, onRecorded: (clipId: string) => void): ClipRecorder {
  const { recorder, openClipStore, generateId } = useServices();
  const userId = useAccount().user.id;
  const isScreenActive = useIsScreenActive();
  const controllerRef = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<RecordingProgress>();
  const isRecording = progress !== undefined;
  useKeepAwake(isRecording);

  function stopRecording(): void {
    controllerRef.current?.abort();
  }
  useEffect(() => stopRecording, []);
  // `progress` is first set by a poll, so the permission prompt, which covers the app, does not count.
  useEffect(() => {
    if (isRecording && !isScreenActive) stopRecording();
  }, [isRecording, isScreenActive]);

  async function startRecording(): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    try {
      if (!(await microphone.requestAccess()) || signal.aborted) return;
      const clipId = generateId();
      const end = await recordClip({
        recorder,
        clips: openClipStore(userId),
        clipId,
        signal,
        onProgress: setProgress,
      });
      if (end === 'too_short') return showError('That was too short to keep. Speak, then tap Stop.');
      if (end === 'interrupted') showSuccess('The recording was interrupted. What you said so far is kept.');
      if (end === 'limit_reached') showSuccess('Stopped at 5 minutes. The voice note is kept.');
      onRecorded(clipId);
    } catch {
      showError('The voice note could not be recorded. The microphone may be in use, or the phone full.');
    } finally {
      controllerRef.current = undefined;
      setProgress(undefined);
    }
  }

  return { progress, startRecording, stopRecording };
}
