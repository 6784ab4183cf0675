import type {
  MicrophonePermission,
  PlayerService,
  RecorderService,
  SpeechService,
} from '@/lib/services/measuring-services';

const PERMISSIONS: Record<PermissionState, MicrophonePermission> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};
/** About the pace of a phone's voice. */
const SPEECH_MS_PER_CHARACTER = 60;

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Records WebM with `MediaRecorder`. */
export const browserRecorder: RecorderService = {
  getPermission: async () => PERMISSIONS[(await navigator.permissions.query({ name: 'microphone' })).state],
  requestPermission: () =>
    navigator.mediaDevices
      .getUserMedia({ audio: true })
      .then(closeStream)
      .then(
        () => 'granted',
        () => 'blocked',
      ),
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recordedBlob = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    return {
      getStatus() {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return { isRecording: recorder.state === 'recording', level: Math.min(1, Math.max(0, ...samples)) };
      },
      async stop() {
        recorder.stop();
        const blob = await recordedBlob;
        closeStream(stream);
        await audioContext.close();
        return URL.createObjectURL(blob);
      },
    };
  },
};

export const browserPlayer: PlayerService = {
  playClip: (uri, signal, onProgress) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve();
      const audio = new Audio(uri);
      audio.ontimeupdate = () => onProgress(audio.currentTime / audio.duration);
      audio.onended = () => resolve();
      audio.onerror = () => reject(new Error(`Playback of ${uri} failed: ${audio.error?.message}`));
      signal.addEventListener('abort', () => {
        resolve();
        audio.pause();
      });
      audio.play().catch(reject);
    }),
};

/** Logs each utterance to the console, since a headless browser has no voices. */
export const browserSpeech: SpeechService = {
  speakText: (text, signal) =>
    new Promise((resolve) => {
      if (signal.aborted) return resolve();
      console.info(`Speech: ${text}`);
      setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER);
      signal.addEventListener('abort', () => resolve());
    }),
};
