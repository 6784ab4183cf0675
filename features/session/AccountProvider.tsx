import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { TimerProvider } from '@/features/time/TimerProvider';

import type { Account } from './account';
import { AccountContext } from './use-account';
import { refreshQueriesOnChange } from './use-local-query';

function createQueryClient(): QueryClient {
  // By default, react-query pauses while the device is offline.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Must be keyed by the user id, so that no query result outlives its account. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => refreshQueriesOnChange(queryClient, account.database), [queryClient, account.database]);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <TimerProvider>{children}</TimerProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
