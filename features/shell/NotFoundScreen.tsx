import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Wordmark } from '@/components/Wordmark';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title={<Wordmark />} navigation="none">
      <ScreenScrollView>
        <EmptyState
          icon="trail-sign-outline"
          title="Nothing at this link"
          hint="The link may be incomplete, or made for a newer version of Storypole."
          action={{ label: 'Open Storypole', onPress: () => router.dismissTo('/') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
