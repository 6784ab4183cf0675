import { showError } from '@/components/flash';

export function showSpeechError(): void {
  showError('This phone could not read aloud. Check text-to-speech in its settings.');
}
