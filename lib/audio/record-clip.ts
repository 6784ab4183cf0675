import type { RecorderService } from '@/lib/services/measuring-services';

import type { ClipStore } from './clip-store';

/** At 48 kbit/s this is under 2 MB, well within the server's 10 MiB. */
export const MAX_RECORDING_MS = 5 * 60_000;
/** Android's recorder leaves an unplayable file if it stops before its first frames. */
const MIN_RECORDING_MS = 500;
const POLL_INTERVAL_MS = 100;

export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 to 1. */
  level: number;
}

/** `stopped` is by `signal`. The clip is stored in every case but `too_short`. */
export type RecordingEnd = 'stopped' | 'interrupted' | 'limit_reached' | 'too_short';

export interface RecordClipOptions {
  recorder: RecorderService;
  clips: ClipStore;
  clipId: string;
  /** Aborting it ends the recording, and keeps what was recorded. */
  signal: AbortSignal;
  onProgress(progress: RecordingProgress): void;
}

/** Records until `signal` aborts, the system interrupts or the limit is reached, then stores the clip. */
export async function recordClip({
  recorder,
  clips,
  clipId,
  signal,
  onProgress,
}: RecordClipOptions): Promise<RecordingEnd> {
  const recording = await recorder.startRecording();
  // Monotonic, so that a clock correction cannot make a recording too short to keep.
  const startTimeMs = performance.now();
  let timer: ReturnType<typeof setInterval> | undefined;
  const end = await new Promise<RecordingEnd>((resolve) => {
    // Not polled: Android suspends timers in the background, where the file must still be finalized.
    signal.addEventListener('abort', () => resolve('stopped'));
    if (signal.aborted) resolve('stopped');
    timer = setInterval(() => {
      const { isRecording, level } = recording.getStatus();
      const durationMs = performance.now() - startTimeMs;
      onProgress({ durationMs, level });
      if (!isRecording) resolve('interrupted');
      else if (durationMs >= MAX_RECORDING_MS) resolve('limit_reached');
    }, POLL_INTERVAL_MS);
  });
  clearInterval(timer);

  if (performance.now() - startTimeMs < MIN_RECORDING_MS) {
    await recording.stop().catch(() => undefined);
    return 'too_short';
  }
  await clips.importRecording(clipId, await recording.stop());
  return end;
}
