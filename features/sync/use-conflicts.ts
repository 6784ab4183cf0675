import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/features/session/use-local-query';
import type { LocalDatabase } from '@/lib/database/local-database';
import { isInList } from '@/lib/database/outbox-store';
import { clients, jobs, SYNC_TABLE_NAMES } from '@/lib/database/schema';
import { listConflicts, type ConflictWithRow } from '@/lib/sync/conflicts';

export interface ListedConflict extends ConflictWithRow {
  /** The names of the jobs and clients that the conflict references. */
  namesById: Record<string, string>;
}

async function listNamedConflicts(database: LocalDatabase, jobId?: string): Promise<ListedConflict[]> {
  const conflicts = await listConflicts(database, jobId);
  if (conflicts.length === 0) return [];
  const ids = conflicts
    .flatMap(({ losingValues, currentRow }) => [losingValues, currentRow])
    .flatMap((values) => [values.jobId, values.clientId])
    .filter((id) => typeof id === 'string');
  const namedRows = await database.read((queries) =>
    queries
      .select({ id: jobs.id, name: jobs.name })
      .from(jobs)
      .where(isInList(jobs.id, ids))
      .unionAll(
        queries.select({ id: clients.id, name: clients.name }).from(clients).where(isInList(clients.id, ids)),
      ),
  );
  const namesById = Object.fromEntries(namedRows.map(({ id, name }) => [id, name]));
  return conflicts.map((conflict) => ({ ...conflict, namesById }));
}

/** The open conflicts of `jobId`, or of the whole account. */
export function useConflicts(jobId?: string): UseQueryResult<ListedConflict[]> {
  return useLocalQuery({
    key: ['conflicts', jobId],
    tables: SYNC_TABLE_NAMES,
    query: (database) => listNamedConflicts(database, jobId),
  });
}
