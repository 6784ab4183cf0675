import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useServices } from '@/features/services/services-context';
import { useOpenLegalPage } from '@/features/services/use-open-legal-page';

export function AboutSection(): ReactElement {
  const { config } = useServices();
  const openLegalPage = useOpenLegalPage();
  return (
    <Section title="About">
      <ListCard>
        <ListRow icon="document-text-outline" title="Terms of use" onPress={() => openLegalPage('terms')} />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          subtitle="No ads, no tracking, no sale of your data"
          onPress={() => openLegalPage('privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          title="Version"
          subtitle={`Storypole ${config.appVersion}`}
        />
      </ListCard>
    </Section>
  );
}
