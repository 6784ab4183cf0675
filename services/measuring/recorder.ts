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
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished, url, error }) => {
    // Without a `url`, the file was not finalized. After a media services reset, `uri` names an empty file.
    if (isFinished && !url) nativeError = error ?? 'The media services were reset';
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
        if (nativeError !== undefined || !recorder.uri) {
          throw new Error(`The recording was not finalized: ${nativeError ?? 'uri is empty'}`);
        }
        return recorder.uri;
      } finally {
        subscription.remove();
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
