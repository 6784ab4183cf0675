import { useLocalQuery } from '@/features/session/use-local-query';
import { countClients } from '@/lib/clients/client-queries';
import type { GatedAction } from '@/lib/entitlement/gates';
import { countJobs, getLatestJob, type JobReference, type StatusFilter } from '@/lib/jobs/job-queries';

/** Undefined while it loads. */
export function useJobCount(): number | undefined {
  return useLocalQuery({
    key: ['job-count'],
    tables: ['jobs'],
    query: (database) => database.read(countJobs),
  }).data;
}

/** Undefined while it loads. */
export function useClientCount(): number | undefined {
  return useLocalQuery({
    key: ['client-count'],
    tables: ['clients'],
    query: (database) => database.read(countClients),
  }).data;
}

/** Undefined while it loads, and null if no job has `status`. */
export function useLatestJob(status: StatusFilter): JobReference | null | undefined {
  return useLocalQuery({
    key: ['latest-job', status],
    tables: ['jobs', 'time_entries'],
    query: (database) => database.read((queries) => getLatestJob(queries, status)),
  }).data;
}

export function useCreateJobAction(): GatedAction {
  return { type: 'createJob', jobCount: useJobCount() ?? 0 };
}

export function useCreateClientAction(): GatedAction {
  return { type: 'createClient', clientCount: useClientCount() ?? 0 };
}

export function useLogHoursAction(): (jobId: string) => GatedAction {
  const freeJob = useLatestJob('all');
  return (jobId) => ({ type: 'logHours', isFreeJob: freeJob === undefined || freeJob?.id === jobId });
}
