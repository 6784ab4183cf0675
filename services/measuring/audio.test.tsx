import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import {
  getRecordingPermissionsAsync,
  nativeAudio,
  resetNativeAudio,
} from '@/test/measuring/expo-audio-model';

import { createPlayerService } from './player';
import { createRecorderService } from './recorder';
import { createSpeechService } from './speech';

let mockLanguageCode;

jest.mock('expo-audio', () => jest.requireActual('@/test/measuring/expo-audio-model'));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockLanguageCode }] }));

const recorder = createRecorderService();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetNativeAudio();
  mockLanguageCode = 'en';
});

describe('recorder', () => {
  async function stopRecording(recording) {
    const [uri] = await Promise.all([recording.stop(), jest.runAllTimersAsync()]);
    return uri;
  }

  it.each([
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('reads the permission %j as %s', async (response, expectedPermission) => {
    getRecordingPermissionsAsync.mockResolvedValue(response);

    expect(await recorder.getPermission()).toBe(expectedPermission);
  });

  it('records AAC in MP4, which both platforms play', async () => {
    await recorder.startRecording();

    expect(nativeAudio.recorders[0].options).toMatchObject(
      Platform.OS === 'ios'
        ? { extension: '.m4a', outputFormat: 'aac ' }
        : { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    );
  });

  it('reports the input level', async () => {
    const recording = await recorder.startRecording();

    expect(recording.getStatus()).toEqual({ isRecording: true, level: 0.5 });
  });

  it('reports an interruption', async () => {
    const recording = await recorder.startRecording();

    nativeAudio.recorders[0].interrupt();

    expect(recording.getStatus().isRecording).toBe(false);
  });

  it('gives the file of an interrupted recording', async () => {
    const recording = await recorder.startRecording();

    nativeAudio.recorders[0].interrupt();

    expect(await stopRecording(recording)).toBe('file:///cache/recording-0.m4a');
  });

  it('rejects a file whose failure is reported after `stop` resolves', async () => {
    const recording = await recorder.startRecording();
    nativeAudio.isStopFailing = true;

    await expect(stopRecording(recording)).rejects.toThrow('stop failed');
  });

  it('gives the file when no finish event arrives', async () => {
    const recording = await recorder.startRecording();

    nativeAudio.recorders[0].events.removeAllListeners();

    expect(await stopRecording(recording)).toBe('file:///cache/recording-0.m4a');
  });

  it('rejects the empty file that a media services reset leaves', async () => {
    const recording = await recorder.startRecording();

    nativeAudio.recorders[0].events.emit('recordingStatusUpdate', {
      isFinished: true,
      url: null,
      error: null,
    });

    await expect(stopRecording(recording)).rejects.toThrow('not finalized');
  });

  it('releases the microphone when it fails to start', async () => {
    nativeAudio.isMicrophoneBusy = true;

    await expect(recorder.startRecording()).rejects.toThrow();

    expect(nativeAudio).toMatchObject({ category: 'playback', recorders: [{ isReleased: true }] });
  });
});

describe('player', () => {
  async function startPlayback() {
    const controller = new AbortController();
    const playback = createPlayerService().playClip('file:///clip.m4a', controller.signal, () => {});
    await jest.advanceTimersByTimeAsync(0);
    const emitStatus = (status) => nativeAudio.players[0].events.emit('playbackStatusUpdate', status);
    return { controller, playback, emitStatus };
  }

  it('releases the player when the clip ends', async () => {
    const { playback, emitStatus } = await startPlayback();

    emitStatus({ didJustFinish: true });
    await playback;

    expect(nativeAudio.players[0].isReleased).toBe(true);
  });

  it('rejects a file that cannot be decoded', async () => {
    const { playback, emitStatus } = await startPlayback();

    emitStatus({ error: 'Source error' });

    await expect(playback).rejects.toThrow('Source error');
  });

  it('does not end a recording that starts right after it', async () => {
    const { controller, playback } = await startPlayback();
    controller.abort();
    await playback;

    const recording = await recorder.startRecording();
    await jest.advanceTimersByTimeAsync(200);

    expect(recording.getStatus().isRecording).toBe(true);
  });
});

describe('speech', () => {
  async function startUtterance() {
    const controller = new AbortController();
    const utterance = createSpeechService().speakText('nine hundred', controller.signal);
    await jest.advanceTimersByTimeAsync(0);
    return { controller, utterance, options: Speech.speak.mock.calls[0][1] };
  }

  it.each(['soloAmbient', 'playAndRecord'])(
    'leaves %s for the speaker, past the silent switch',
    async (category) => {
      nativeAudio.category = category;

      await startUtterance();

      expect(nativeAudio.category).toBe('playback');
    },
  );

  it('asks for English by its bare code on a phone in another language', async () => {
    mockLanguageCode = 'pl';

    expect((await startUtterance()).options.language).toBe('en');
  });

  it('resolves on abort, although a queued utterance gets no event', async () => {
    const { controller, utterance } = await startUtterance();

    controller.abort();
    await utterance;

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('does not stop a later utterance when a finished one is aborted', async () => {
    const { controller, utterance, options } = await startUtterance();
    options.onDone();
    await utterance;

    controller.abort();

    expect(Speech.stop).not.toHaveBeenCalled();
  });

  it('rejects when the phone has no speech engine', async () => {
    const { utterance, options } = await startUtterance();

    options.onError(new Error('No engine'));

    await expect(utterance).rejects.toThrow('No engine');
  });
});
