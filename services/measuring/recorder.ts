import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type PermissionResponse,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { MicrophonePermission, RecorderService, Recording } from '@/lib/services/measuring-services';

import { PLAYBACK_MODE, RECORDING_MODE } from './audio-modes';

/** The input level, in dBFS, that the meter shows as empty. */
const SILENCE_DECIBELS = -60;
/** A recording whose finish event does not arrive in this time is assumed to be intact. */
const FINISH_TIMEOUT_MS = 500;

/**
 * Mono AAC in MP4. `LOW_QUALITY` is not used, because on Android it is AMR, which iOS cannot play.
 * The native constructor reads the platform's options from the top level.
 */
const RECORDING_OPTIONS = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios' ? RecordingPresets.HIGH_QUALITY.ios : RecordingPresets.HIGH_QUALITY.android),
};

function convertPermission({ status, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (status === 'granted') return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  // Each playback sets the mode again, so a failure here must not discard the recording.
  await setAudioModeAsync(PLAYBACK_MODE).catch(() => undefined);
}

function observeRecording(recorder: AudioRecorder): Recording {
  let nativeError: string | undefined;
  const finishEvent = new Promise<void>((resolve) => {
    recorder.addListener('recordingStatusUpdate', ({ isFinished, url, error }) => {
      if (!isFinished) return;
      // Without a `url`, the file was not finalized. After a media services reset, `uri` names an empty file.
      if (!url) nativeError = error ?? 'The media services were reset';
      resolve();
    });
  });
  return {
    getStatus() {
      const { metering = SILENCE_DECIBELS } = recorder.getStatus();
      // On iOS the status keeps `isRecording` through an interruption; the property does not.
      const isRecording = recorder.isRecording && nativeError === undefined;
      return { isRecording, level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS)) };
    },
    async stop() {
      try {
        await recorder.stop();
        // `stop` also resolves when it fails, and the event that reports the failure follows it.
        await Promise.race([finishEvent, new Promise((resolve) => setTimeout(resolve, FINISH_TIMEOUT_MS))]);
        if (nativeError !== undefined || !recorder.uri) {
          throw new Error(`The recording was not finalized: ${nativeError ?? 'uri is empty'}`);
        }
        return recorder.uri;
      } finally {
        recorder.removeAllListeners('recordingStatusUpdate');
        await releaseRecorder(recorder);
      }
    },
  };
}

export function createRecorderService(): RecorderService {
  return {
    getPermission: async () => convertPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => convertPermission(await requestRecordingPermissionsAsync()),
    async startRecording() {
      await setAudioModeAsync(RECORDING_MODE);
      // One recorder per clip: on iOS, a reused recorder overwrites its previous file.
      // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
      const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
      try {
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
      return observeRecording(recorder);
    },
  };
}
