import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Queries } from '@/lib/database/local-database';
import { PAGE_SIZE } from '@/lib/database/page';
import type { TableName } from '@/lib/database/rows';

import { useAccount } from './use-account';

interface Options<Row> {
  key: QueryKey;
  tables: readonly TableName[];
  /** Reads the page that follows `lastRow`, or the first page if it is null. */
  query: (queries: Queries, lastRow: Row | null) => Promise<Row[]>;
}

export interface PagedQuery<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  isError: boolean;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refetch: () => unknown;
}

/** The paged counterpart of `useLocalQuery`. The previous rows stay while a new `key` loads. */
export function usePagedQuery<Row>({ key, tables, query }: Options<Row>): PagedQuery<Row> {
  const { database } = useAccount();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => database.read((queries) => query(queries, pageParam as Row | null)),
    initialPageParam: null as Row | null,
    getNextPageParam: (page: Row[]) => (page.length === PAGE_SIZE ? page.at(-1) : undefined),
    meta: { tables },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);

  function loadNextPage(): void {
    // Cancelling a refetch would leave the loaded pages outdated.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { rows, isError, hasNextPage, loadNextPage, refetch };
}
