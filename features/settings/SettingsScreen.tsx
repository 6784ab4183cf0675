import { router, useLocalSearchParams, useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { SubscriptionCard } from '@/features/entitlement/SubscriptionCard';

import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { SyncSection } from './SyncSection';

/** The route parameter `section=sync` scrolls to the first section, since a tab keeps its scroll offset. */
export function SettingsScreen(): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const { section } = useLocalSearchParams<{ section?: 'sync' }>();
  useEffect(() => {
    if (section !== 'sync') return;
    scrollView.current?.scrollTo({ y: 0, animated: false });
    router.setParams({ section: undefined });
  }, [section]);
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
