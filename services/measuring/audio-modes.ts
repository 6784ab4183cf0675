import type { AudioMode } from 'expo-audio';

// `setAudioModeAsync` resets each omitted field to its default, so both modes state every field they need.

export const RECORDING_MODE: Partial<AudioMode> = {
  allowsRecording: true,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};

/** On iOS this selects the `playback` category, which uses the speaker and ignores the silent switch. */
export const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  playsInSilentMode: true,
  shouldRouteThroughEarpiece: false,
  interruptionMode: 'mixWithOthers',
};
