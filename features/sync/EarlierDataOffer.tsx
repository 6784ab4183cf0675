import { useState, type ReactElement } from 'react';

import { useAccount } from '@/features/session/use-account';

import { EarlierDataSheet } from './EarlierDataSheet';
import { useEarlierAccounts } from './use-earlier-accounts';

/** Opens the offer once per launch, while the phone holds earlier data for a proven email. */
export function EarlierDataOffer(): ReactElement | null {
  const { user } = useAccount();
  const { earlierAccounts } = useEarlierAccounts();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !user.isEmailVerified || earlierAccounts.length === 0) return null;
  return <EarlierDataSheet onClose={() => setIsDismissed(true)} />;
}
