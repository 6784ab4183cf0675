import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useAccount } from '@/features/session/use-account';
import { ExportDataRow } from '@/features/sharing/ExportDataRow';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const { user } = useAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title="Account">
      <ListCard>
        <ListRow icon="person-circle-outline" title="Email" subtitle={user.email} />
        <ListRow
          icon="key-outline"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => router.navigate('/password')}
        />
        <ExportDataRow />
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon="trash-outline"
          tone="error"
          title="Delete account"
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}
