import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

// A model of expo-audio 57's native side, written from AudioModule and AudioRecorder in Swift and Kotlin.

export const { RecordingPresets } = jest.requireActual('expo-audio/src/RecordingConstants');

const isIos = Platform.OS === 'ios';

export const nativeAudio = {
  /** The AVAudioSession category. `soloAmbient`, the default, obeys the silent switch. */
  category: 'soloAmbient',
  recorders: [] as NativeRecorder[],
  players: [] as NativePlayer[],
  isMicrophoneBusy: false,
  /** The file cannot be finalized, as on a full disk. */
  isStopFailing: false,
};

export function resetNativeAudio() {
  Object.assign(nativeAudio, {
    category: 'soloAmbient',
    recorders: [],
    players: [],
    isMicrophoneBusy: false,
    isStopFailing: false,
  });
}

class SharedObject {
  readonly events = new EventEmitter();
  isReleased = false;

  addListener(name: string, listener: (event: unknown) => void) {
    this.events.on(name, listener);
  }

  removeAllListeners(name: string) {
    this.events.removeAllListeners(name);
  }

  release() {
    this.isReleased = true;
  }
}

class NativeRecorder extends SharedObject {
  readonly uri = `file:///cache/recording-${nativeAudio.recorders.length}.m4a`;
  readonly options: Record<string, unknown>;
  isRecording = false;
  private isPrepared = false;
  private isStarted = false;

  constructor(options: Record<string, unknown>) {
    super();
    this.options = options;
    nativeAudio.recorders.push(this);
  }

  async prepareToRecordAsync() {
    if (nativeAudio.isMicrophoneBusy) throw new Error('Failed to prepare recorder');
    this.isPrepared = true;
  }

  record() {
    if (isIos && nativeAudio.category !== 'playAndRecord') throw new Error('RecordingDisabledException');
    this.isRecording = this.isStarted = this.isPrepared;
  }

  /** A call on iOS, or the background, pauses the recorder. On iOS, the status may not follow. */
  interrupt() {
    this.isRecording = false;
  }

  getStatus() {
    return { isRecording: isIos ? this.isStarted : this.isRecording, metering: -30 };
  }

  /** Resolves even if it fails. Both platforms report the outcome later, from the main thread. */
  async stop() {
    this.isRecording = this.isStarted = false;
    const outcome = nativeAudio.isStopFailing
      ? { hasError: true, error: 'stop failed', url: null }
      : { hasError: false, error: null, url: this.uri };
    setTimeout(() => this.events.emit('recordingStatusUpdate', { isFinished: true, ...outcome }));
  }
}

class NativePlayer extends SharedObject {
  readonly keepsSessionActive: boolean;
  isPlaying = false;

  constructor(keepsSessionActive: boolean) {
    super();
    this.keepsSessionActive = keepsSessionActive;
    nativeAudio.players.push(this);
  }

  play() {
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
    // `deactivateSession` waits 100 ms, and checks for players but not for recorders.
    if (isIos && !this.keepsSessionActive) {
      setTimeout(() => nativeAudio.recorders.forEach((recorder) => recorder.interrupt()), 100);
    }
  }

  remove() {}
}

export const AudioModule = { AudioRecorder: NativeRecorder };

export function createAudioPlayer(_uri: string, { keepAudioSessionActive = false } = {}) {
  return new NativePlayer(keepAudioSessionActive);
}

export async function setAudioModeAsync({ allowsRecording = false, playsInSilentMode = false }) {
  if (isIos && allowsRecording && !playsInSilentMode) throw new Error('InvalidAudioModeException');
  const audibleCategory = allowsRecording ? 'playAndRecord' : 'playback';
  nativeAudio.category = playsInSilentMode ? audibleCategory : 'ambient';
}

export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
