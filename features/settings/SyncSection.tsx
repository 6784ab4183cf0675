import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useAccount } from '@/features/session/use-account';
import { ConfirmEmailSheet } from '@/features/sync/ConfirmEmailSheet';
import { EarlierDataSheet } from '@/features/sync/EarlierDataSheet';
import { FailedEntries } from '@/features/sync/FailedEntries';
import { JobConflicts } from '@/features/sync/JobConflicts';
import { SyncCard } from '@/features/sync/SyncCard';
import { useEarlierAccounts } from '@/features/sync/use-earlier-accounts';

export function SyncSection(): ReactElement {
  const { earlierAccounts } = useEarlierAccounts();
  const { isEmailVerified } = useAccount().user;
  const [openSheet, setOpenSheet] = useState<'confirmEmail' | 'offer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title="Sync">
      <SyncCard />
      {earlierAccounts.length > 0 && (
        <ListCard>
          <ListRow
            icon="archive-outline"
            title="Earlier work on this phone"
            subtitle="Add it to this account"
            onPress={() => setOpenSheet(isEmailVerified ? 'offer' : 'confirmEmail')}
          />
        </ListCard>
      )}
      <FailedEntries />
      <JobConflicts />
      {/* Once the email is verified, `EarlierDataOffer` opens the offer. */}
      {openSheet === 'confirmEmail' && !isEmailVerified && <ConfirmEmailSheet onClose={closeSheet} />}
      {openSheet === 'offer' && <EarlierDataSheet onClose={closeSheet} />}
    </Section>
  );
}
