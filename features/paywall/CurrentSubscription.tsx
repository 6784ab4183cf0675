import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigate-back';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SubscriptionCard } from '@/features/entitlement/SubscriptionCard';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';

/** The Paywall of an account that a store already bills. It offers no second purchase. */
export function CurrentSubscription({ isPaused }: { isPaused: boolean }): ReactElement {
  return (
    <Screen
      navigation="close"
      footer={
        <Button
          label={isPaused ? 'Not now' : 'Continue'}
          variant={isPaused ? 'secondary' : 'primary'}
          onPress={navigateBack}
          style={SCREEN_STYLES.fill}
        />
      }
    >
      <ScreenScrollView>
        {isPaused ? (
          <PaywallHero title="Pro is paused" subtitle="Your saved work is still here." />
        ) : (
          <PaywallHero title="You have Pro" subtitle="Every tool is unlocked." />
        )}
        <SubscriptionCard />
        <BenefitList />
      </ScreenScrollView>
    </Screen>
  );
}
