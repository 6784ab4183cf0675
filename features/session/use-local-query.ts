import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { LocalDatabase } from '@/lib/database/local-database';
import type { TableName } from '@/lib/database/rows';

import { useAccount } from './use-account';

export interface LocalQueryOptions<Value> {
  /** Includes every variable that `query` reads. */
  key: QueryKey;
  /** A commit that changes one of these runs `query` again. */
  tables: readonly TableName[];
  /** Resolves to null, never undefined, for a missing row. */
  query: (database: LocalDatabase) => Promise<Value>;
  isEnabled?: boolean;
  /** Shows the last result while a new `key` loads, as a search does. */
  keepsPreviousData?: boolean;
}

/** Reads the open account's database, and keeps the result current. */
export function useLocalQuery<Value>(options: LocalQueryOptions<Value>): UseQueryResult<Value> {
  const { database } = useAccount();
  return useQuery({
    queryKey: options.key,
    queryFn: () => options.query(database),
    meta: { tables: options.tables },
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // An unobserved result is dropped, so that an editor never opens on an outdated row.
    gcTime: 0,
  });
}

/** Refreshes the local queries of `queryClient` on each commit. Returns the unsubscribe function. */
export function refreshQueriesOnChange(queryClient: QueryClient, database: LocalDatabase): () => void {
  return database.subscribe(({ tables }) => {
    function predicate(query: Query): boolean {
      const queryTables = (query.meta?.tables ?? []) as TableName[];
      return queryTables.some((table) => tables.includes(table));
    }
    // Invalidation alone would accept the result of a first read that began before the commit.
    void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
  });
}
