import { createContext, use } from 'react';

import type { Account } from './account';

export const AccountContext = createContext<Account | undefined>(undefined);

/** The open account, on any screen or sheet under `app/(app)`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside an AccountContext provider');
  return account;
}
