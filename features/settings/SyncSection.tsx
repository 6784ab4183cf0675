import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { EarlierDataSheet } from '@/features/sync/EarlierDataSheet';
import { FailedEntries } from '@/features/sync/FailedEntries';
import { JobConflicts } from '@/features/sync/JobConflicts';
import { SyncCard } from '@/features/sync/SyncCard';
import { useEarlierAccounts } from '@/features/sync/use-earlier-accounts';

export function SyncSection(): ReactElement {
  const { earlierAccounts } = useEarlierAccounts();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  return (
    <Section title="Sync">
      <SyncCard />
      {earlierAccounts.length > 0 && (
        <ListCard>
          <ListRow
            icon="archive-outline"
            title="Earlier work on this phone"
            subtitle="Add it to this account"
            onPress={() => setIsOfferOpen(true)}
          />
        </ListCard>
      )}
      <FailedEntries />
      <JobConflicts />
      {isOfferOpen && <EarlierDataSheet onClose={() => setIsOfferOpen(false)} />}
    </Section>
  );
}
