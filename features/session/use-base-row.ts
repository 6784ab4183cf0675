import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Queries } from '@/lib/database/local-database';

import { useLocalQuery } from './use-local-query';

/** Reads a row once, for an editor. It is never refreshed, because it holds the base values of the save. */
export function useBaseRow<Row>(
  id: string,
  getRow: (queries: Queries, id: string) => Promise<Row | null>,
): UseQueryResult<Row | null> {
  return useLocalQuery({
    key: ['base-row', useId(), id],
    tables: [],
    query: (database) => database.read((queries) => getRow(queries, id)),
  });
}
