import type { ClipStore } from '@/lib/audio/clip-store';
import type { FetchClip } from '@/lib/audio/clip-transfer';
import type { MotionSample } from '@/lib/level/motion-sample';

/** The system prompts again after `denied`, which only Android reports, but not after `blocked`. */
export type MicrophonePermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface RecordingStatus {
  /** False once the system has paused or ended the recording, as an incoming call does. */
  isRecording: boolean;
  /** The input level, from 0 to 1. */
  level: number;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Finalizes the file, also after an interruption. Resolves to its temporary URI. */
  stop(): Promise<string>;
}

export interface RecorderService {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  startRecording(): Promise<Recording>;
}

export interface PlayerService {
  /** Resolves when playback ends or `signal` aborts. Rejects if `uri` cannot be decoded. */
  playClip(uri: string, signal: AbortSignal, onProgress: (fraction: number) => void): Promise<void>;
}

export interface SpeechService {
  /** Resolves when the utterance ends or `signal` aborts. Rejects if the speech engine fails. */
  speakText(text: string, signal: AbortSignal): Promise<void>;
}

export interface MotionService {
  /** The accelerometer needs no permission on either platform. */
  isAvailable(): Promise<boolean>;
  /** Runs the accelerometer at about 60 Hz. Returns the function that stops it. */
  subscribe(listener: (sample: MotionSample) => void): () => void;
}

export interface MeasuringServices {
  recorder: RecorderService;
  player: PlayerService;
  speech: SpeechService;
  motion: MotionService;
  openClipStore(userId: string): ClipStore;
  /** Accepts the blobs of a `ClipStore` as parts of a form. */
  fetchClip: FetchClip;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
}
