import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { useOpenAppSettings } from '@/features/services/use-open-app-settings';

import type { Microphone } from './use-microphone';

/** Says why recording is disabled. Renders nothing unless the microphone is denied. */
export function MicrophoneHint({ microphone }: { microphone: Microphone }): ReactElement | null {
  const openAppSettings = useOpenAppSettings();
  if (!microphone.isDenied) return null;
  return (
    <View>
      <Notice tone="warning" message="Microphone access is off. Allow it to record." />
      <ChipRow>
        <Chip label="Open settings" icon="settings-outline" onPress={openAppSettings} />
        {microphone.canAskAgain && (
          <Chip label="Ask again" onPress={() => void microphone.requestAccess().catch(openAppSettings)} />
        )}
      </ChipRow>
    </View>
  );
}
