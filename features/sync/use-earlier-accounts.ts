import { useQuery } from '@tanstack/react-query';

import { listEarlierAccounts } from '@/features/session/earlier-accounts';
import { useAccount } from '@/features/session/use-account';
import type { User } from '@/lib/api/api-types';

export function useEarlierAccounts(): { earlierAccounts: User[]; reload: () => Promise<unknown> } {
  const { user } = useAccount();
  const { data = [], refetch } = useQuery({
    queryKey: ['earlierAccounts'],
    queryFn: () => listEarlierAccounts(user),
  });
  return { earlierAccounts: data, reload: refetch };
}
