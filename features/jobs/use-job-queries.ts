import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/features/session/use-local-query';
import { usePagedQuery, type PagedQuery } from '@/features/session/use-paged-query';
import {
  countJobs,
  getJobWithClient,
  getLatestJob,
  listJobs,
  type JobFilter,
  type JobListItem,
  type JobReference,
  type JobWithClient,
  type StatusFilter,
} from '@/lib/jobs/job-queries';

/** A search of the current jobs also finds archived ones, so that no job seems to be missing. */
export function useJobs(requestedFilter: JobFilter): PagedQuery<JobListItem> {
  const includesArchived = requestedFilter.status === 'current' && !!requestedFilter.searchText?.trim();
  const filter: JobFilter = includesArchived ? { ...requestedFilter, status: 'all' } : requestedFilter;
  return usePagedQuery<JobListItem>({
    key: ['job-pages', filter],
    tables: ['jobs', 'clients', 'time_entries'],
    query: (queries, lastRow) => listJobs(queries, filter, lastRow),
  });
}

export function useJob(id: string | null): UseQueryResult<JobWithClient | null> {
  return useLocalQuery({
    key: ['job-with-client', id],
    tables: ['jobs', 'clients'],
    query: async (database) =>
      id === null ? null : database.read((queries) => getJobWithClient(queries, id)),
  });
}

/** Undefined while it loads. */
export function useJobCount(): number | undefined {
  return useLocalQuery({
    key: ['job-count'],
    tables: ['jobs'],
    query: (database) => database.read(countJobs),
  }).data;
}

/** Resolves to null if no job has `status`. */
export function useLatestJobQuery(status: StatusFilter): UseQueryResult<JobReference | null> {
  return useLocalQuery({
    key: ['latest-job', status],
    tables: ['jobs', 'time_entries'],
    query: (database) => database.read((queries) => getLatestJob(queries, status)),
  });
}

/** Undefined while it loads, and null if no job has `status`. */
export function useLatestJob(status: StatusFilter): JobReference | null | undefined {
  return useLatestJobQuery(status).data;
}
