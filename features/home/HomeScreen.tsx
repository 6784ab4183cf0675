import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { Wordmark } from '@/components/Wordmark';
import { SyncBadge } from '@/features/sync/SyncBadge';
import { TimerBanner } from '@/features/time/TimerBanner';

import { searchTools } from './search-tools';
import { ToolGrid } from './ToolGrid';

export function HomeScreen(): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const [query, setQuery] = useState('');
  const tools = searchTools(query);
  const sections = [...new Set(tools.map((tool) => tool.section))];
  return (
    <Screen title={<Wordmark />} navigation="none" headerAction={<SyncBadge />} hasBottomInset={false}>
      <ScreenScrollView ref={scrollView}>
        <TimerBanner />
        <SearchField placeholder="Search tools" value={query} onChangeText={setQuery} />
        {sections.map((section) => (
          <Section key={section} title={section}>
            <ToolGrid tools={tools.filter((tool) => tool.section === section)} />
          </Section>
        ))}
        {tools.length === 0 && (
          <EmptyState
            icon="search-outline"
            title="No tool matches"
            hint="Try the name of the work, such as stairs, deck or slab."
            action={{ label: 'Show all tools', onPress: () => setQuery('') }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
