import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { SubscriptionCard } from '@/features/entitlement/SubscriptionCard';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <Screen title="Settings" navigation="none" hasBottomInset={false}>
      <ScreenScrollView ref={scrollView}>
        <SyncSection />
        <DisplaySection />
        <Section title="Plan">
          <SubscriptionCard />
        </Section>
        <AccountSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
