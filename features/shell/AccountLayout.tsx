import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { OverlayHost } from '@/components/Overlay';
import { AudioSync } from '@/features/audio/AudioSync';
import { EntitlementRefresher } from '@/features/entitlement/EntitlementRefresher';
import { usePreferenceSync } from '@/features/preferences/use-preference-sync';
import { AccountProvider } from '@/features/session/AccountProvider';
import { useAccount } from '@/features/session/use-account';
import { useSessionState } from '@/features/session/use-session';
import { EarlierDataOffer } from '@/features/sync/EarlierDataOffer';
import { useSyncTriggers } from '@/features/sync/use-sync-triggers';

import { STACK_OPTIONS } from './stack-options';

/** What runs in the background while an account is open. */
function AccountTasks(): ReactElement {
  const { token } = useAccount();
  useSyncTriggers();
  usePreferenceSync();
  useEffect(() => {
    if (token === null) router.navigate('/sign-in');
  }, [token]);
  return <EntitlementRefresher />;
}

export function AccountLayout(): ReactElement | null {
  const { account } = useSessionState();
  if (!account) return null;
  // Sheets render in the host, so it sits inside the account's providers and closes with them.
  return (
    <AccountProvider key={account.user.id} account={account}>
      <AccountTasks />
      <AudioSync />
      <EarlierDataOffer />
      <OverlayHost>
        <Stack screenOptions={STACK_OPTIONS} />
      </OverlayHost>
    </AccountProvider>
  );
}
