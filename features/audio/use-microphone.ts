import { useEffect, useState } from 'react';

import { useServices } from '@/features/services/services-context';
import { useForegroundEffect } from '@/features/services/use-foreground-effect';
import type { MicrophonePermission } from '@/lib/services/measuring-services';

export interface Microphone {
  isDenied: boolean;
  /** The system would show its prompt again after a denial. */
  canAskAgain: boolean;
  /** Prompts unless access is already granted. Resolves to whether it is. */
  requestAccess(): Promise<boolean>;
}

/** Reads the permission without prompting, and again on return from the phone's settings. */
export function useMicrophone(): Microphone {
  const { recorder } = useServices();
  const [permission, setPermission] = useState<MicrophonePermission>('undetermined');

  function refreshPermission(): void {
    // If the read fails, the button stays enabled and the request reports the error.
    recorder.getPermission().then(setPermission, () => undefined);
  }
  useEffect(refreshPermission, [recorder]);
  useForegroundEffect(refreshPermission);

  return {
    isDenied: permission === 'denied' || permission === 'blocked',
    canAskAgain: permission === 'denied',
    async requestAccess() {
      // On Android, even a request that is already granted pauses the activity.
      if (permission === 'granted') return true;
      const answer = await recorder.requestPermission();
      setPermission(answer);
      return answer === 'granted';
    },
  };
}
