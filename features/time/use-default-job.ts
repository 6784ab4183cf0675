import type { UseQueryResult } from '@tanstack/react-query';

import { useGate } from '@/features/entitlement/use-gate';
import { useLocalQuery } from '@/features/session/use-local-query';
import { getLatestJob, type JobReference } from '@/lib/jobs/job-queries';

/** The job that new hours most likely belong to, or null if there is no job. */
export function useDefaultJob(): UseQueryResult<JobReference | null> {
  // A free user's one job may be archived.
  const status = useGate().isAllowed({ type: 'logHours', isFreeJob: false }) ? 'current' : 'all';
  return useLocalQuery({
    key: ['default-job', status],
    tables: ['jobs', 'time_entries'],
    keepsPreviousData: true,
    query: (database) =>
      database.read(async (queries) => (await getLatestJob(queries, status)) ?? getLatestJob(queries, 'all')),
  });
}
