import { useClientCount } from '@/features/clients/use-client-queries';
import { useJobCount, useLatestJob } from '@/features/jobs/use-job-queries';
import type { GatedAction } from '@/lib/entitlement/gates';

// The gated actions that depend on the account's rows. None is locked while those rows load.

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
