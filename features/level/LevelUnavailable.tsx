import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigate-back';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TOOLS } from '@/constants/tools';

const TEXTS = {
  unavailable: {
    title: 'No motion sensor',
    hint: 'The spirit level needs a motion sensor, and this device has none. The other tools still work.',
  },
  timeout: {
    title: 'The motion sensor isn’t answering',
    hint: 'If you switched the phone’s sensors off, switch them on. The level starts by itself.',
  },
};

export function LevelUnavailable({ reason }: { reason: keyof typeof TEXTS }): ReactElement {
  return (
    <Screen title={TOOLS.level.name}>
      <ScreenScrollView>
        <EmptyState
          icon="speedometer-outline"
          {...TEXTS[reason]}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
