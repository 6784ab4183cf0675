import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SubscriptionCard } from '@/features/entitlement/SubscriptionCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" navigation="none" hasBottomInset={false}>
      <ScreenScrollView>
        <SubscriptionCard />
      </ScreenScrollView>
    </Screen>
  );
}
