import { useGate } from '@/features/entitlement/use-gate';
import { useLatestJob } from '@/features/jobs/use-job-queries';
import type { JobReference } from '@/lib/jobs/job-queries';

/** The job that new hours most likely belong to. Undefined while it loads, and null if there is no job. */
export function useDefaultJob(): JobReference | null | undefined {
  const { isAllowed } = useGate();
  const freeJob = useLatestJob('all');
  const currentJob = useLatestJob('current');
  if (currentJob === undefined || freeJob === undefined) return undefined;
  return isAllowed({ type: 'logHours', isFreeJob: false }) ? (currentJob ?? freeJob) : freeJob;
}
