import type { ClipStore } from '@/lib/audio/clip-store';
import type { MotionSample } from '@/lib/level/motion-sample';
import type { MeasuringServices, MicrophonePermission } from '@/lib/services/measuring-services';
import { createMemoryClipStore } from '@/test/measuring/memory-clips';

/** The simulated duration of each utterance and each playback. */
export const SOUND_DURATION_MS = 1_000;

/** What a test sets and reads on the phone's hardware. */
export interface FakeHardware {
  permission: MicrophonePermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: MicrophonePermission;
  promptCount: number;
  /** Set it to false to interrupt a recording. */
  isRecording: boolean;
  playedUris: string[];
  spokenTexts: string[];
  hasAccelerometer: boolean;
  motionListeners: Set<(sample: MotionSample) => void>;
  wakeLockCount: number;
}

export function createFakeHardware(overrides: Partial<FakeHardware> = {}): FakeHardware {
  return {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isRecording: false,
    playedUris: [],
    spokenTexts: [],
    hasAccelerometer: true,
    motionListeners: new Set(),
    wakeLockCount: 0,
    ...overrides,
  };
}

function waitForSound(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, SOUND_DURATION_MS);
    signal.addEventListener('abort', () => resolve());
  });
}

/** Clip transfers fail as they do offline: lib/audio tests them against the in-memory server. */
export function createFakeMeasuringServices(hardware = createFakeHardware()): MeasuringServices {
  const clipStores = new Map<string, ClipStore>();
  return {
    recorder: {
      getPermission: async () => hardware.permission,
      async requestPermission() {
        hardware.promptCount += 1;
        hardware.permission = hardware.promptAnswer;
        return hardware.permission;
      },
      async startRecording() {
        hardware.isRecording = true;
        return {
          getStatus: () => ({ isRecording: hardware.isRecording, level: 0.5 }),
          async stop() {
            hardware.isRecording = false;
            return 'file:///cache/recording.m4a';
          },
        };
      },
    },
    player: {
      playClip(uri, signal) {
        hardware.playedUris.push(uri);
        return waitForSound(signal);
      },
    },
    speech: {
      speakText(text, signal) {
        hardware.spokenTexts.push(text);
        return waitForSound(signal);
      },
    },
    motion: {
      isAvailable: async () => hardware.hasAccelerometer,
      subscribe(listener) {
        hardware.motionListeners.add(listener);
        return () => hardware.motionListeners.delete(listener);
      },
    },
    openClipStore(userId) {
      if (!clipStores.has(userId)) clipStores.set(userId, createMemoryClipStore());
      return clipStores.get(userId)!;
    },
    fetchClip: () => Promise.reject(new TypeError('Network request failed')),
    keepScreenAwake() {
      hardware.wakeLockCount += 1;
      return () => void (hardware.wakeLockCount -= 1);
    },
  };
}
