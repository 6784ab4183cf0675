import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/features/jobs/shared/use-paged-query';
import { useLocalQuery } from '@/features/session/use-local-query';
import { getClient, listClients, type ClientListItem } from '@/lib/clients/client-queries';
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
