import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/features/session/use-local-query';
import { usePagedQuery, type PagedQuery } from '@/features/session/use-paged-query';
import { countClients, getClient, listClients, type ClientListItem } from '@/lib/clients/client-queries';
import type { Client } from '@/lib/database/rows';

export function useClients(searchText: string): PagedQuery<ClientListItem> {
  return usePagedQuery<ClientListItem>({
    key: ['client-pages', searchText],
    tables: ['clients', 'jobs'],
    query: (queries, lastRow) => listClients(queries, searchText, lastRow),
  });
}

export function useClient(id: string | null): UseQueryResult<Client | null> {
  return useLocalQuery({
    key: ['client-row', id],
    tables: ['clients'],
    query: async (database) => (id === null ? null : database.read((queries) => getClient(queries, id))),
  });
}

/** Undefined while it loads. */
export function useClientCount(): number | undefined {
  return useLocalQuery({
    key: ['client-count'],
    tables: ['clients'],
    query: (database) => database.read(countClients),
  }).data;
}
